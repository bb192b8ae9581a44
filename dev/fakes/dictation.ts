import type {DictationDevice} from '../../src/types/device/dictation';
import type {DeviceControls} from './DeviceControls';

export const createFakeDictation = (
  _controls: DeviceControls,
): DictationDevice => ({});
