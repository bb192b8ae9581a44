import ConnectionsScreen from '../../screens/connections/ConnectionsScreen';
import LateConsentListener from '../../screens/connections/LateConsentListener';
import type {AreaRoutes} from '../areaRoutes';

export const connectionsRoutes: AreaRoutes = {
  screens: {Connections: {component: ConnectionsScreen}},
  Listener: LateConsentListener,
};
