import { loadDatabaseUrl } from '../config.js';
import { connectDatabase, type DatabaseConnection } from '../database/connection.js';
import { createLogger } from '../logger.js';

/** Runs a command's `action` on the database at DATABASE_URL, then closes the connection. */
export async function runWithDatabase(
  action: (connection: DatabaseConnection) => Promise<void>,
): Promise<void> {
  const connection = connectDatabase(loadDatabaseUrl(process.env), createLogger('warn'));
  try {
    await action(connection);
  } finally {
    await connection.pool.end();
  }
}
