import {buildUser} from '../../../../dev/testing/builders';
import {buildMedia} from '../../../../dev/testing/mediaBuilders';
import {
  buildIdeaItem,
  buildNewDraftsItem,
  LOCAL_PHOTO,
} from '../../../../dev/testing/offlineBuilders';
import {
  advanceTime,
  startQueueRuntime,
} from '../../../../dev/testing/startQueueRuntime';
import {createMemoryStorage} from '../../../../dev/testing/startTestRuntime';
import type {QueueItem} from '../../store/offlineRecords';
import {recordRemoved, recordsCleared} from '../../store/offlineSlice';
import {clearSession} from '../session';
import {enqueueItem} from './enqueueItem';

const INDEX_KEY = 'records.v1.user-1';
const IDEA = buildIdeaItem();
const DRAFTS_WITH_PHOTO = buildNewDraftsItem({files: [LOCAL_PHOTO]});

const startOfflineWith = async (...items: QueueItem[]) => {
  const app = await startQueueRuntime({
    routes: {'POST /media': buildMedia(), 'POST /posts': {}},
  });
  await app.setOnline(false);
  await app.addItems(...items);
  return app;
};

const startWithStoredValue = async (key: string, value: string) => {
  const storage = createMemoryStorage();
  await storage.setItem(key, value);
  return startQueueRuntime({storage});
};

beforeEach(() => jest.useFakeTimers());

it('restores the items in order after a restart while offline', async () => {
  const {storage} = await startOfflineWith(IDEA, DRAFTS_WITH_PHOTO);

  const app = await startQueueRuntime({
    storage,
    controlValues: {isOnline: false},
  });

  expect(app.listItems()).toEqual([IDEA, DRAFTS_WITH_PHOTO]);
});

it('neither shows nor sends the items of another account', async () => {
  const {storage, dispatch} = await startOfflineWith(IDEA);
  await dispatch(clearSession());

  const app = await startQueueRuntime({
    storage,
    user: buildUser({id: 'user-2'}),
  });

  expect(app.listItems()).toEqual([]);
  expect(app.listBodies('POST /ideas')).toEqual([]);
});

it('queues a repeated id once', async () => {
  const app = await startOfflineWith();

  await app.dispatch(enqueueItem(IDEA));
  await app.dispatch(enqueueItem(IDEA));

  expect(app.listItems()).toEqual([IDEA]);
});

it('reports an item that the device could not store', async () => {
  const app = await startOfflineWith();
  jest
    .spyOn(app.storage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  await expect(app.dispatch(enqueueItem(IDEA))).rejects.toMatchObject({
    code: 'unexpected',
  });
});

it('does not overwrite the data of an unknown format version', async () => {
  const app = await startWithStoredValue('records.v2.user-1', 'future');

  await app.addItems(IDEA);

  expect(await app.storage.getItem('records.v2.user-1')).toBe('future');
});

it('does not overwrite an index that it could not read', async () => {
  const app = await startWithStoredValue(INDEX_KEY, '["trunc');

  await app.addItems(IDEA);

  expect(await app.storage.getItem(INDEX_KEY)).toBe('["trunc');
});

it('leaves no key after the records are cleared', async () => {
  const app = await startOfflineWith(IDEA);

  app.dispatch(recordsCleared());
  await app.dispatch(clearSession());
  await advanceTime();

  expect(await app.storage.getItem(INDEX_KEY)).toBeNull();
  expect(await app.storage.getItem(`${INDEX_KEY}.${IDEA.id}`)).toBeNull();
});

describe('a local file', () => {
  it('is kept while its item waits, also through sign-out', async () => {
    const app = await startOfflineWith(DRAFTS_WITH_PHOTO);

    await app.dispatch(clearSession());
    await advanceTime();

    expect(app.controls.listEvents('deletedMediaFile')).toEqual([]);
  });

  it('is deleted after its upload', async () => {
    const app = await startOfflineWith(DRAFTS_WITH_PHOTO);

    await app.setOnline(true);

    expect(app.controls.listEvents('deletedMediaFile')).toEqual(['media-1']);
  });

  it('is deleted when its item is discarded', async () => {
    const app = await startOfflineWith(DRAFTS_WITH_PHOTO);

    app.dispatch(recordRemoved(DRAFTS_WITH_PHOTO.id));
    await advanceTime();

    expect(app.controls.listEvents('deletedMediaFile')).toEqual(['media-1']);
  });
});
