import {useMemo} from 'react';
import type {Network} from '../../types/domain';
import {
  useListNetworkLimitsQuery,
  type NetworkLimits,
} from '../api/generatedApi';

/** Returns the server's limits by network. The result is empty until they have loaded. */
export const useNetworkLimits = (): Partial<Record<Network, NetworkLimits>> => {
  const {data} = useListNetworkLimitsQuery();
  return useMemo(
    () =>
      Object.fromEntries(
        data?.results.map(limits => [limits.network, limits]) ?? [],
      ),
    [data],
  );
};
