import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPreparingPool } from './prepared-query.js';
import type { AccountTables } from './tables/accounts.js';
import type { AlertTables } from './tables/alerts.js';
import type { DestinationTables } from './tables/destinations.js';
import type { IncidentTables } from './tables/incidents.js';
import type { ProfileTables } from './tables/profiles.js';

export interface Tables
  extends AccountTables, AlertTables, DestinationTables, IncidentTables, ProfileTables {}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for libraries that take one. Ending it closes both. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 10_000;

// Rows carry times and dates as ISO 8601 strings, as the API does.
const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (value: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (value) => value);
types.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());

export function connectDatabase(url: string, logger: Logger, poolSize = 10): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without listeners, a dropped connection would end the process. The pool replaces it.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
