import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection.js';

type TaskName = keyof GraphileWorker.Tasks;

interface JobOptions {
  /** Lower values run first. */
  priority?: number;
  runAt?: Date;
  maxAttempts?: number;
  /** A worker pool skips a job that has one of its `forbiddenFlags`. */
  flags?: string[];
}

/**
 * Adds a job. In a transaction, the job exists only if the transaction commits.
 * A feature declares a task's payload by extending `GraphileWorker.Tasks`.
 */
export async function enqueueJob<Name extends TaskName>(
  database: Database,
  taskName: Name,
  payload: GraphileWorker.Tasks[Name],
  options: JobOptions = {},
): Promise<void> {
  const payloadQuery = sql<{
    payload: typeof payload;
  }>`(select ${JSON.stringify(payload)}::json as payload)`;
  await enqueueJobsFromQuery(database, taskName, payloadQuery, options);
}

/** Adds a job for each row of `payloadQuery`, in one statement. The rows stay in PostgreSQL. */
export async function enqueueJobsFromQuery<Name extends TaskName>(
  database: Database,
  taskName: Name,
  payloadQuery: Expression<{ payload: GraphileWorker.Tasks[Name] }>,
  options: JobOptions,
): Promise<void> {
  const { runAt = null, maxAttempts = null, priority = null, flags = null } = options;
  // The two nulls in job_spec are queue_name and job_key.
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        ${taskName}, payload, null, ${runAt}, ${maxAttempts}, null, ${priority}, ${flags}
      )::graphile_worker.job_spec
      from ${payloadQuery} as payloads
    ))`.execute(database);
}
