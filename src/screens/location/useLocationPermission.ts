import {useEffect, useState} from 'react';
import {useDevice} from '../../lib/hooks/useDevice';
import type {LocationPermission} from '../../types/device/location';

/** Undefined until it is known. It is read again on return from the system's settings. */
export const useLocationPermission = (): LocationPermission | undefined => {
  const {lifecycle, location} = useDevice();
  const [permission, setPermission] = useState<LocationPermission>();

  useEffect(() => {
    const readPermission = async () => {
      const current = await location.getPermission();
      // Android reports `blocked` only as the result of a request.
      setPermission(previous =>
        previous === 'blocked' && current === 'requestable'
          ? previous
          : current,
      );
    };
    readPermission();
    const unsubscribeFromLifecycle = lifecycle.subscribe(readPermission);
    const unsubscribeFromLocation = location.subscribe(setPermission);
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromLocation();
    };
  }, [lifecycle, location]);

  return permission;
};
