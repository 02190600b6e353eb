import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { startPeriodicTask } from '../../jobs/periodic-task.js';
import { deleteExpiredResetTokens } from '../password-reset/reset-tokens.js';
import { deleteOldDeliveries } from '../push/report.js';
import { deleteExpiredSsoAttempts } from '../sso/attempts.js';

const CLEANUP_INTERVAL_MS = 15 * 60_000;

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql<string>`now()`)
    .execute();
  await deleteExpiredResetTokens(database);
  await deleteExpiredSsoAttempts(database);
  await deleteOldDeliveries(database);
}

/** Every worker process runs this. The deletions are idempotent, so they need no coordination. */
export function startCleanup({ database, logger }: AppContext) {
  return startPeriodicTask({ name: 'cleanup', intervalMs: CLEANUP_INTERVAL_MS, logger }, () =>
    deleteExpiredRows(database),
  );
}
