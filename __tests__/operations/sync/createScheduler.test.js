import { createScheduler, getRetryDelay } from '../../../operations/sync/createScheduler';

const HOUR_MS = 3_600_000;
let scheduler, task;

beforeEach(() => {
  task = jest.fn(async () => {});
  scheduler = createScheduler(task);
});

async function startSlowRun() {
  task.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [5, 16_000, 32_000],
  [2000, 150_000, 300_000]
])('the delay after failure %i is from %i to %i ms', (failureCount, minimum, maximum) => {
  expect([0, 1].map((random) => getRetryDelay(failureCount, () => random))).toEqual([
    minimum,
    maximum
  ]);
});

test('debounced requests share one run', async () => {
  scheduler.runDebounced();
  await jest.advanceTimersByTimeAsync(900);
  scheduler.runDebounced();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a run does not start while another is active', async () => {
  await startSlowRun();

  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(4000);

  expect(task).toHaveBeenCalledTimes(1);
});

test('requests during a run share one more run', async () => {
  await startSlowRun();

  scheduler.runNow();
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('retries until a run succeeds', async () => {
  task.mockRejectedValueOnce(new Error('First')).mockRejectedValueOnce(new Error('Second'));

  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(task).toHaveBeenCalledTimes(3);
});

test('does not retry before Retry-After', async () => {
  task.mockRejectedValueOnce({ retryAfterSeconds: 60 });

  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(59_000);

  expect(task).toHaveBeenCalledTimes(1);
});

test('cancelRuns aborts the active run and drops the queued one', async () => {
  await startSlowRun();
  scheduler.runNow();

  scheduler.cancelRuns();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(task.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});
