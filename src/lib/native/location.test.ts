import {Platform} from 'react-native';
import Geolocation, {type GeoPosition} from 'react-native-geolocation-service';
import {check, request} from 'react-native-permissions';
import {createNativeLocation} from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const {location} = createNativeLocation();
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

describe('native location', () => {
  it.each([
    ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
    ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ] as const)('is granted on %s with %s', async (platform, permission) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await location.requestPermission()).toBe('granted');
    expect(request).toHaveBeenLastCalledWith(permission);
  });

  it.each([
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)('reads the status %s as %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValueOnce(status);

    expect(await location.getPermission()).toBe(expected);
  });

  it('notifies subscribers of a denial', async () => {
    const listener = jest.fn();
    location.subscribe(listener);
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await location.requestPermission();

    expect(listener).toHaveBeenCalledWith('blocked');
  });

  it('returns only the latitude and longitude', async () => {
    const coords = {latitude: 48.2, longitude: 16.4, altitude: 170};
    getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({coords} as GeoPosition),
    );

    expect(await location.getPosition()).toEqual({
      latitude: 48.2,
      longitude: 16.4,
    });
  });

  it('returns null when the reading fails', async () => {
    getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
      onError?.({code: 3, message: 'Location request timed out.'}),
    );

    expect(await location.getPosition()).toBeNull();
  });
});
