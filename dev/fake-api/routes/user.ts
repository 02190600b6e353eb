import { Router } from 'express';
import type {
  AlertPage,
  StoredLocation,
  TestPushResult,
  TripList,
} from '../../../src/api/generated/types.gen';
import { FakeApiError, findOrThrow, getUser } from '../http';
import type { FakeState } from '../state';
import { describeAnyPoint } from './destinations';

const ALERT_PAGE_SIZE = 30;

export function createUserRouter(state: FakeState): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(getUser(state, request).account);
  });

  router.patch('/me', (request, response) => {
    const { account } = getUser(state, request);
    Object.assign(account.user, request.body);
    response.json(account);
  });

  router.get('/alerts', (request, response) => {
    const { alerts } = getUser(state, request);
    const unreadAlerts = alerts.filter((alert) => !alert.readAt);
    const items = request.query.unread === 'true' ? unreadAlerts : alerts;
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + ALERT_PAGE_SIZE;
    response.json({
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
      unreadCount: unreadAlerts.length,
    } satisfies AlertPage);
  });

  router.post('/alerts/:id/read', (request, response) => {
    const alert = findOrThrow(getUser(state, request).alerts, ({ id }) => id === request.params.id);
    alert.readAt = new Date().toISOString();
    response.status(204).end();
  });

  router.put('/location', (request, response) => {
    getUser(state, request).location = request.body;
    response.json({
      ...describeAnyPoint(state),
      capturedAt: request.body.capturedAt,
    } satisfies StoredLocation);
  });

  router.delete('/location', (request, response) => {
    delete getUser(state, request).location;
    response.status(204).end();
  });

  router.put('/push-token', (request, response) => {
    getUser(state, request).device = request.body;
    response.status(204).end();
  });

  router.delete('/push-token', (request, response) => {
    delete getUser(state, request).device;
    response.status(204).end();
  });

  router.post('/push-test', (request, response) => {
    if (!getUser(state, request).device) throw new FakeApiError(409, 'no_device');
    response.json({ deviceCount: 1, sentCount: 1 } satisfies TestPushResult);
  });

  router.get('/trips', (request, response) => {
    response.json({ items: getUser(state, request).trips } satisfies TripList);
  });

  return router;
}
