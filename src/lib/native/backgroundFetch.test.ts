import NativeBackgroundFetch from 'react-native-background-fetch';
import {backgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const library = jest.mocked(NativeBackgroundFetch);

const registerTask = (task = jest.fn(async () => {})) => {
  jest.clearAllMocks();
  backgroundFetch.registerTask(task);
  const [, onFetch, onTimeout] = library.configure.mock.calls[0];
  const [onHeadlessFetch] = library.registerHeadlessTask.mock.calls[0];
  return {task, onFetch, onTimeout, onHeadlessFetch};
};

it('runs and finishes the task after the app was closed', async () => {
  const {task, onHeadlessFetch} = registerTask();

  await onHeadlessFetch({taskId: 'task-1', timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a task that rejects', async () => {
  const {onFetch} = registerTask(
    jest.fn().mockRejectedValue(new Error('disk full')),
  );

  await expect(onFetch('task-1')).rejects.toThrow('disk full');

  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('finishes without running the task when the system reports a timeout', async () => {
  const {task, onTimeout, onHeadlessFetch} = registerTask();

  onTimeout?.('task-1');
  await onHeadlessFetch({taskId: 'task-2', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(library.finish.mock.calls).toEqual([['task-1'], ['task-2']]);
});

it.each([
  [library.STATUS_AVAILABLE, true],
  [library.STATUS_DENIED, false],
])('maps status=%d to isAvailable=%s', async (status, isAvailable) => {
  library.status.mockResolvedValue(status);

  expect(await backgroundFetch.isAvailable()).toBe(isAvailable);
});
