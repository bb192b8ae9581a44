import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../../types/device/core';

const getServiceName = (key: string): string => `app.weekvoice.${key}`;

export const keychainStorage: KeyValueStorage = {
  getItem: async key => {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Background fetch reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  removeItem: async key => {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
