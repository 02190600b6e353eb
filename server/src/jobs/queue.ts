import { sql } from 'kysely';
import type { Database } from '../database/connection.js';

interface JobOptions {
  /** Lower values run first. */
  priority?: number;
  runAt?: Date;
  maxAttempts?: number;
}

/**
 * Adds a job. In a transaction, the job exists only if the transaction commits.
 * A feature declares a task's payload by extending `GraphileWorker.Tasks`.
 */
export async function enqueueJob<Name extends keyof GraphileWorker.Tasks>(
  database: Database,
  taskName: Name,
  payload: GraphileWorker.Tasks[Name],
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)},
      priority => ${options.priority ?? null},
      run_at => ${options.runAt ?? null},
      max_attempts => ${options.maxAttempts ?? null}
    )`.execute(database);
}
