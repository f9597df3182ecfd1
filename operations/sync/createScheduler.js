const DEBOUNCE_MS = 1000;
const FIRST_RETRY_MS = 2000;
const MAX_RETRY_MS = 5 * 60 * 1000;

/** Exponential backoff, with jitter over the upper half of each interval. */
export function getRetryDelay(failureCount, getRandom = Math.random) {
  const interval = Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), MAX_RETRY_MS);
  return (interval * (1 + getRandom())) / 2;
}

/** Runs `task(signal)` one at a time, and retries with backoff while it rejects. */
export function createScheduler(task) {
  let controller = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let timer;

  async function runTask(signal) {
    if (signal.aborted) return;
    isRunQueued = false;
    clearTimeout(timer);
    try {
      await task(signal);
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      runAfter(Math.max(getRetryDelay(failureCount), (error.retryAfterSeconds ?? 0) * 1000));
    }
  }

  /** Resolves after a run that started later than this call. Calls during a run share one more. */
  function runNow() {
    if (!isRunQueued) {
      const { signal } = controller;
      isRunQueued = true;
      lastRun = lastRun.then(() => runTask(signal));
    }
    return lastRun;
  }

  function runAfter(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(runNow, delayMs);
  }

  /** Aborts the current run and drops scheduled ones. Resolves when the current run has ended. */
  function cancelRuns() {
    controller.abort();
    controller = new AbortController();
    isRunQueued = false;
    failureCount = 0;
    clearTimeout(timer);
    return lastRun;
  }

  return { runNow, runDebounced: () => runAfter(DEBOUNCE_MS), cancelRuns };
}
