import type {RootState} from '../../store/store';

export interface CacheScope {
  accountId: string;
  workspaceId: string;
  /** Another version of the app may expect other fields in a response. */
  appVersion: string;
}

export const selectCacheScope = (
  {preferences: {accountId, workspaceId}}: RootState,
  appVersion: string,
): CacheScope | null =>
  accountId && workspaceId ? {accountId, workspaceId, appVersion} : null;

export const getKeyPrefix = (scope: CacheScope): string =>
  `${scope.appVersion}/${scope.accountId}/${scope.workspaceId}/`;

export const getEntryKey = (
  scope: CacheScope,
  endpointName: string,
  args: unknown,
): string =>
  `${getKeyPrefix(scope)}${endpointName}${JSON.stringify(args ?? {})}`;
