import IdeasScreen from '../../screens/ideas/IdeasScreen';
import type {AreaRoutes} from '../areaRoutes';

export const editorRoutes: AreaRoutes = {
  tabs: {Ideas: {component: IdeasScreen}},
};
