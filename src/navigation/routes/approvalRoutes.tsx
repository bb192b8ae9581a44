import BrandingScreen from '../../screens/branding/BrandingScreen';
import ReviewFlowScreen from '../../screens/reviewFlow/ReviewFlowScreen';
import ReviewLinksScreen from '../../screens/reviewLinks/ReviewLinksScreen';
import TeamScreen from '../../screens/team/TeamScreen';
import WorkspacesScreen from '../../screens/workspaces/WorkspacesScreen';
import type {AreaRoutes} from '../areaRoutes';

export const approvalRoutes: AreaRoutes = {
  screens: {
    ReviewFlow: {component: ReviewFlowScreen},
    Team: {component: TeamScreen},
    Workspaces: {component: WorkspacesScreen},
    ReviewLinks: {component: ReviewLinksScreen},
    Branding: {component: BrandingScreen},
  },
};
