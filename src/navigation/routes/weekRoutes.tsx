import type {AreaRoutes} from '../areaRoutes';

export const weekRoutes: AreaRoutes = {};
