import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  AnalystIncidentPage,
  CreateIncidentData,
  DeleteDraftData,
  GetIncidentData,
  Incident,
  IncidentList,
  IncidentPreview,
  ListAnalystIncidentsData,
  ListIncidentsData,
  NearbyIncidentList,
  PreviewIncidentData,
  UpdateIncidentData,
} from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import { listAnalystIncidents } from './analyst-list.js';
import { previewIncident } from './preview.js';
import { getIncident, listIncidents, listNearbyIncidents } from './queries.js';
import { createIncident, deleteDraft, updateIncident } from './service.js';

export function addIncidentRoutes(router: Router, { database }: AppContext): void {
  router.get(
    '/incidents',
    async (request: ApiRequest<ListIncidentsData>, response: Response<IncidentList>) => {
      response.json({ items: await listIncidents(database, request.query) });
    },
  );

  router.post(
    '/incidents',
    async (request: ApiRequest<CreateIncidentData>, response: Response<Incident>) => {
      const session = getSession(request);
      const id = await createIncident(database, request.body, {
        authorId: session.userId,
        idempotencyKey: request.get('Idempotency-Key'),
      });
      response.status(201).json(await getIncident(database, id, session));
    },
  );

  router.get('/incidents/nearby', async (request, response: Response<NearbyIncidentList>) => {
    response.json({ items: await listNearbyIncidents(database, getSession(request).userId) });
  });

  router.post(
    '/incidents/preview',
    async (request: ApiRequest<PreviewIncidentData>, response: Response<IncidentPreview>) => {
      response.json(await previewIncident(database, request.body));
    },
  );

  router.get(
    '/incidents/:id',
    async (request: ApiRequest<GetIncidentData>, response: Response<Incident>) => {
      response.json(await getIncident(database, request.params.id, getSession(request)));
    },
  );

  router.patch(
    '/incidents/:id',
    async (request: ApiRequest<UpdateIncidentData>, response: Response<Incident>) => {
      const session = getSession(request);
      const { id } = request.params;
      await updateIncident(database, { id, authorId: session.userId }, request.body);
      response.json(await getIncident(database, id, session));
    },
  );

  router.delete('/incidents/:id', async (request: ApiRequest<DeleteDraftData>, response) => {
    await deleteDraft(database, request.params.id);
    response.status(204).end();
  });

  router.get(
    '/analyst/incidents',
    async (
      request: ApiRequest<ListAnalystIncidentsData>,
      response: Response<AnalystIncidentPage>,
    ) => {
      response.json(await listAnalystIncidents(database, request.query));
    },
  );
}
