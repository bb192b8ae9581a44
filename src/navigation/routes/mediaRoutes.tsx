import CanvaDesignsScreen from '../../screens/canvaDesigns/CanvaDesignsScreen';
import QuickPostScreen from '../../screens/quickPost/QuickPostScreen';
import type {AreaRoutes} from '../areaRoutes';

export const mediaRoutes: AreaRoutes = {
  screens: {
    QuickPost: {
      component: QuickPostScreen,
      options: {animation: 'slide_from_bottom'},
    },
    CanvaDesigns: {component: CanvaDesignsScreen},
  },
};
