import { Router, type Response } from 'express';
import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { Health } from '../../http/generated/types.gen.js';

export function createHealthRouter({ database }: AppContext): Router {
  const router = Router();

  router.get('/health', async (_request, response: Response<Health>) => {
    try {
      await sql`select 1`.execute(database);
    } catch {
      throw new ApiError('database_unavailable');
    }
    response.json({ status: 'ok' });
  });

  return router;
}
