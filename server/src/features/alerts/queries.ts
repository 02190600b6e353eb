import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { fetchPage } from '../../http/cursor.js';
import { ApiError } from '../../http/errors.js';
import type { AlertPage } from '../../http/generated/types.gen.js';
import { INCIDENT_SUMMARY_COLUMNS } from '../incidents/summary.js';

export async function listAlerts(
  database: Database,
  userId: string,
  { unread, cursor }: { unread?: boolean; cursor?: string },
): Promise<AlertPage> {
  const allAlerts = database.selectFrom('alerts').where('alerts.userId', '=', userId);
  const unreadAlerts = allAlerts.where('alerts.readAt', 'is', null);

  const query = (unread ? unreadAlerts : allAlerts).select([
    'id',
    'incidentId',
    'revision',
    'createdAt',
    'updatedAt',
    'readAt',
  ]);
  const page = await fetchPage(query, {
    table: 'alerts',
    timeColumn: 'updatedAt',
    direction: 'desc',
    cursor,
  });

  const incidentIds = page.items.map((alert) => alert.incidentId);
  const [incidents, { unreadCount }] = await Promise.all([
    database
      .selectFrom('incidents')
      .select([...INCIDENT_SUMMARY_COLUMNS, 'facts', 'advice'])
      .where('id', '=', sql<string>`any(${incidentIds})`)
      .execute(),
    unreadAlerts.select(sql<number>`count(*)::integer`.as('unreadCount')).executeTakeFirstOrThrow(),
  ]);

  const items = page.items.flatMap((alert) => {
    const incident = incidents.find(({ id }) => id === alert.incidentId);
    return incident ? { ...alert, incident } : [];
  });
  return { items, nextCursor: page.nextCursor, unreadCount };
}

/** A read that names an older revision changes nothing, so that it cannot hide an update. */
export async function markAlertRead(
  database: Database,
  key: { id: string; userId: string },
  seenRevision: number | undefined,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('alerts')
    .set({
      readAt: sql`case
        when revision > ${seenRevision ?? null} then read_at
        else coalesce(read_at, now())
      end`,
    })
    .where((builder) => builder.and(key))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('not_found');
}
