import type {QueueItem} from '../../src/lib/store/offlineRecords';
import {recordSaved, selectQueueItems} from '../../src/lib/store/offlineSlice';
import {startTestRuntime, type TestOptions} from './startTestRuntime';

/** Runs pending promises, and the timers that are due within `durationMs`. Requires fake timers. */
export const advanceTime = (durationMs = 0): Promise<void> =>
  jest.advanceTimersByTimeAsync(durationMs);

/** `startTestRuntime` with helpers for the offline queue. */
export const startQueueRuntime = async ({
  routes,
  ...options
}: TestOptions = {}) => {
  const testRuntime = await startTestRuntime({
    routes: {'POST /ideas': {}, ...routes},
    ...options,
  });
  const {runtime, server, controls} = testRuntime;
  const {dispatch, getState} = runtime.store;
  // The fake reads the file with fetch, which fake timers would stall.
  runtime.device.mediaFiles.createFormPart = async () => new Blob();
  await advanceTime();

  return {
    ...testRuntime,
    dispatch,
    storage: runtime.device.storage,
    listItems: () => selectQueueItems(getState()),
    listBodies: (route: string) =>
      server.listRequests(route).map(request => request.body),
    addItems: (...items: QueueItem[]) => {
      items.forEach(item => dispatch(recordSaved(item)));
      return advanceTime();
    },
    setOnline: (isOnline: boolean) => {
      controls.setValue('isOnline', isOnline);
      return advanceTime();
    },
  };
};
