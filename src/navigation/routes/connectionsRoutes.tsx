import type {AreaRoutes} from '../areaRoutes';

export const connectionsRoutes: AreaRoutes = {};
