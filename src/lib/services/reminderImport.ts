import {v5 as deriveUuid} from 'uuid';
import type {KeyValueStorage} from '../../types/device/core';
import {readJson, writeJson} from '../helpers/jsonStorage';
import type {AppThunk} from '../store/store';
import {trySaveIdea} from './incomingIdeas';
import {selectSignedInWorkspaceId} from './phoneContext';

const LIST_IDS_KEY = 'reminders.listIdsByWorkspace.v1';
const IMPORTED_IDS_KEY = 'reminders.importedIdeaIds.v1';
const IDEA_ID_NAMESPACE = '6f1d0c5e-8b57-4c0a-9d43-2f7a1be5c908';

const readListIds = (storage: KeyValueStorage) =>
  readJson<Record<string, string | null>>(storage, LIST_IDS_KEY, {});

export const loadReminderListId = async (
  storage: KeyValueStorage,
  workspaceId: string,
): Promise<string | null> => (await readListIds(storage))[workspaceId] ?? null;

/** A null `listId` stops the import into that workspace. */
export const saveReminderListId = async (
  storage: KeyValueStorage,
  workspaceId: string,
  listId: string | null,
): Promise<void> =>
  writeJson(storage, LIST_IDS_KEY, {
    ...(await readListIds(storage)),
    [workspaceId]: listId,
  });

export const clearReminderListIds = (storage: KeyValueStorage): Promise<void> =>
  storage.removeItem(LIST_IDS_KEY);

/** Saves each incomplete reminder of the chosen list once. Resolves to the number of new ideas. */
export const importReminders =
  (): AppThunk<Promise<number>> =>
  async (dispatch, getState, {device: {reminders, storage}}) => {
    const workspaceId = selectSignedInWorkspaceId(getState());
    if (reminders === null || workspaceId === null) {
      return 0;
    }
    const listId = await loadReminderListId(storage, workspaceId);
    if (listId === null) {
      return 0;
    }
    const importedIds = await readJson<string[]>(storage, IMPORTED_IDS_KEY, []);
    const previousCount = importedIds.length;
    for (const reminder of await reminders.getIncompleteReminders(listId)) {
      // A second phone or a new installation derives the same id, and so adds no duplicate.
      const id = deriveUuid(`${workspaceId}:${reminder.id}`, IDEA_ID_NAMESPACE);
      const text = `${reminder.title}\n\n${reminder.notes}`.trim();
      if (text === '' || importedIds.includes(id)) {
        continue;
      }
      const idea = {id, text, origin: 'reminder'} as const;
      if (await dispatch(trySaveIdea(idea, workspaceId))) {
        importedIds.push(id);
        await writeJson(storage, IMPORTED_IDS_KEY, importedIds);
      }
    }
    return importedIds.length - previousCount;
  };
