import { SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('merges the requests made during a cycle into one more cycle', async () => {
  const synchronize = jest.fn(async () => {});
  const scheduler = new SyncScheduler(synchronize, () => {});

  await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('doubles the delay after each failure', async () => {
  const synchronize = jest.fn().mockRejectedValue(new Error('offline'));
  await new SyncScheduler(synchronize, () => {}).requestSync();

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);

  expect(synchronize).toHaveBeenCalledTimes(4);
});

test('stops retrying after a completed cycle', async () => {
  const synchronize = jest.fn().mockRejectedValueOnce(new Error('offline'));
  await new SyncScheduler(synchronize, () => {}).requestSync();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('does not retry after stop', async () => {
  const synchronize = jest.fn().mockRejectedValue(new Error('offline'));
  const scheduler = new SyncScheduler(synchronize, () => {});
  await scheduler.requestSync();

  await scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(synchronize).toHaveBeenCalledTimes(1);
});
