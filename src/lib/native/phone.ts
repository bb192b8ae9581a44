import type {PhoneDevice} from '../../types/device/phone';

export const createNativePhone = (): PhoneDevice => ({});
