import { Router, type Response } from 'express';
import type { AppContext } from '../../context.js';
import type { TripList } from '../../http/generated/types.gen.js';
import { getSession } from '../auth/access.js';
import { listTrips } from './queries.js';

export function createTripRouter({ database }: AppContext): Router {
  const router = Router();

  router.get('/trips', async (request, response: Response<TripList>) => {
    response.json({ items: await listTrips(database, getSession(request).userId) });
  });

  return router;
}
