import { retryUntilSuccess } from './retry';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the delay between attempts up to one minute', async () => {
  const attemptSeconds: number[] = [];
  jest.setSystemTime(0);

  retryUntilSuccess(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('request failed');
  });
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('stops after a success', async () => {
  const task = jest.fn(async () => {}).mockRejectedValueOnce(new Error('request failed'));

  retryUntilSuccess(task);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not retry an attempt that fails after cancellation', async () => {
  const task = jest.fn().mockRejectedValue(new Error('request failed'));

  const cancelRetry = retryUntilSuccess(task);
  cancelRetry();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});
