import type {LocationDevice} from '../../types/device/location';

export const createNativeLocation = (): LocationDevice => ({});
