import { Router } from 'express';
import type {
  AlertEvent,
  Incident,
  IncidentPatch,
  NewIncident,
} from '../../../src/api/generated/types.gen';
import { buildAlert, buildIncident } from '../builders';
import { FakeApiError, findOrThrow } from '../http';
import type { FakeState } from '../state';
import { findCountryName } from './destinations';
import { buildPushText } from './incidents';

export function createPublishingRouter(
  state: FakeState,
  emitAlert: (event: AlertEvent) => void,
): Router {
  const router = Router();

  /** Alerts every user: the matching rule exists only on the real server. */
  function publishRevision(incident: Incident, updateNote: string | null = null) {
    const { id: incidentId, revision, status, threatLevel, closureReason, updatedAt } = incident;
    incident.publishedAt ??= updatedAt;
    incident.revisions.unshift({
      revision,
      status,
      threatLevel,
      closureReason,
      updateNote,
      publishedAt: updatedAt,
    });
    for (const user of state.users) {
      const alert =
        user.alerts.find((item) => item.incidentId === incidentId) ?? buildAlert(incident);
      user.alerts = [
        { ...alert, revision, updatedAt, readAt: null },
        ...user.alerts.filter((item) => item !== alert),
      ];
    }
    emitAlert({ incidentId, revision, status, threatLevel, ...buildPushText(incident) });
  }

  router.post('/incidents', (request, response) => {
    const fields: NewIncident = request.body;
    const time = new Date().toISOString();
    const incident = buildIncident({
      ...fields,
      locationLabel: findCountryName(state, fields.countryCode) ?? fields.countryCode,
      createdAt: time,
      updatedAt: time,
      publishedAt: null,
      revisions: [],
    });
    state.incidents.unshift(incident);
    if (incident.status !== 'draft') publishRevision(incident);
    response.status(201).json(incident);
  });

  router.patch('/incidents/:id', (request, response) => {
    const { revision, updateNote, ...fields }: IncidentPatch = request.body;
    const incident = findOrThrow(state.incidents, ({ id }) => id === request.params.id);
    if (revision !== incident.revision) throw new FakeApiError(409, 'stale_revision');

    const status = incident.status === 'draft' ? 'draft' : 'updated';
    Object.assign(
      incident,
      { status, revision: revision + 1, updatedAt: new Date().toISOString() },
      fields,
    );
    if (incident.status !== 'draft') publishRevision(incident, updateNote);
    response.json(incident);
  });

  router.delete('/incidents/:id', (request, response) => {
    state.incidents = state.incidents.filter(({ id }) => id !== request.params.id);
    response.status(204).end();
  });

  return router;
}
