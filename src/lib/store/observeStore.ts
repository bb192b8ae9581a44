import type {Unsubscribe} from '../../types/device/core';
import type {AppStore, RootState} from './store';

/** Calls `listener` whenever the result of `selectValue` changes. */
export const observeStore = <Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe => {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
};
