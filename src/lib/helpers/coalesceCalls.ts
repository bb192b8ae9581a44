/** Wraps `task` so that its runs never overlap. All calls during a run share one further run. */
export const coalesceCalls = (
  task: () => Promise<void>,
): (() => Promise<void>) => {
  let lastRun = Promise.resolve();
  let isQueued = false;

  const runTask = () => {
    isQueued = false;
    return task();
  };

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(runTask, runTask);
    }
    return lastRun;
  };
};
