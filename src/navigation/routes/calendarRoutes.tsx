import type {AreaRoutes} from '../areaRoutes';

export const calendarRoutes: AreaRoutes = {};
