import SettingsScreen from '../../screens/settings/SettingsScreen';
import type {AreaRoutes} from '../areaRoutes';

export const accountRoutes: AreaRoutes = {
  screens: {
    Settings: {component: SettingsScreen},
  },
};
