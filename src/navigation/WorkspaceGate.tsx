import React from 'react';
import {
  useGetMeQuery,
  useListBrandsQuery,
  useListChannelsQuery,
} from '../lib/api/generatedApi';
import {useAppSelector} from '../lib/hooks/useStore';
import {selectWorkspace} from '../lib/store/selectors';
import LaunchErrorScreen from '../screens/launch/LaunchErrorScreen';
import LaunchScreen from '../screens/launch/LaunchScreen';
import RootNavigator from './RootNavigator';

const REACHABILITY_POLLING_INTERVAL_MS = 3000;

/** Loads the data that every screen reads synchronously, and keeps it in the cache. */
const WorkspaceGate: React.FC = () => {
  const hasWorkspace = useAppSelector(
    state => selectWorkspace(state) !== undefined,
  );
  const hasOfflineRecords = useAppSelector(
    ({offline, preferences}) => offline.accountId === preferences.accountId,
  );
  const isServerDown = useAppSelector(
    ({connectivity}) =>
      connectivity.isDeviceOnline && !connectivity.isServerReachable,
  );
  const userQuery = useGetMeQuery(undefined, {
    pollingInterval: isServerDown ? REACHABILITY_POLLING_INTERVAL_MS : 0,
  });
  const brandsQuery = useListBrandsQuery();
  const channelsQuery = useListChannelsQuery();

  if (
    hasWorkspace &&
    hasOfflineRecords &&
    brandsQuery.data &&
    channelsQuery.data
  ) {
    return <RootNavigator />;
  }

  const queries = [userQuery, brandsQuery, channelsQuery];
  const error = queries.find(query => query.error)?.error;
  return error ? (
    <LaunchErrorScreen
      error={error}
      isRetrying={queries.some(query => query.isFetching)}
      onRetry={() => queries.forEach(query => query.refetch())}
    />
  ) : (
    <LaunchScreen />
  );
};

export default WorkspaceGate;
