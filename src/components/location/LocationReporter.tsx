import type React from 'react';
import {useEffect} from 'react';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useSyncDeviceReading} from './useSyncDeviceReading';

const READING_INTERVAL_MS = 15 * 60_000;

/** Keeps today's device city up to date while the app is in the foreground. */
const LocationReporter: React.FC = () => {
  const {lifecycle, location} = useDevice();
  const canWrite = useCanWrite();
  const syncDeviceReading = useSyncDeviceReading();

  useEffect(() => {
    if (!canWrite) {
      return undefined;
    }
    const syncInForeground = () => {
      if (lifecycle.isForeground()) {
        // The next interval repeats a failed request.
        syncDeviceReading().catch(() => undefined);
      }
    };
    syncInForeground();
    const timer = setInterval(syncInForeground, READING_INTERVAL_MS);
    const unsubscribeFromLifecycle = lifecycle.subscribe(syncInForeground);
    const unsubscribeFromLocation = location.subscribe(syncInForeground);
    return () => {
      clearInterval(timer);
      unsubscribeFromLifecycle();
      unsubscribeFromLocation();
    };
  }, [canWrite, lifecycle, location, syncDeviceReading]);

  return null;
};

export default LocationReporter;
