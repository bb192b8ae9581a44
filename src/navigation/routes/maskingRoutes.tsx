import type {AreaRoutes} from '../areaRoutes';

export const maskingRoutes: AreaRoutes = {};
