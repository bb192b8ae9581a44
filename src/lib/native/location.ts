import {Platform} from 'react-native';
import Geolocation, {type GeoOptions} from 'react-native-geolocation-service';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  LocationDevice,
  LocationPermission,
  Position,
} from '../../types/device/location';
import {createEmitter} from '../helpers/emitter';

const POSITION_OPTIONS: GeoOptions = {
  accuracy: {android: 'balanced', ios: 'kilometer'},
  timeout: 20_000,
  maximumAge: 5 * 60_000,
  // A reading that the user did not ask for must not open Android's "turn on location" dialog.
  showLocationDialog: false,
};

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const getSystemPermission = (): Permission =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

const getPosition = (): Promise<Position | null> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) => resolve({latitude, longitude}),
      () => resolve(null),
      POSITION_OPTIONS,
    ),
  );

export const createNativeLocation = (): LocationDevice => {
  const requestResults = createEmitter<LocationPermission>();
  return {
    location: {
      getPermission: async () =>
        PERMISSIONS_BY_STATUS[await check(getSystemPermission())],
      requestPermission: async () => {
        const permission =
          PERMISSIONS_BY_STATUS[await request(getSystemPermission())];
        requestResults.emit(permission);
        return permission;
      },
      subscribe: requestResults.subscribe,
      getPosition,
    },
  };
};
