import {useCallback} from 'react';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useRuntime} from '../../lib/hooks/useRuntime';
import {syncDeviceReading} from '../../lib/services/deviceReading';

/** Binds `syncDeviceReading` to the zone of a brand that follows the user, whose dates it affects. */
export const useSyncDeviceReading = (): (() => Promise<boolean>) => {
  const runtime = useRuntime();
  const user = useCurrentUser();
  const {brands} = useBrands();
  const timeZone =
    brands.find(brand => brand.followedUserId === user.id)?.timezone ??
    runtime.device.localization.getTimeZone();

  return useCallback(
    () => syncDeviceReading(runtime, timeZone),
    [runtime, timeZone],
  );
};
