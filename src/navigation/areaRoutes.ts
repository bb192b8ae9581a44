import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type React from 'react';
import type {
  StackParamList,
  StackRouteProps,
  TabParamList,
  TabRouteProps,
} from '../types/navigation';

/** What one area of the product adds to the navigators. */
export interface AreaRoutes {
  tabs?: {
    [Name in keyof TabParamList]?: {
      component: React.FC<TabRouteProps<Name>>;
      /** A hook that returns the number on the tab's icon; 0 shows none. */
      useBadgeCount?: () => number;
    };
  };
  screens?: {
    [Name in keyof StackParamList]?: {
      component: React.FC<StackRouteProps<Name>>;
      options?: NativeStackNavigationOptions;
    };
  };
  /** Mounted beside the navigator while a user is signed in, for effects that outlive screens. */
  Listener?: React.FC;
}
