import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { PushAttempt } from './attempts.js';
import { planRetries } from './retry-policy.js';

const DEADLINE = new Date(900_000);

beforeEach(() => {
  vi.setSystemTime(0);
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function buildFailure(userId: string, minDelayMs?: number): PushAttempt {
  return {
    userId,
    deviceId: 'device',
    result: { status: 'retryable', reason: 'Busy', minDelayMs },
  };
}

it.each([
  [0, 1000],
  [3, 8000],
  [20, 30_000],
])('after %i retries, waits %i ms', (retryCount, expectedDelayMs) => {
  expect(planRetries([buildFailure('a')], retryCount, DEADLINE)).toEqual([
    { userIds: ['a'], runAt: new Date(expectedDelayMs) },
  ]);
});

it("applies a provider's minimum delay only to the users that it concerns", () => {
  expect(planRetries([buildFailure('a'), buildFailure('b', 60_000)], 0, DEADLINE)).toEqual([
    { userIds: ['a'], runAt: new Date(1000) },
    { userIds: ['b'], runAt: new Date(60_000) },
  ]);
});

it('retries a user with two failed devices once', () => {
  expect(planRetries([buildFailure('a', 60_000), buildFailure('a')], 0, DEADLINE)).toEqual([
    { userIds: ['a'], runAt: new Date(60_000) },
  ]);
});

it('schedules nothing past the deadline', () => {
  expect(planRetries([buildFailure('a', 3_600_000)], 0, DEADLINE)).toMatchObject([
    { runAt: DEADLINE },
  ]);
});
