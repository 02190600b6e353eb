import type { RequestHandler, Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type {
  GetResetPageData,
  RequestPasswordResetData,
  ResetPasswordData,
} from '../../http/generated/types.gen.js';
import { createRateLimit } from '../../http/rate-limit.js';
import type { ApiRequest } from '../../http/types.js';
import { normalizeEmail } from '../accounts/users.js';
import { enqueueResetMail } from './mail-queue.js';
import { setPageSecurityPolicy } from './page-layout.js';
import { renderFormPage, renderInvalidLinkPage, renderResultPage } from './pages.js';
import { findResetTokenUser } from './reset-tokens.js';
import { resetPassword } from './service.js';

const WINDOW_SECONDS = 60 * 60;

export function addPasswordResetRoutes(router: Router, { database, pool }: AppContext): void {
  const createLimit = (name: string, maxCount: number) =>
    createRateLimit(pool, { name, maxCount, windowSeconds: WINDOW_SECONDS });
  const addressLimit = createLimit('forgot-address', 200);
  const accountLimit = createLimit('forgot-account', 5);
  // High enough for an office behind one IP address to accept its invitations together.
  const pageLimit = createLimit('reset-address', 10_000);

  const countPageRequest: RequestHandler = async (request, _response, next) => {
    await pageLimit.countAttempt(request.ip ?? '');
    next();
  };

  router.post('/auth/forgot', async (request: ApiRequest<RequestPasswordResetData>, response) => {
    const email = normalizeEmail(request.body.email);
    await addressLimit.countAttempt(request.ip ?? '');
    await accountLimit.countAttempt(email);
    await enqueueResetMail(database, email);
    response.status(202).end();
  });

  router.use('/auth/reset', countPageRequest, setPageSecurityPolicy);

  // Mail scanners open links before the user does, so GET leaves the token valid.
  router.get(
    '/auth/reset',
    async (request: ApiRequest<GetResetPageData>, response: Response<string>) => {
      const { token = '' } = request.query;
      const user = await findResetTokenUser(database, token);
      if (user) response.send(renderFormPage({ token, email: user.email }));
      else response.status(400).send(renderInvalidLinkPage());
    },
  );

  router.post(
    '/auth/reset',
    async (request: ApiRequest<ResetPasswordData>, response: Response<string>) => {
      const { token, password } = request.body;
      const result = await resetPassword(database, token, password);
      if (request.is('urlencoded')) {
        response.status(result.status === 'password_set' ? 200 : 400);
        response.send(renderResultPage(result, token));
        return;
      }
      if (result.status !== 'password_set') throw new ApiError(result.status);
      response.status(204).end();
    },
  );
}
