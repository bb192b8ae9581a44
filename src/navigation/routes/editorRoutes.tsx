import type {AreaRoutes} from '../areaRoutes';

export const editorRoutes: AreaRoutes = {};
