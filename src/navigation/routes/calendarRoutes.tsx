import LocationReporter from '../../components/location/LocationReporter';
import CalendarScreen from '../../screens/calendar/CalendarScreen';
import LocationScreen from '../../screens/location/LocationScreen';
import type {AreaRoutes} from '../areaRoutes';

export const calendarRoutes: AreaRoutes = {
  tabs: {Calendar: {component: CalendarScreen}},
  screens: {Location: {component: LocationScreen}},
  Listener: LocationReporter,
};
