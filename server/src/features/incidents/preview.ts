import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type {
  IncidentPreview,
  IncidentPreviewRequest,
  IncidentStatus,
} from '../../http/generated/types.gen.js';
import { countRecipients } from '../alerts/recipients.js';
import { buildLocationLabel, describePoint } from '../locations/geocoding.js';
import { buildPushText } from '../push/text.js';
import { buildIncidentDistanceKm, selectActiveIncidentsWithin } from './queries.js';

const DUPLICATE_RADIUS_KM = 25;
const MAX_DUPLICATE_COUNT = 3;

async function predictStatus(database: Database, incidentId?: string): Promise<IncidentStatus> {
  if (!incidentId) return 'published';
  const incident = await database
    .selectFrom('incidents')
    .select('status')
    .where('id', '=', incidentId)
    .executeTakeFirst();
  if (!incident) throw new ApiError('not_found');
  if (incident.status === 'closed') throw new ApiError('incident_closed');
  return incident.status === 'draft' ? 'published' : 'updated';
}

function listPossibleDuplicates(database: Database, request: IncidentPreviewRequest) {
  let query = selectActiveIncidentsWithin(database, request, DUPLICATE_RADIUS_KM);
  if (request.incidentId) query = query.where('id', '!=', request.incidentId);
  return query.orderBy(buildIncidentDistanceKm(request)).limit(MAX_DUPLICATE_COUNT).execute();
}

export async function previewIncident(
  database: Database,
  request: IncidentPreviewRequest,
): Promise<IncidentPreview> {
  const { incidentId, title, advice, lat, lon, threatLevel, countryCode } = request;
  const push = buildPushText({
    title: title.trim(),
    advice: advice.trim(),
    threatLevel,
    locationLabel: await buildLocationLabel(database, request),
    status: await predictStatus(database, incidentId),
    closureReason: null,
  });
  const [recipientCount, point, nearbyIncidents] = await Promise.all([
    countRecipients(database, { id: incidentId, lat, lon, threatLevel, countryCode }),
    describePoint(database, request),
    listPossibleDuplicates(database, request),
  ]);
  return { recipientCount, push, point, nearbyIncidents };
}
