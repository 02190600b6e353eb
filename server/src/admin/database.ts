import pg from 'pg';
import { loadDatabaseUrl } from '../config.js';
import { connectDatabase, type DatabaseConnection } from '../database/connection.js';
import { assertDatabaseMigrated } from '../database/migrations.js';
import { createLogger } from '../logger.js';
import { OperatorError } from '../operator-error.js';

type DatabaseAction = (connection: DatabaseConnection) => Promise<void>;

/** Runs `action` on the database at DATABASE_URL, whatever its schema, then closes the connection. */
export async function runWithConnection(action: DatabaseAction): Promise<void> {
  const connection = connectDatabase(loadDatabaseUrl(process.env), createLogger('warn'));
  try {
    await connection.pool.query('select').catch((error: NodeJS.ErrnoException) => {
      const reason = error.message || error.code;
      throw new OperatorError(`Cannot connect to the database at DATABASE_URL: ${reason}`);
    });
    await action(connection);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new OperatorError(`The database refused the command: ${error.message}`);
  } finally {
    await connection.pool.end();
  }
}

/** Runs a command's `action` on the migrated database at DATABASE_URL. */
export function runWithDatabase(action: DatabaseAction): Promise<void> {
  return runWithConnection(async (connection) => {
    await assertDatabaseMigrated(connection.database);
    await action(connection);
  });
}
