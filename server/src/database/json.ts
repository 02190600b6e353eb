import { sql, type Expression, type StringReference } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Tables } from './connection.js';

type QualifiedColumn = Extract<StringReference<Tables, keyof Tables>, `${string}.${string}`>;

/** A column whose name ends in "At" is a time. PostgreSQL's own JSON form is in the session's zone. */
function buildJsonValue(column: QualifiedColumn) {
  return column.endsWith('At')
    ? sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql.ref(column);
}

/**
 * Builds a JSON object with the keys and values that selecting `columns` would give, plus `fields`.
 * Nested lists then need no second query, and Node parses JSON several times faster than rows.
 */
export function buildJsonObject(
  columns: readonly QualifiedColumn[],
  fields: Record<string, Expression<unknown>> = {},
) {
  const entries = columns.map(
    (column) => [column.replace(/^\w+\./, ''), buildJsonValue(column)] as const,
  );
  return jsonBuildObject({ ...Object.fromEntries(entries), ...fields });
}

/** Aggregates one `item` for each row. With no rows, the array is empty. */
export function buildJsonArray<Item>(item: Expression<unknown>, order: Expression<unknown>) {
  return sql<Item[]>`coalesce(json_agg(${item} order by ${order}), '[]')`;
}
