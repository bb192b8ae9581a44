import {createApiError} from '../../api/apiError';
import type {IdeaItem, NewDraftsItem} from '../../store/offlineRecords';
import {recordSaved, selectRecord} from '../../store/offlineSlice';
import type {AppThunk} from '../../store/store';

type NewItem =
  | Omit<IdeaItem, 'workspaceId' | 'error'>
  | Omit<NewDraftsItem, 'workspaceId' | 'error'>;

/**
 * Queues `item` for the open workspace, and resolves once it is stored on the device. An `id` that
 * is queued already is left as it is. Rejects with an `ApiError`.
 */
export const enqueueItem =
  (item: NewItem): AppThunk<Promise<void>> =>
  async (dispatch, getState, {persistRecords}) => {
    const {accountId, workspaceId} = getState().preferences;
    // In a background task, the account's records may still be loading.
    await persistRecords();
    if (
      !accountId ||
      !workspaceId ||
      getState().offline.accountId !== accountId
    ) {
      throw createApiError('not_authenticated');
    }
    if (!selectRecord(getState(), item.id)) {
      dispatch(recordSaved({...item, workspaceId, error: null}));
    }
    await persistRecords();
    if (getState().offline.hasStorageError) {
      throw createApiError('unexpected');
    }
  };
