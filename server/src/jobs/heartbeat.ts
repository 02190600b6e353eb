import { sql } from 'kysely';
import type { Database } from '../database/connection.js';

export const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_CUTOFF = sql`now() - interval '10 seconds'`;

export async function writeHeartbeats(database: Database, workerPoolIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats (worker_pool_id)
    select unnest(${workerPoolIds}::text[])
    on conflict (worker_pool_id) do update set updated_at = now()`.execute(database);
}

/** Unlocks the jobs of worker pools with no recent heartbeat. graphile-worker would wait 4 hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`delete from worker_heartbeats where updated_at < ${HEARTBEAT_CUTOFF}`.execute(database);
  // The condition on locked_at leaves a new pool time for its first heartbeat.
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < ${HEARTBEAT_CUTOFF}
      and locked_by not in (select worker_pool_id from worker_heartbeats)`.execute(database);
}
