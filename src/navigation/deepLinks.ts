import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type {StackParamList} from '../types/navigation';

const URL_PREFIX = 'weekvoice://';

const CONFIG: LinkingOptions<StackParamList>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Week: 'week',
        Calendar: 'calendar',
        Ideas: {
          path: 'ideas',
          parse: {startDictation: value => value === 'true'},
        },
        Inbox: 'inbox',
        Stats: 'stats',
      },
    },
    PostEditor: 'posts/:postId',
    SentText: 'posts/:postId/sent-text',
    QuickPost: 'quick-post',
    CanvaDesigns: 'canva-designs',
    ReviewFlow: 'review/:weekStart',
    Settings: 'settings',
    Brands: 'brands',
    BrandForm: 'brand/:brandId?',
    Voice: 'voice',
    Connections: 'connections',
    Location: 'location',
    Team: 'team',
    Workspaces: 'workspaces',
    ReviewLinks: 'review-links',
    Branding: 'branding',
    Privacy: 'privacy',
    Plan: 'plan',
    Account: 'account',
    Reports: 'reports',
    Report: 'reports/:reportId',
    PhoneSettings: 'phone-settings',
  },
};

interface DeepLink {
  action: NavigationAction;
  /** The optional `workspaceId` query parameter. */
  workspaceId: string | undefined;
}

/** Returns null for a `url` that names no screen. */
export const parseDeepLink = (url: string): DeepLink | null => {
  if (!url.startsWith(URL_PREFIX)) {
    return null;
  }
  const state = getStateFromPath<StackParamList>(
    url.slice(URL_PREFIX.length),
    CONFIG,
  );
  const action = state && getActionFromState(state, CONFIG);
  return action
    ? {action, workspaceId: /[?&]workspaceId=([\w-]+)/.exec(url)?.[1]}
    : null;
};
