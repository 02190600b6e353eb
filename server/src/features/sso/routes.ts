import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  ExchangeSsoCodeData,
  Session,
  SsoAuthorization,
  StartSsoData,
} from '../../http/generated/types.gen.js';
import { createRateLimit } from '../../http/rate-limit.js';
import type { ApiRequest } from '../../http/types.js';
import { exchangeSsoCode, startSso } from './service.js';

export function addSsoRoutes(router: Router, context: AppContext): void {
  // A sign-in takes two requests, and a whole office shares one IP address.
  const addressLimit = createRateLimit(context.pool, {
    name: 'sso-address',
    maxCount: 600,
    windowSeconds: 60,
  });

  router.get(
    '/auth/sso',
    async (request: ApiRequest<StartSsoData>, response: Response<SsoAuthorization>) => {
      await addressLimit.countAttempt(request.ip ?? '');
      response.json(await startSso(context, request.query));
    },
  );

  router.post(
    '/auth/sso/exchange',
    async (request: ApiRequest<ExchangeSsoCodeData>, response: Response<Session>) => {
      await addressLimit.countAttempt(request.ip ?? '');
      response.json({ token: await exchangeSsoCode(context, request.body) });
    },
  );
}
