// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {getAdapter} from 'axios';
import {AppState, Linking, Share} from 'react-native';
import {getDeviceName, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {v4 as generateUuid} from 'uuid';
import type {CoreDevice} from '../../types/device/core';
import NativeDateTimePicker from './NativeDateTimePicker';
import {createCheckoutBilling} from './billing';
import {keychainStorage} from './keychain';
import {openWebSocket} from './webSocket';

export const createNativeCore = (apiUrl: string): CoreDevice => ({
  config: {apiUrl},
  storage: createAsyncStorage('weekvoice'),
  secureStorage: keychainStorage,
  transport: {httpAdapter: getAdapter('xhr'), openSocket: openWebSocket},
  connectivity: {
    // isConnected is null until the state is known, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  lifecycle: {
    isForeground: () => AppState.currentState !== 'background',
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', state => {
        // iOS is inactive on its way to the background, which is no return to the foreground.
        if (state !== 'inactive') {
          listener(state !== 'background');
        }
      });
      return () => subscription.remove();
    },
  },
  localization: {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
  },
  info: {getAppVersion: getVersion, getDeviceName},
  clipboard: {copyText: text => Clipboard.setString(text)},
  sharing: {
    shareText: async message => {
      await Share.share({message});
    },
  },
  links: {
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: listener => {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  },
  initialSafeAreaMetrics: initialWindowMetrics,
  DateTimePicker: NativeDateTimePicker,
  generateId: () => generateUuid(),
  createBilling: createCheckoutBilling,
});
