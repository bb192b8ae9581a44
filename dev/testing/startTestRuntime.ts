import {cleanup} from '@testing-library/react-native';
import {
  api,
  type Brand,
  type Channel,
  type Me,
} from '../../src/lib/api/generatedApi';
import {startRuntime, type Runtime} from '../../src/lib/services/runtime';
import type {KeyValueStorage} from '../../src/types/device/core';
import type {Device} from '../../src/types/device/device';
import {DeviceControls, type ControlValue} from '../fakes/DeviceControls';
import {createFakeDevice} from '../fakes/device';
import {buildBrand, buildChannel, buildUser} from './builders';
import {FakeServer, type FakeRoutes} from './fakeServer';

export const TEST_TOKENS = {access: 'access-1', refresh: 'refresh-1'};

export interface TestOptions {
  routes?: FakeRoutes;
  /** Null starts signed out. */
  user?: Me | null;
  brands?: Brand[];
  channels?: Channel[];
  controlValues?: Record<string, ControlValue>;
  deviceTimeZone?: string;
  /** Replaces single capabilities of the fake device. */
  device?: Partial<Device>;
  /** Pass an earlier runtime's `device.storage` to simulate a restart. */
  storage?: KeyValueStorage;
}

export interface TestRuntime {
  runtime: Runtime;
  server: FakeServer;
  controls: DeviceControls;
}

const runtimes: Runtime[] = [];

afterEach(() => {
  cleanup();
  runtimes.splice(0).forEach(runtime => {
    runtime.stop();
    runtime.store.dispatch(api.util.resetApiState());
  });
});

export const createMemoryStorage = (): KeyValueStorage => {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
};

/** Starts the real store, API client and services on a fake device, with the session loaded. */
export const startTestRuntime = async ({
  routes,
  user = buildUser(),
  brands = [buildBrand()],
  channels = [buildChannel()],
  controlValues,
  deviceTimeZone = 'Europe/Berlin',
  device: deviceOverrides,
  storage = createMemoryStorage(),
}: TestOptions = {}): Promise<TestRuntime> => {
  const server = new FakeServer({
    'GET /me': user,
    'GET /brands': {results: brands},
    'GET /channels': {results: channels},
    ...routes,
  });
  const controls = new DeviceControls(controlValues);
  const environment = {
    apiUrl: 'https://api.example',
    storage,
    transport: server,
    languageTags: ['en-GB'],
    timeZone: deviceTimeZone,
  };
  const device = {
    ...createFakeDevice(controls, environment),
    ...deviceOverrides,
  };
  if (user) {
    await device.secureStorage.setItem('tokens', JSON.stringify(TEST_TOKENS));
  }

  const runtime = startRuntime(device);
  runtimes.push(runtime);
  await runtime.restoration;
  if (user) {
    await runtime.store.dispatch(api.endpoints.getMe.initiate());
    await runtime.store.dispatch(api.endpoints.listBrands.initiate());
    await runtime.store.dispatch(api.endpoints.listChannels.initiate());
  }
  return {runtime, server, controls};
};
