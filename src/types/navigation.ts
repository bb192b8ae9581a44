import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Week: {weekStart?: string} | undefined;
  Calendar: {date?: string} | undefined;
  Ideas: {startDictation?: boolean} | undefined;
  Inbox: undefined;
  Stats: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  PostEditor: {postId: string};
  SentText: {postId: string};
  QuickPost: undefined;
  CanvaDesigns: {requesterId?: string} | undefined;
  ReviewFlow: {weekStart: string};
  Settings: undefined;
  Brands: undefined;
  BrandForm: {brandId?: string} | undefined;
  Voice: {brandId?: string} | undefined;
  Connections: {channelId?: string} | undefined;
  Location: undefined;
  Team: undefined;
  Workspaces: undefined;
  ReviewLinks: undefined;
  Branding: undefined;
  Privacy: undefined;
  Plan: undefined;
  Account: undefined;
  Reports: undefined;
  Report: {reportId: string};
  PhoneSettings: undefined;
};

export type StackRouteProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabRouteProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
