import type {AreaRoutes} from '../areaRoutes';

export const phoneRoutes: AreaRoutes = {};
