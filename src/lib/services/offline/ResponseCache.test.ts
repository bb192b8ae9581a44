import {createMemoryStorage} from '../../../../dev/testing/startTestRuntime';
import {ResponseCache} from './ResponseCache';

const LIMITS = {maxEntryCount: 2, maxEntryLength: 10, maxTotalLength: 15};

const createCache = (storage = createMemoryStorage()) =>
  new ResponseCache(storage, LIMITS);

const readEntries = (cache: ResponseCache, ...keys: string[]) =>
  Promise.all(keys.map(key => cache.readEntry(key)));

it('evicts the least recently used entry above maxEntryCount', async () => {
  const cache = createCache();
  await cache.writeEntry('a', 1);
  await cache.writeEntry('b', 2);
  await cache.readEntry('a');

  await cache.writeEntry('c', 3);

  expect(await readEntries(cache, 'a', 'b', 'c')).toEqual([1, null, 3]);
});

it('counts the entries of an earlier launch towards maxTotalLength', async () => {
  const storage = createMemoryStorage();
  await createCache(storage).writeEntry('a', 'earlier');
  const cache = createCache(storage);

  await cache.writeEntry('b', 'current');

  expect(await readEntries(cache, 'a', 'b')).toEqual([null, 'current']);
});

it('drops an entry whose new value exceeds maxEntryLength', async () => {
  const cache = createCache();
  await cache.writeEntry('a', 'short');

  await cache.writeEntry('a', 'much too long');

  expect(await cache.readEntry('a')).toBeNull();
});
