import type {AreaRoutes} from '../areaRoutes';

export const resultsRoutes: AreaRoutes = {};
