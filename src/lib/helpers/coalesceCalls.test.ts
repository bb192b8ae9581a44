import {coalesceCalls} from './coalesceCalls';

it('runs the task once more for all calls made during a run', async () => {
  let finishRun = () => {};
  const task = jest
    .fn(async () => {})
    .mockReturnValueOnce(new Promise(resolve => (finishRun = resolve)));
  const runTask = coalesceCalls(task);
  runTask();
  await Promise.resolve();

  const laterRuns = Promise.all([runTask(), runTask()]);
  finishRun();
  await laterRuns;

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs the task again after a failure', async () => {
  const runTask = coalesceCalls(
    jest.fn(async () => {}).mockRejectedValueOnce(new Error('disk full')),
  );
  await expect(runTask()).rejects.toThrow('disk full');

  await expect(runTask()).resolves.toBeUndefined();
});
