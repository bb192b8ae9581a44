import NotificationApprovalListener from '../../components/phone/NotificationApprovalListener';
import PhoneSettingsScreen from '../../screens/phoneSettings/PhoneSettingsScreen';
import type {AreaRoutes} from '../areaRoutes';

export const phoneRoutes: AreaRoutes = {
  screens: {PhoneSettings: {component: PhoneSettingsScreen}},
  Listener: NotificationApprovalListener,
};
