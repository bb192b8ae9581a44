import type {Device} from '../../../types/device/device';
import type {OfflineRecord} from '../../store/offlineRecords';
import {coalesceCalls} from '../../helpers/coalesceCalls';
import {observeStore} from '../../store/observeStore';
import {recordsLoaded, storageErrorChanged} from '../../store/offlineSlice';
import type {AppStore} from '../../store/store';
import {RecordStorage} from './RecordStorage';
import {isTransientError} from './transientErrors';

/** An item that only ran out of attempts gets new ones at each launch. */
const clearTransientError = (record: OfflineRecord): OfflineRecord =>
  record.kind !== 'form' && record.error && isTransientError(record.error)
    ? {...record, error: null}
    : record;

/**
 * Loads the signed-in account's records into the store, and writes every change to the device.
 * Returns a function that resolves once both are done; a failure sets `hasStorageError`.
 */
export const startRecordPersistence = (
  store: AppStore,
  {storage, mediaFiles}: Device,
): (() => Promise<void>) => {
  const {dispatch, getState} = store;
  let recordStorage: RecordStorage | null = null;

  const saveRecords = async () => {
    try {
      await recordStorage?.saveRecords(getState().offline.records);
      dispatch(storageErrorChanged(false));
    } catch {
      dispatch(storageErrorChanged(true));
    }
  };

  const loadRecords = async (accountId: string | null) => {
    recordStorage =
      accountId === null
        ? null
        : new RecordStorage(accountId, storage, mediaFiles);
    try {
      const storedRecords = (await recordStorage?.loadRecords()) ?? [];
      const records = storedRecords.map(clearTransientError);
      dispatch(recordsLoaded({accountId, records, hasStorageError: false}));
    } catch {
      dispatch(recordsLoaded({accountId, records: [], hasStorageError: true}));
    }
  };

  const persistRecords = coalesceCalls(async () => {
    const {preferences, offline} = getState();
    await saveRecords();
    if (preferences.accountId !== offline.accountId) {
      await loadRecords(preferences.accountId);
    }
  });

  observeStore(store, state => state.preferences.accountId, persistRecords);
  observeStore(store, state => state.offline.records, persistRecords);
  return persistRecords;
};
