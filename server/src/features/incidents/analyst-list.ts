import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { buildPage, decodeCursor, selectPage } from '../../http/cursor.js';
import type {
  AnalystIncidentPage,
  ListAnalystIncidentsData,
} from '../../http/generated/types.gen.js';
import { ACTIVE_STATUSES, INCIDENT_SUMMARY_COLUMNS } from './summary.js';

const LIST_BY_STATE = {
  live: { statuses: ACTIVE_STATUSES, timeColumn: 'updatedAt', direction: 'desc' },
  // The oldest draft is the nearest to its 15-minute deadline.
  draft: { statuses: ['draft'], timeColumn: 'createdAt', direction: 'asc' },
  closed: { statuses: ['closed'], timeColumn: 'updatedAt', direction: 'desc' },
} as const;

const ROW_COUNT = sql<number>`count(*)::integer`.as('rowCount');

export async function listAnalystIncidents(
  database: Database,
  { state, cursor }: ListAnalystIncidentsData['query'],
): Promise<AnalystIncidentPage> {
  const { statuses, timeColumn, direction } = LIST_BY_STATE[state];
  const incidents = database.selectFrom('incidents').where('incidents.status', 'in', statuses);
  const items = incidents.select((builder) => [
    ...INCIDENT_SUMMARY_COLUMNS,
    'incidents.createdAt',
    builder
      .selectFrom('alerts')
      .select(ROW_COUNT)
      .whereRef('alerts.incidentId', '=', 'incidents.id')
      .$asScalar()
      .$notNull()
      .as('alertedCount'),
    builder
      .selectFrom('incidentRevisions')
      .select(ROW_COUNT)
      .whereRef('incidentRevisions.incidentId', '=', 'incidents.id')
      .where('incidentRevisions.status', '=', 'updated')
      .$asScalar()
      .$notNull()
      .as('updateCount'),
  ]);

  const position = decodeCursor(cursor, direction);
  const [rows, { rowCount }] = await Promise.all([
    selectPage(items, { table: 'incidents', timeColumn, direction }, position).execute(),
    incidents.select(ROW_COUNT).executeTakeFirstOrThrow(),
  ]);
  return { ...buildPage(rows, timeColumn), totalCount: rowCount };
}
