import type {DocumentsDevice} from '../../src/types/device/documents';
import type {DeviceControls} from './DeviceControls';

export const createFakeDocuments = (
  _controls: DeviceControls,
): DocumentsDevice => ({});
