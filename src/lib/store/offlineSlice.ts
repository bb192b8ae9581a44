import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {OfflineRecord, PostEditItem} from './offlineRecords';

interface OfflineState {
  /** The owner of `records`. It follows `preferences.accountId` once they have loaded. */
  accountId: string | null;
  /** Oldest first. */
  records: OfflineRecord[];
  /** One entry per open editor. An editor saves its own post, so the queue skips it. */
  openPostIds: string[];
  hasStorageError: boolean;
}

const initialState: OfflineState = {
  accountId: null,
  records: [],
  openPostIds: [],
  hasStorageError: false,
};

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    recordsLoaded: (
      state,
      {payload}: PayloadAction<Omit<OfflineState, 'openPostIds'>>,
    ) => ({...state, ...payload}),
    /** Appends the record, or replaces the one with the same id at its index. */
    recordSaved: ({records}, {payload}: PayloadAction<OfflineRecord>) => {
      const index = records.findIndex(record => record.id === payload.id);
      records[index === -1 ? records.length : index] = payload;
    },
    recordRemoved: ({records}, {payload: id}: PayloadAction<string>) => {
      const index = records.findIndex(record => record.id === id);
      if (index !== -1) {
        records.splice(index, 1);
      }
    },
    recordsCleared: state => {
      state.records = [];
    },
    editorOpened: ({openPostIds}, {payload}: PayloadAction<string>) => {
      openPostIds.push(payload);
    },
    editorClosed: ({openPostIds}, {payload}: PayloadAction<string>) => {
      openPostIds.splice(openPostIds.indexOf(payload), 1);
    },
    storageErrorChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.hasStorageError = payload;
    },
  },
  selectors: {
    /** Leaves out the edits of open editors, so that a keystroke does not change the result. */
    selectQueueItems: createSelector(
      (state: OfflineState) => state.records,
      (state: OfflineState) => state.openPostIds,
      (records, openPostIds) =>
        records
          .filter(record => record.kind !== 'form')
          .filter(item => !openPostIds.includes(item.id)),
      {memoizeOptions: {resultEqualityCheck: shallowEqual}},
    ),
    selectRecord: (state, id: string) =>
      state.records.find(record => record.id === id),
    selectPostEdit: (state, postId: string) =>
      state.records.find(
        (record): record is PostEditItem =>
          record.kind === 'postEdit' && record.id === postId,
      ),
  },
});

export const {
  recordsLoaded,
  recordSaved,
  recordRemoved,
  recordsCleared,
  editorOpened,
  editorClosed,
  storageErrorChanged,
} = offlineSlice.actions;
export const {selectQueueItems, selectRecord, selectPostEdit} =
  offlineSlice.selectors;
