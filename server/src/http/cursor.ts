import { sql, type SelectQueryBuilder } from 'kysely';
import { ApiError } from './errors.js';

const PAGE_SIZE = 30;
const POSITION_PATTERN = /^(\d{1,14}) ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

interface PageOptions<Table, TimeColumn> {
  /** The table whose `timeColumn` and `id` order the rows. */
  table: Table;
  /** A column with millisecond precision. */
  timeColumn: TimeColumn;
  direction: 'asc' | 'desc';
  /** The previous page's `nextCursor`. */
  cursor: string | undefined;
}

function encodeCursor(timestamp: string, id: string): string {
  return Buffer.from(`${Date.parse(timestamp)} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): { timestamp: string; id: string } {
  const [, timeMs, id] = POSITION_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!id) throw new ApiError('invalid_request', 'cursor must be the nextCursor of a page');
  return { timestamp: new Date(Number(timeMs)).toISOString(), id };
}

/** Orders `query` by time and id, which it must select, and returns the page after `cursor`. */
export async function fetchPage<
  Schema,
  Table extends keyof Schema & string,
  TimeColumn extends string,
  Row extends Record<TimeColumn | 'id', string>,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { table, timeColumn, direction, cursor }: PageOptions<NoInfer<Table>, TimeColumn>,
): Promise<{ items: Row[]; nextCursor: string | null }> {
  const timeReference = sql.ref(`${table}.${timeColumn}`);
  const idReference = sql.ref(`${table}.id`);
  let pageQuery = query.orderBy(timeReference, direction).orderBy(idReference, direction);
  if (cursor !== undefined) {
    const { timestamp, id } = decodeCursor(cursor);
    pageQuery = pageQuery.where(
      sql`(${timeReference}, ${idReference})`,
      direction === 'asc' ? '>' : '<',
      sql`(${timestamp}, ${id})`,
    );
  }

  // The extra row shows whether another page follows.
  const rows = (await pageQuery.limit(PAGE_SIZE + 1).execute()) as Row[];
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor(lastItem[timeColumn], lastItem.id) : null };
}
