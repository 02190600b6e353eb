import type { Response, Router } from 'express';
import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { Health } from '../../http/generated/types.gen.js';

export function addHealthRoutes(router: Router, { database }: AppContext): void {
  router.get('/health', async (_request, response: Response<Health>) => {
    try {
      await sql`select 1`.execute(database);
    } catch {
      throw new ApiError('database_unavailable');
    }
    response.json({ status: 'ok' });
  });
}
