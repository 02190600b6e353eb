import type { Alert, Incident, IncidentContent } from '../../api/generated/types.gen';
import { useLoadedAlertsQuery } from '../alerts/endpoints';
import { useGetIncidentQuery } from './endpoints';

export type IncidentDetails = IncidentContent &
  Pick<Incident, 'alert' | 'distanceKm' | 'revisions'>;

function buildIncidentDetails({ incident, id, revision, readAt }: Alert): IncidentDetails {
  const alert = { id, revision, readAt, profileName: null };
  return { ...incident, alert, distanceKm: null, revisions: [] };
}

/** Returns the incident, or its alert's copy while that is the newest revision on the phone. */
export function useLatestIncident(incidentId: string) {
  const query = useGetIncidentQuery(incidentId);
  const alerts = useLoadedAlertsQuery().data?.pages.flatMap((page) => page.items);
  const alert = alerts?.find((item) => item.incidentId === incidentId);

  const isAlertNewer = alert && alert.incident.revision > (query.currentData?.revision ?? 0);
  const incident = isAlertNewer ? buildIncidentDetails(alert) : query.currentData;
  return { query, incident, isAlertCopy: Boolean(isAlertNewer) };
}
