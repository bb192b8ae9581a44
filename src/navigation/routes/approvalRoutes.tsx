import type {AreaRoutes} from '../areaRoutes';

export const approvalRoutes: AreaRoutes = {};
