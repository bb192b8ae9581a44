import WeekScreen from '../../screens/week/WeekScreen';
import type {AreaRoutes} from '../areaRoutes';

export const weekRoutes: AreaRoutes = {tabs: {Week: {component: WeekScreen}}};
