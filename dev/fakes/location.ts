import type {
  LocationDevice,
  LocationPermission,
  Position,
} from '../../src/types/device/location';
import type {DeviceControls} from './DeviceControls';

const POSITIONS: Record<string, Position | null> = {
  Munich: {latitude: 48.15083, longitude: 11.58022},
  Vienna: {latitude: 48.18517, longitude: 16.37641},
  Budapest: {latitude: 47.50029, longitude: 19.08393},
  Berlin: {latitude: 52.52508, longitude: 13.3694},
  Lisbon: {latitude: 38.71389, longitude: -9.12256},
  'no signal': null,
};

export const createFakeLocation = (
  controls: DeviceControls,
): LocationDevice => {
  const permission = controls.addSelect<LocationPermission>(
    'locationPermission',
    'Location permission',
    ['requestable', 'granted', 'blocked'],
  );
  const promptAnswer = controls.addSelect<LocationPermission>(
    'locationPromptAnswer',
    'Answer to the location prompt',
    ['granted', 'blocked'],
  );
  const city = controls.addSelect('city', 'City', Object.keys(POSITIONS));

  return {
    location: {
      getPermission: async () => permission.getValue(),
      requestPermission: async () => {
        if (permission.getValue() === 'requestable') {
          controls.setValue('locationPermission', promptAnswer.getValue());
        }
        return permission.getValue();
      },
      subscribe: listener => {
        // A new city also notifies, so that the app reads it at once instead of at its next interval.
        const unsubscribes = [permission, city].map(control =>
          control.subscribe(() => listener(permission.getValue())),
        );
        return () => unsubscribes.forEach(unsubscribe => unsubscribe());
      },
      getPosition: async () => POSITIONS[city.getValue()],
    },
  };
};
