import type {MediaDevice} from '../../src/types/device/media';
import type {DeviceControls} from './DeviceControls';

export const createFakeMedia = (_controls: DeviceControls): MediaDevice => ({});
