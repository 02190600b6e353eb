import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { ApiError } from './errors.js';

const PAGE_SIZE = 30;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const POSITION_PATTERN = /^(\d{1,14}) ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** The time and id of the row that precedes a page. */
export interface PagePosition {
  timestamp: string;
  id: string;
}

interface PageOrder<Table> {
  /** The table whose `timeColumn` and `id` order the rows. */
  table: Table;
  /** A column with millisecond precision. */
  timeColumn: string;
  direction: 'asc' | 'desc';
}

function encodeCursor(timestamp: string, id: string): string {
  return Buffer.from(`${Date.parse(timestamp)} ${id}`).toString('base64url');
}

/** `cursor` is the previous page's `nextCursor`. Without one, the position precedes every row. */
export function decodeCursor(cursor: string | undefined, direction: 'asc' | 'desc'): PagePosition {
  if (cursor === undefined) {
    return { timestamp: direction === 'asc' ? '-infinity' : 'infinity', id: NIL_UUID };
  }
  const [, timeMs, id] = POSITION_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!id) throw new ApiError('invalid_request', 'cursor must be the nextCursor of a page');
  return { timestamp: new Date(Number(timeMs)).toISOString(), id };
}

/** Selects the page after `position`, and one extra row that shows whether another page follows. */
export function selectPage<Schema, Table extends keyof Schema & string, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { table, timeColumn, direction }: PageOrder<NoInfer<Table>>,
  position: Record<keyof PagePosition, string | Expression<string>>,
) {
  const timeReference = sql.ref(`${table}.${timeColumn}`);
  const idReference = sql.ref(`${table}.id`);
  return query
    .where(
      sql`(${timeReference}, ${idReference})`,
      direction === 'asc' ? '>' : '<',
      sql`(${position.timestamp}, ${position.id})`,
    )
    .orderBy(timeReference, direction)
    .orderBy(idReference, direction)
    .limit(sql.lit(PAGE_SIZE + 1));
}

/** Builds a page from the rows of `selectPage`. */
export function buildPage<TimeColumn extends string, Row extends Record<TimeColumn | 'id', string>>(
  rows: Row[],
  timeColumn: TimeColumn,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor(lastItem[timeColumn], lastItem.id) : null };
}
