import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';
import { createTemporaryDatabase } from '../test/database.js';
import { createDatabaseIfMissing, prepareDevDatabase } from './prepare-database.js';

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const connection = connectDatabase(url, createLogger('silent'));
  onTestFinished(async () => {
    await connection.pool.end();
    await drop();
  });
  return { url, drop, connection };
}

it('creates a missing database', async () => {
  const { url, drop, connection } = await createEmptyDatabase();
  await drop();

  await createDatabaseIfMissing(url);

  await expect(sql`select 1`.execute(connection.database)).resolves.toBeDefined();
});

it('accepts a database that it initialised earlier', async () => {
  const { connection } = await createEmptyDatabase();
  await prepareDevDatabase(connection);

  await expect(prepareDevDatabase(connection)).resolves.toBeUndefined();
});

it('refuses a non-empty database that it did not initialise', async () => {
  const { connection } = await createEmptyDatabase();
  await sql`create table customers ()`.execute(connection.database);

  await expect(prepareDevDatabase(connection)).rejects.toThrow('did not initialise');
});

it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const url = 'postgres:///farwatch?host=/nonexistent';

  await expect(createDatabaseIfMissing(url)).rejects.toThrow('set DATABASE_URL');
});
