import type {ReportsDevice} from '../../types/device/reports';

export const createNativeReports = (): ReportsDevice => ({});
