import { existsSync } from 'node:fs';
import pg from 'pg';
import { loadDatabaseUrl } from '../src/config.js';
import { OperatorError } from '../src/operator-error.js';

const ENV_FILE = new URL('../../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/farwatch_dev';

/** Reads DATABASE_URL from the environment, then from the repository's .env file. */
export function loadDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return loadDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, in the `postgres` database of the same server. */
export async function queryMaintenanceDatabase(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      [
        `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${error.message || error.code}`,
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env, for example:',
        '  DATABASE_URL=postgres://user:password@localhost:5432/farwatch_dev',
        'The user needs permission to create databases.',
      ].join('\n'),
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
