import { addMinutes } from 'date-fns/addMinutes';
import type { PushAttempt } from './attempts.js';

const PUSH_DEADLINE_MINUTES = 15;
const FIRST_DELAY_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_JITTER_RATIO = 0.25;

export function getPushDeadline(publishedAt: string): Date {
  return addMinutes(publishedAt, PUSH_DEADLINE_MINUTES);
}

/**
 * Groups the users with a retryable failure by the time of their next attempt. No time is past the
 * deadline, where a retry records the failure instead of sending.
 */
export function planRetries(attempts: PushAttempt[], retryCount: number, deadline: Date) {
  const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_BACKOFF_MS);

  // A retry covers all of a user's pending devices, so a user must be in only one group.
  const delayByUserId = new Map<string, number>();
  for (const { userId, result } of attempts) {
    if (result.status !== 'retryable') continue;
    const delayMs = Math.max(delayByUserId.get(userId) ?? backoffMs, result.minDelayMs ?? 0);
    delayByUserId.set(userId, delayMs);
  }

  return [...new Set(delayByUserId.values())].map((delayMs) => {
    const dueTime = Date.now() + delayMs * (1 + Math.random() * MAX_JITTER_RATIO);
    return {
      userIds: [...delayByUserId.keys()].filter((userId) => delayByUserId.get(userId) === delayMs),
      runAt: new Date(Math.min(dueTime, deadline.getTime())),
    };
  });
}
