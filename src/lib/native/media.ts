import type {MediaDevice} from '../../types/device/media';

export const createNativeMedia = (): MediaDevice => ({});
