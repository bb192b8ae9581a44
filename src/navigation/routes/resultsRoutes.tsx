import InboxScreen from '../../screens/inbox/InboxScreen';
import {useNewCommentCount} from '../../screens/inbox/useNewCommentCount';
import ReportScreen from '../../screens/report/ReportScreen';
import ReportsScreen from '../../screens/reports/ReportsScreen';
import StatsScreen from '../../screens/stats/StatsScreen';
import type {AreaRoutes} from '../areaRoutes';

export const resultsRoutes: AreaRoutes = {
  tabs: {
    Inbox: {component: InboxScreen, useBadgeCount: useNewCommentCount},
    Stats: {component: StatsScreen},
  },
  screens: {
    Reports: {component: ReportsScreen},
    Report: {component: ReportScreen},
  },
};
