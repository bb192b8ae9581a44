import type {Unsubscribe} from './core';

/** `blocked` can be changed only in the system's settings. */
export type LocationPermission = 'requestable' | 'granted' | 'blocked';

export interface Position {
  latitude: number;
  longitude: number;
}

export interface Locator {
  getPermission: () => Promise<LocationPermission>;
  /** Asks for approximate location while the app is in use. */
  requestPermission: () => Promise<LocationPermission>;
  /** Calls `listener` with the result of each permission request. */
  subscribe: (
    listener: (permission: LocationPermission) => void,
  ) => Unsubscribe;
  /** Resolves to null on a timeout, or while location services are off. */
  getPosition: () => Promise<Position | null>;
}

export interface LocationDevice {
  location: Locator;
}
