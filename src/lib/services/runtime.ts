import type {i18n as I18n} from 'i18next';
import type {Unsubscribe} from '../../types/device/core';
import type {Device} from '../../types/device/device';
import {ApiClient} from '../api/ApiClient';
import {TokenStore} from '../api/TokenStore';
import type {Notification} from '../api/generatedApi';
import {createEmitter, type Emitter} from '../helpers/emitter';
import {findSupportedLanguage} from '../helpers/languages';
import {connectivityChanged} from '../store/connectivitySlice';
import {observeStore} from '../store/observeStore';
import {linkReceived} from '../store/sessionSlice';
import {createStore, type AppStore} from '../store/store';
import {createI18n} from './i18n';
import {startLiveUpdates} from './liveUpdates';
import {startQueryPersistence} from './offline/queryPersistence';
import {QueueSync} from './offline/QueueSync';
import {startRecordPersistence} from './offline/recordPersistence';
import {startPhoneSync} from './phoneSync';
import {restorePreferences} from './preferenceStorage';
import {clearSession, restoreSession} from './session';
import {startUserSync} from './userSync';

/** The part of the app that runs without React, and so also serves background tasks. */
export interface Runtime {
  device: Device;
  store: AppStore;
  apiClient: ApiClient;
  i18n: I18n;
  /** Resolves once the stored preferences and tokens are loaded. */
  restoration: Promise<void>;
  subscribeToNotifications: Emitter<Notification>['subscribe'];
  stop: () => void;
}

const subscribeToDevice = (
  {dispatch}: AppStore,
  device: Device,
): Unsubscribe[] => {
  device.links.getInitialUrl().then(url => url && dispatch(linkReceived(url)));
  dispatch(
    connectivityChanged({isForeground: device.lifecycle.isForeground()}),
  );
  return [
    device.links.subscribe(url => dispatch(linkReceived(url))),
    device.lifecycle.subscribe(isForeground =>
      dispatch(connectivityChanged({isForeground})),
    ),
    device.connectivity.subscribe(isDeviceOnline =>
      // On another network the server counts as reachable until a request fails.
      dispatch(connectivityChanged({isDeviceOnline, isServerReachable: true})),
    ),
  ];
};

export const startRuntime = (device: Device): Runtime => {
  const tokenStore = new TokenStore(device.secureStorage);
  const apiClient: ApiClient = new ApiClient({
    apiUrl: device.config.apiUrl,
    httpAdapter: device.transport.httpAdapter,
    tokenStore,
    getWorkspaceId: () => store.getState().preferences.workspaceId,
    onReachabilityChange: isServerReachable =>
      store.dispatch(connectivityChanged({isServerReachable})),
    onSessionExpired: () => store.dispatch(clearSession()),
  });
  const dependencies = {
    apiClient,
    device,
    tokenStore,
    persistRecords: (): Promise<void> => persistRecords(),
  };
  const store = createStore(dependencies);
  const persistRecords = startRecordPersistence(store, device);
  const queueSync = new QueueSync(store);
  const deviceLanguage = findSupportedLanguage(
    device.localization.getLanguageTags(),
  );
  const i18n = createI18n(deviceLanguage);
  const notifications = createEmitter<Notification>();

  startUserSync(store);
  const subscriptions = [
    ...subscribeToDevice(store, device),
    startLiveUpdates(store, dependencies, notifications.emit),
    startQueryPersistence(store, dependencies),
    queueSync.start(),
    startPhoneSync(
      {store, device, apiClient, i18n},
      notifications.subscribe,
      queueSync.flushQueue,
    ),
    observeStore(
      store,
      state => state.preferences.language ?? deviceLanguage,
      language => i18n.changeLanguage(language),
    ),
  ];

  const restoreState = async () => {
    await restorePreferences(store, device.storage);
    await persistRecords();
    await store.dispatch(restoreSession());
  };

  return {
    device,
    store,
    apiClient,
    i18n,
    restoration: restoreState(),
    subscribeToNotifications: notifications.subscribe,
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
};
