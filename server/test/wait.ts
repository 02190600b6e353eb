import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../src/database/connection.js';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const endTime = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > endTime) {
      throw new Error(`condition was still false after ${timeoutMs} ms: ${String(condition)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits until no job is running or due. It does not wait for a retry that is due later. */
export function waitUntilIdle(database: Database): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await sql`
      select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)
      limit 1`.execute(database);
    return rows.length === 0;
  });
}

export async function countJobs(database: Database): Promise<number> {
  const { rows } = await sql`select from graphile_worker.jobs`.execute(database);
  return rows.length;
}

/** Waits until every job has finished, scheduled retries included. */
export function waitUntilQueueEmpty(database: Database, timeoutMs?: number): Promise<void> {
  return waitUntil(async () => (await countJobs(database)) === 0, timeoutMs);
}
