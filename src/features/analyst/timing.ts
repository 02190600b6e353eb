import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Tone } from '../../theme';

const PUBLISH_DEADLINE_MINUTES = 15;

interface DraftAge {
  /** Follows "has waited". */
  text: string;
  /** The elapsed part of the deadline, from 0 to 1. */
  progress: number;
  tone: Extract<Tone, 'warning' | 'danger'>;
}

export function describeDraftAge(createdAt: string, now: Date): DraftAge {
  // The phone's clock may be behind the server's.
  const elapsedMinutes = Math.max(0, differenceInMinutes(now, createdAt));
  if (elapsedMinutes < PUBLISH_DEADLINE_MINUTES) {
    return {
      text: `${elapsedMinutes} of ${PUBLISH_DEADLINE_MINUTES} minutes`,
      progress: elapsedMinutes / PUBLISH_DEADLINE_MINUTES,
      tone: 'warning',
    };
  }
  const duration = formatDistanceStrict(now, createdAt, { roundingMethod: 'floor' });
  return { text: `${duration} and is overdue`, progress: 1, tone: 'danger' };
}

/** For example, "0.9 s", "42 s" or "3 min". It rounds up, so a delay is never understated. */
export function formatPushDelay(delayMs: number): string {
  if (delayMs < 10_000) return `${Math.ceil(delayMs / 100) / 10} s`;
  if (delayMs < 120_000) return `${Math.ceil(delayMs / 1000)} s`;
  return `${Math.ceil(delayMs / 60_000)} min`;
}
