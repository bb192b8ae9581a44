import type {LocationDevice} from '../../src/types/device/location';
import type {DeviceControls} from './DeviceControls';

export const createFakeLocation = (
  _controls: DeviceControls,
): LocationDevice => ({});
