import type {DictationDevice} from '../../types/device/dictation';

export const createNativeDictation = (): DictationDevice => ({});
