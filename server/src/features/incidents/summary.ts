import { subHours } from 'date-fns/subHours';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import { buildJsonArray, buildJsonObject } from '../../database/json.js';
import type {
  IncidentStatus,
  IncidentSummary,
  IncidentWindow,
} from '../../http/generated/types.gen.js';

export const ACTIVE_STATUSES: readonly IncidentStatus[] = ['published', 'updated'];

/** The columns of an `IncidentSummary`. */
export const INCIDENT_SUMMARY_COLUMNS = [
  'incidents.id',
  'incidents.title',
  'incidents.lat',
  'incidents.lon',
  'incidents.threatLevel',
  'incidents.countryCode',
  'incidents.locationLabel',
  'incidents.status',
  'incidents.closureReason',
  'incidents.revision',
  'incidents.occurredAt',
  'incidents.updatedAt',
] as const;

const HOURS_BY_WINDOW: Record<IncidentWindow, number> = { '24h': 24, '7d': 7 * 24, '30d': 30 * 24 };

export function computeWindowStart(window: IncidentWindow): Date {
  return subHours(new Date(), HOURS_BY_WINDOW[window]);
}

/** Selects the incidents whose latest revision was published at or after `since`. */
export function selectIncidentsSince(database: Database, since: Date) {
  return database
    .selectFrom('incidents')
    .where('incidents.status', '!=', 'draft')
    .where('incidents.updatedAt', '>=', since.toISOString());
}

/** Selects one row, whose `items` are the `maxCount` most recently updated of `incidents`. */
export function selectLatestSummaries(
  database: Database,
  incidents: SelectQueryBuilder<Tables, 'incidents', object>,
  maxCount: number,
) {
  const order = sql`updated_at desc, id desc`;
  const summary = buildJsonObject(INCIDENT_SUMMARY_COLUMNS);
  const latest = incidents.select(INCIDENT_SUMMARY_COLUMNS).orderBy(order).limit(sql.lit(maxCount));
  return database
    .selectFrom(latest.as('incidents'))
    .select(buildJsonArray<IncidentSummary>(summary, order).as('items'));
}
