import {api} from '../api/generatedApi';
import type {Runtime} from './runtime';

const HAS_REPORTED_KEY = 'hasReportedLocation';
/** About one kilometre, which is enough to find the city. */
const COORDINATE_FRACTION_DIGITS = 2;

const roundCoordinate = (value: number): number =>
  Number(value.toFixed(COORDINATE_FRACTION_DIGITS));

/** Only a device that has reported withdraws the reading, so a second device cannot erase it. */
const withdrawReading = async ({device, store}: Runtime): Promise<void> => {
  if (await device.storage.getItem(HAS_REPORTED_KEY)) {
    await store.dispatch(api.endpoints.deleteDeviceReading.initiate()).unwrap();
    await device.storage.removeItem(HAS_REPORTED_KEY);
  }
};

/**
 * Reports the position for today in `timeZone`, or withdraws it once the permission is revoked.
 * Resolves to whether a position was sent.
 */
export const syncDeviceReading = async (
  runtime: Runtime,
  timeZone: string,
): Promise<boolean> => {
  const {device, store} = runtime;
  if ((await device.location.getPermission()) !== 'granted') {
    await withdrawReading(runtime);
    return false;
  }
  const position = await device.location.getPosition();
  if (position === null) {
    return false;
  }
  const deviceReadingRequest = {
    latitude: roundCoordinate(position.latitude),
    longitude: roundCoordinate(position.longitude),
    timezone: timeZone,
  };
  await device.storage.setItem(HAS_REPORTED_KEY, 'true');
  await store
    .dispatch(
      api.endpoints.reportDeviceReading.initiate(
        {deviceReadingRequest},
        {track: false},
      ),
    )
    .unwrap();
  return true;
};
