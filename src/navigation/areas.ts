import type {AreaRoutes} from './areaRoutes';
import {accountRoutes} from './routes/accountRoutes';
import {approvalRoutes} from './routes/approvalRoutes';
import {calendarRoutes} from './routes/calendarRoutes';
import {connectionsRoutes} from './routes/connectionsRoutes';
import {editorRoutes} from './routes/editorRoutes';
import {maskingRoutes} from './routes/maskingRoutes';
import {mediaRoutes} from './routes/mediaRoutes';
import {phoneRoutes} from './routes/phoneRoutes';
import {resultsRoutes} from './routes/resultsRoutes';
import {weekRoutes} from './routes/weekRoutes';

export const AREAS: AreaRoutes[] = [
  accountRoutes,
  approvalRoutes,
  calendarRoutes,
  connectionsRoutes,
  editorRoutes,
  maskingRoutes,
  mediaRoutes,
  phoneRoutes,
  resultsRoutes,
  weekRoutes,
];
