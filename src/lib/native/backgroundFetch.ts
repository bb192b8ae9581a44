import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch} from '../../types/device/phone';

const MIN_INTERVAL_MINUTES = 15;

const finishTask = (taskId: string) => NativeBackgroundFetch.finish(taskId);

export const backgroundFetch: BackgroundFetch = {
  isAvailable: async () =>
    (await NativeBackgroundFetch.status()) ===
    NativeBackgroundFetch.STATUS_AVAILABLE,

  registerTask: task => {
    // The system throttles an app that does not report the end of a task.
    const runTask = (taskId: string) =>
      task().finally(() => finishTask(taskId));

    // Android starts the bundle without an activity once the app has been closed.
    NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      finishTask,
    ).catch(() => {
      // iOS rejects while Background App Refresh is off, which isAvailable reports.
    });
  },
};
