import type {AreaRoutes} from '../areaRoutes';

export const offlineRoutes: AreaRoutes = {};
