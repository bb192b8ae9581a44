export interface PhoneDevice {}
