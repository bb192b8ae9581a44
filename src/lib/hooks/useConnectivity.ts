import {selectIsOnline} from '../store/connectivitySlice';
import {useAppSelector} from './useStore';
import {useWorkspace} from './useWorkspace';

/** False without a network, and while the server is unreachable. */
export const useIsOnline = (): boolean => useAppSelector(selectIsOnline);

/** False while offline or read-only. */
export const useCanWrite = (): boolean => {
  const {isReadOnly} = useWorkspace();
  return useIsOnline() && !isReadOnly;
};

/** Returns a query's `pollingInterval`: `intervalMs` while the live socket is down, otherwise 0. */
export const useFallbackPollingInterval = (intervalMs: number): number =>
  useAppSelector(state =>
    selectIsOnline(state) && !state.connectivity.isLive ? intervalMs : 0,
  );
