import { sql } from 'kysely';
import pg from 'pg';
import type { Database, DatabaseConnection } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { seedDestinations } from '../src/features/destinations/seed.js';
import { OperatorError } from '../src/operator-error.js';
import { queryMaintenanceDatabase } from './postgres.js';

const MARKER_TABLE_NAME = 'development_marker';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { database: name = '' } = new pg.Client(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0)
    await queryMaintenanceDatabase(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
}

/** Marks an empty database as a development one and refuses any other, to keep test logins out of it. */
async function claimDatabase(database: Database): Promise<void> {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(database);

  if (tables.length === 0) {
    await sql`create table ${sql.id(MARKER_TABLE_NAME)} ()`.execute(database);
  } else if (!tables.some(({ name }) => name === MARKER_TABLE_NAME)) {
    throw new OperatorError(
      'DATABASE_URL names a database that has tables and that "npm run dev" did not initialise.\n' +
        'Test logins must not reach a real database. Set DATABASE_URL to a new or empty one.',
    );
  }
}

export async function prepareDevDatabase(connection: DatabaseConnection): Promise<void> {
  await claimDatabase(connection.database);
  await migrateDatabase(connection);
  await seedDestinations(connection.database);
}
