import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { LoginData, Session } from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { findUserByEmail, normalizeEmail } from '../accounts/users.js';
import { readBearerToken } from './access.js';
import { verifyPassword } from './passwords.js';
import { createSession, revokeSession } from './sessions.js';
import { createSignInLimit } from './sign-in-limit.js';

export function addAuthRoutes(router: Router, { database, pool }: AppContext): void {
  const signInLimit = createSignInLimit(pool);

  router.post(
    '/auth/login',
    async (request: ApiRequest<LoginData>, response: Response<Session>) => {
      const email = normalizeEmail(request.body.email);
      const ipAddress = request.ip ?? '';
      await signInLimit.countAttempt(email, ipAddress);

      const user = await findUserByEmail(database, email);
      const isPasswordCorrect = await verifyPassword(request.body.password, user?.passwordHash);
      if (!isPasswordCorrect || !user?.active) throw new ApiError('invalid_credentials');

      await signInLimit.refundAttempt(email, ipAddress);
      if (!user.subscriptionActive) throw new ApiError('subscription_inactive');
      response.json({ token: await createSession(database, user.id, 'password') });
    },
  );

  router.post('/auth/logout', async (request, response) => {
    const token = readBearerToken(request);
    if (token) await revokeSession(database, token);
    response.status(204).end();
  });
}
