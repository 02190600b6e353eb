import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  LookUpPointData,
  PointDescription,
  StoredLocation,
  UpdateLocationData,
} from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import { describePoint } from './geocoding.js';
import { deleteOrphanedLocation, deleteSessionLocation } from './queries.js';
import { updateLocation } from './service.js';

export function addLocationRoutes(router: Router, { database }: AppContext): void {
  router.put(
    '/location',
    async (request: ApiRequest<UpdateLocationData>, response: Response<StoredLocation>) => {
      response.json(await updateLocation(database, getSession(request), request.body));
    },
  );

  router.delete('/location', async (request, response) => {
    const session = getSession(request);
    await deleteSessionLocation(database, session.id);
    await deleteOrphanedLocation(database, session.userId);
    response.status(204).end();
  });

  router.post(
    '/analyst/point-lookup',
    async (request: ApiRequest<LookUpPointData>, response: Response<PointDescription>) => {
      response.json(await describePoint(database, request.body));
    },
  );
}
