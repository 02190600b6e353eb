import type { Database } from '../../database/connection.js';
import type { IncidentStatus } from '../../http/generated/types.gen.js';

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

/** Selects the incidents whose latest revision was published at or after `since`. */
export function selectIncidentsSince(database: Database, since: Date) {
  return database
    .selectFrom('incidents')
    .where('incidents.status', '!=', 'draft')
    .where('incidents.updatedAt', '>=', since.toISOString());
}
