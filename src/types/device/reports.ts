export interface ReportsDevice {}
