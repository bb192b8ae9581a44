import {v4 as generateUuid} from 'uuid';
import {version} from '../../package.json';
import {createEmitter} from '../../src/lib/helpers/emitter';
import type {
  CoreDevice,
  KeyValueStorage,
  Transport,
} from '../../src/types/device/core';
import type {DeviceControls} from './DeviceControls';
import FakeDateTimePicker from './FakeDateTimePicker';
import {createFakeBillingFactory} from './billing';
import {createInterruptibleTransport} from './transport';

/** What differs between the browser preview and Jest. */
export interface FakeEnvironment {
  apiUrl: string;
  storage: KeyValueStorage;
  transport: Transport;
  languageTags: readonly string[];
  timeZone: string;
  openBrowser?: (url: string) => void;
}

const addKeyPrefix = (
  storage: KeyValueStorage,
  prefix: string,
): KeyValueStorage => ({
  getItem: key => storage.getItem(prefix + key),
  setItem: (key, value) => storage.setItem(prefix + key, value),
  removeItem: key => storage.removeItem(prefix + key),
});

export const createFakeCore = (
  controls: DeviceControls,
  environment: FakeEnvironment,
): CoreDevice => {
  const isOnline = controls.addToggle('isOnline', 'Online', true);
  const isForeground = controls.addToggle(
    'isForeground',
    'App in foreground',
    true,
  );
  const incomingUrls = createEmitter<string>();
  controls.addAction(
    'incomingUrl',
    'Open a weekvoice:// link',
    incomingUrls.emit,
  );

  return {
    config: {apiUrl: environment.apiUrl},
    storage: environment.storage,
    secureStorage: addKeyPrefix(environment.storage, 'secure:'),
    transport: createInterruptibleTransport(environment.transport, isOnline),
    connectivity: {
      subscribe: listener => {
        listener(isOnline.getValue());
        return isOnline.subscribe(listener);
      },
    },
    lifecycle: {
      isForeground: isForeground.getValue,
      subscribe: isForeground.subscribe,
    },
    localization: {
      getLanguageTags: () => environment.languageTags,
      getTimeZone: () => environment.timeZone,
    },
    info: {getAppVersion: () => version, getDeviceName: async () => 'Preview'},
    clipboard: {copyText: text => controls.recordEvent('copiedText', text)},
    sharing: {
      shareText: async text => controls.recordEvent('sharedText', text),
    },
    links: {
      openUrl: async url => {
        controls.recordEvent('openedUrl', url);
        environment.openBrowser?.(url);
      },
      openAppSettings: async () =>
        controls.recordEvent('openedAppSettings', true),
      getInitialUrl: async () => null,
      subscribe: incomingUrls.subscribe,
    },
    initialSafeAreaMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 0, right: 0, bottom: 0, left: 0},
    },
    DateTimePicker: FakeDateTimePicker,
    generateId: () => generateUuid(),
    createBilling: createFakeBillingFactory(controls),
  };
};
