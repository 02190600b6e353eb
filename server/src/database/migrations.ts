import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error.js';
import type { Database, DatabaseConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: readMigrations } });
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<string[]> {
  await runJobQueueMigrations({ pgPool: pool });
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  if (migrations.some(({ executedAt }) => !executedAt)) {
    throw new OperatorError('The database has pending migrations. Run: npm run migrate');
  }
}
