import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type { TripList } from '../../http/generated/types.gen.js';
import { getSession } from '../auth/access.js';
import { listTrips } from './queries.js';

export function addTripRoutes(router: Router, { database }: AppContext): void {
  router.get('/trips', async (request, response: Response<TripList>) => {
    response.json({ items: await listTrips(database, getSession(request).userId) });
  });
}
