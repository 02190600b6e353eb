import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type {
  Coordinates,
  Incident,
  IncidentAlert,
  IncidentSummary,
  ListIncidentsData,
  LocationUpload,
  NearbyIncident,
} from '../../http/generated/types.gen.js';
import type { LiveSession } from '../auth/sessions.js';
import { findLastLocation } from '../locations/queries.js';
import { parseTimestamp } from '../locations/timestamps.js';
import { buildCircleBounds, buildDistanceKm, referencePoint } from '../matching/geometry.js';
import {
  ACTIVE_STATUSES,
  computeWindowStart,
  INCIDENT_SUMMARY_COLUMNS,
  selectIncidentsSince,
  selectLatestSummaries,
} from './summary.js';

type IncidentFilters = NonNullable<ListIncidentsData['query']>;

const MAX_INCIDENT_COUNT = 10_000;
const MAX_NEARBY_COUNT = 50;
const NEARBY_RADIUS_KM = 100;
const MAX_LOCATION_AGE_HOURS = 1;

export function buildIncidentDistanceKm(point: Coordinates) {
  return buildDistanceKm(point, referencePoint('incidents'));
}

/** An old location gives null: after a flight it is still the departure city. */
function buildUserDistanceKm(location: LocationUpload | undefined) {
  const isCurrent =
    location && differenceInHours(new Date(), location.capturedAt) < MAX_LOCATION_AGE_HOURS;
  return sql<number | null>`${isCurrent ? buildIncidentDistanceKm(location) : null}`;
}

export function selectActiveIncidentsWithin(
  database: Database,
  center: Coordinates,
  radiusKm: number,
) {
  return database
    .selectFrom('incidents')
    .select(INCIDENT_SUMMARY_COLUMNS)
    .where('status', 'in', ACTIVE_STATUSES)
    .where(sql`point(lon, lat)`, '<@', buildCircleBounds(center, radiusKm))
    .where(buildIncidentDistanceKm(center), '<=', radiusKm);
}

async function findAlertsByIncidentId(
  database: Database,
  userId: string,
  incidentIds: string[],
): Promise<Map<string, IncidentAlert>> {
  const alerts = await database
    .selectFrom('alerts')
    .leftJoin('alertProfiles', 'alertProfiles.id', 'alerts.profileId')
    .select([
      'alerts.incidentId',
      'alerts.id',
      'alerts.revision',
      'alerts.readAt',
      'alertProfiles.name as profileName',
    ])
    .where('alerts.userId', '=', userId)
    .where('alerts.incidentId', '=', sql<string>`any(${incidentIds})`)
    .execute();
  return new Map(alerts.map(({ incidentId, ...alert }) => [incidentId, alert]));
}

function computeListStart({ window, since }: IncidentFilters): Date {
  if (since === undefined) return computeWindowStart(window ?? '7d');
  const sinceTime = parseTimestamp('since', since);
  return window ? max([sinceTime, computeWindowStart(window)]) : sinceTime;
}

export async function listIncidents(
  database: Database,
  filters: IncidentFilters,
): Promise<IncidentSummary[]> {
  const incidents = selectIncidentsSince(database, computeListStart(filters));
  const query = selectLatestSummaries(database, incidents, MAX_INCIDENT_COUNT);
  return (await query.executeTakeFirstOrThrow()).items;
}

export async function listNearbyIncidents(
  database: Database,
  userId: string,
): Promise<NearbyIncident[]> {
  const location = await findLastLocation(database, userId);
  if (!location) return [];

  const incidents = await selectActiveIncidentsWithin(database, location, NEARBY_RADIUS_KM)
    .select(buildUserDistanceKm(location).as('distanceKm'))
    .orderBy('threatLevel', 'desc')
    .orderBy('updatedAt', 'desc')
    .limit(MAX_NEARBY_COUNT)
    .execute();
  const incidentIds = incidents.map(({ id }) => id);
  const alerts = await findAlertsByIncidentId(database, userId, incidentIds);
  return incidents.map((incident) => ({ ...incident, alert: alerts.get(incident.id) ?? null }));
}

export async function getIncident(
  database: Database,
  id: string,
  { userId, role }: LiveSession,
): Promise<Incident> {
  // The alert is read first, so that its revision is never newer than the text returned with it.
  const alerts = await findAlertsByIncidentId(database, userId, [id]);
  const location = await findLastLocation(database, userId);
  const incident = await database
    .selectFrom('incidents')
    .select([...INCIDENT_SUMMARY_COLUMNS, 'facts', 'advice', 'createdAt', 'publishedAt'])
    .select(buildUserDistanceKm(location).as('distanceKm'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!incident || (incident.status === 'draft' && role !== 'analyst')) {
    throw new ApiError('not_found');
  }

  const revisions = await database
    .selectFrom('incidentRevisions')
    .select(['revision', 'status', 'threatLevel', 'updateNote', 'closureReason', 'publishedAt'])
    .where('incidentId', '=', id)
    .where('revision', '<=', incident.revision)
    .orderBy('revision', 'desc')
    .execute();
  return { ...incident, revisions, alert: alerts.get(incident.id) ?? null };
}
