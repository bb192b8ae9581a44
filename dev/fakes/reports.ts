import type {ReportsDevice} from '../../src/types/device/reports';
import type {DeviceControls} from './DeviceControls';

export const createFakeReports = (
  _controls: DeviceControls,
): ReportsDevice => ({});
