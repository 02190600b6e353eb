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

function buildAddJobCall(taskName: TaskName, payload: Expression<unknown>, options: JobOptions) {
  return sql`graphile_worker.add_job(
    ${taskName},
    ${payload},
    priority => ${options.priority ?? null},
    run_at => ${options.runAt ?? null},
    max_attempts => ${options.maxAttempts ?? null},
    flags => ${options.flags ?? null}
  )`;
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
  const addJob = buildAddJobCall(taskName, sql.val(JSON.stringify(payload)), options);
  await sql`select from ${addJob}`.execute(database);
}

/** Adds a job for each row of `payloadQuery`, in one statement. The rows stay in PostgreSQL. */
export async function enqueueJobsFromQuery<Name extends TaskName>(
  database: Database,
  taskName: Name,
  payloadQuery: Expression<{ payload: GraphileWorker.Tasks[Name] }>,
  options: JobOptions,
): Promise<void> {
  const addJob = buildAddJobCall(taskName, sql.ref('payload'), options);
  await sql`select count(${addJob}) from ${payloadQuery} as payloads`.execute(database);
}
