import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { buildJsonArray, buildJsonObject } from '../../database/json.js';
import { prepareQuery, type ParameterFactory } from '../../database/prepared-query.js';
import { buildPage, decodeCursor, selectPage, type PagePosition } from '../../http/cursor.js';
import { ApiError } from '../../http/errors.js';
import type { Alert, AlertPage } from '../../http/generated/types.gen.js';
import { INCIDENT_SUMMARY_COLUMNS } from '../incidents/summary.js';

interface AlertPageFilter extends PagePosition {
  userId: string;
  includesRead: boolean;
}

const ALERT_JSON = buildJsonObject(
  [
    'alerts.id',
    'alerts.incidentId',
    'alerts.revision',
    'alerts.createdAt',
    'alerts.updatedAt',
    'alerts.readAt',
  ],
  {
    incident: buildJsonObject([...INCIDENT_SUMMARY_COLUMNS, 'incidents.facts', 'incidents.advice']),
  },
);

const queryAlertPage = prepareQuery((database, parameter: ParameterFactory<AlertPageFilter>) => {
  const alerts = database.selectFrom('alerts').where('userId', '=', parameter('userId'));
  const unreadCount = alerts
    .where('readAt', 'is', null)
    .select(sql<number>`count(*)::integer`.as('count'));
  const page = selectPage(
    alerts
      .selectAll()
      .where((builder) => builder('readAt', 'is', null).or(parameter('includesRead'))),
    { table: 'alerts', timeColumn: 'updatedAt', direction: 'desc' },
    { timestamp: parameter('timestamp'), id: parameter('id') },
  );
  return database
    .selectFrom(page.as('alerts'))
    .innerJoin('incidents', 'incidents.id', 'alerts.incidentId')
    .select([
      buildJsonArray<Alert>(ALERT_JSON, sql`alerts.updated_at desc, alerts.id desc`).as('alerts'),
      unreadCount.$asScalar().$notNull().as('unreadCount'),
    ]);
});

export async function listAlerts(
  database: Database,
  userId: string,
  { unread, cursor }: { unread?: boolean; cursor?: string },
): Promise<AlertPage> {
  const filter = { userId, includesRead: !unread, ...decodeCursor(cursor, 'desc') };
  const row = await queryAlertPage(database, filter);
  if (!row) throw new Error('The alert aggregate returned no row');
  return { ...buildPage(row.alerts, 'updatedAt'), unreadCount: row.unreadCount };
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
