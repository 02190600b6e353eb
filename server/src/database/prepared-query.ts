import { hash } from 'node:crypto';
import {
  sql,
  type Compilable,
  type CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import type { Database } from './connection.js';

/** Returns the SQL parameter that takes `values[name]` on each execution. */
export type ParameterFactory<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const statementNameBySql = new Map<string, string>();

/**
 * Defines a query that Kysely compiles once, and that PostgreSQL parses once for each connection.
 * Use it for frequent index lookups, where compiling and planning cost more than running.
 * PostgreSQL may then use one plan for all values. The returned function gives the first row.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (database: Database, parameter: ParameterFactory<Values>) => Compilable<Row>,
) {
  let query: CompiledQuery<Row> | undefined;

  return async (database: Database, values: Values): Promise<Row | undefined> => {
    if (!query) {
      query = buildQuery(database, (name) => sql`${new Placeholder(name)}`).compile();
      statementNameBySql.set(query.sql, hash('sha1', query.sql));
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await database.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}

/** Kysely sends every statement unnamed. This pool names those of `prepareQuery`, so pg prepares them. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: statementNameBySql.get(text), text, values });
      return {
        query: query as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
