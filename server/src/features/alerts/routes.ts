import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  AlertPage,
  ListAlertsData,
  MarkAlertReadData,
} from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import { listAlerts, markAlertRead } from './queries.js';

export function addAlertRoutes(router: Router, { database }: AppContext): void {
  router.get(
    '/alerts',
    async (request: ApiRequest<ListAlertsData>, response: Response<AlertPage>) => {
      response.json(await listAlerts(database, getSession(request).userId, request.query));
    },
  );

  router.post('/alerts/:id/read', async (request: ApiRequest<MarkAlertReadData>, response) => {
    const key = { id: request.params.id, userId: getSession(request).userId };
    await markAlertRead(database, key, request.body?.revision);
    response.status(204).end();
  });
}
