import type {PhoneDevice} from '../../src/types/device/phone';
import type {DeviceControls} from './DeviceControls';

export const createFakePhone = (_controls: DeviceControls): PhoneDevice => ({});
