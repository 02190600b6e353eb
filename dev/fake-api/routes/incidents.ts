import { Router } from 'express';
import type {
  AnalystIncidentPage,
  DeliveryReport,
  Incident,
  IncidentList,
  IncidentPreview,
  IncidentState,
  NearbyIncidentList,
} from '../../../src/api/generated/types.gen';
import { getLevelName } from '../../../src/format/levels';
import { findOrThrow, getUser } from '../http';
import type { FakeState, FakeUser } from '../state';
import { describeAnyPoint } from './destinations';

const HOURS_BY_WINDOW: Record<string, number> = { '24h': 24, '7d': 168, '30d': 720 };

export function buildPushText({ threatLevel, title, advice }: Incident) {
  return { title: `${getLevelName(threatLevel)}: ${title}`, body: advice };
}

function getIncidentState({ status }: Incident): IncidentState {
  return status === 'draft' || status === 'closed' ? status : 'live';
}

function attachAlert(incident: Incident, user: FakeUser): Incident {
  const alert = user.alerts.find(({ incidentId }) => incidentId === incident.id);
  if (!alert) return incident;
  const { id, revision, readAt } = alert;
  return {
    ...incident,
    alert: { id, revision, readAt, profileName: user.profiles[0]?.name ?? null },
  };
}

export function createIncidentRouter(state: FakeState): Router {
  const router = Router();

  router.get('/incidents', (request, response) => {
    const windowMs = (HOURS_BY_WINDOW[String(request.query.window)] ?? 168) * 3_600_000;
    const items = state.incidents.filter(
      ({ status, updatedAt }) =>
        status !== 'draft' && Date.parse(updatedAt) > Date.now() - windowMs,
    );
    response.json({ items } satisfies IncidentList);
  });

  router.get('/incidents/nearby', (request, response) => {
    const user = getUser(state, request);
    const countryCode = user.location && describeAnyPoint(state).countryCode;
    const items = state.incidents
      .filter(
        (incident) => incident.countryCode === countryCode && getIncidentState(incident) === 'live',
      )
      .map((incident) => attachAlert(incident, user));
    response.json({ items } satisfies NearbyIncidentList);
  });

  router.post('/incidents/preview', (request, response) => {
    response.json({
      recipientCount: state.users.length,
      push: buildPushText(request.body),
      point: describeAnyPoint(state),
      nearbyIncidents: [],
    } satisfies IncidentPreview);
  });

  router.get('/incidents/:id', (request, response) => {
    const incident = findOrThrow(state.incidents, ({ id }) => id === request.params.id);
    response.json(attachAlert(incident, getUser(state, request)));
  });

  router.get('/incidents/:id/delivery', (_request, response) => {
    response.json({
      alertedCount: 1284,
      pushedCount: 1251,
      failedCount: 3,
      readCount: 806,
      lastPushDelayMs: 900,
    } satisfies DeliveryReport);
  });

  router.get('/analyst/incidents', (request, response) => {
    const items = state.incidents
      .filter((incident) => getIncidentState(incident) === request.query.state)
      .map((incident) => ({
        ...incident,
        alertedCount: state.users.length,
        updateCount: incident.revisions.slice(1).length,
      }));
    response.json({
      items,
      nextCursor: null,
      totalCount: items.length,
    } satisfies AnalystIncidentPage);
  });

  router.post('/analyst/point-lookup', (_request, response) => {
    response.json(describeAnyPoint(state));
  });

  return router;
}
