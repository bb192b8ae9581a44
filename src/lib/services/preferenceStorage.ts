import type {KeyValueStorage} from '../../types/device/core';
import {observeStore} from '../store/observeStore';
import {preferencesRestored} from '../store/preferencesSlice';
import type {AppStore} from '../store/store';

const STORAGE_KEY = 'preferences.v1';

/** Loads the stored preferences, then stores every change. A storage failure leaves the defaults. */
export const restorePreferences = async (
  store: AppStore,
  storage: KeyValueStorage,
): Promise<void> => {
  const storedPreferences = await storage
    .getItem(STORAGE_KEY)
    .then(json => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  store.dispatch(preferencesRestored(storedPreferences));
  observeStore(
    store,
    state => state.preferences,
    preferences => storage.setItem(STORAGE_KEY, JSON.stringify(preferences)),
  );
};
