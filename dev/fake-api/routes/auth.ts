import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Credentials, Session, SsoAuthorization } from '../../../src/api/generated/types.gen';
import demoAccounts from '../../demo-data/accounts.json';
import { FakeApiError, readToken } from '../http';
import type { FakeState } from '../state';

export function createAuthRouter(state: FakeState): Router {
  const router = Router();

  function createSession(email: string): Session {
    const user = state.users.find(({ account }) => account.user.email === email);
    if (!user) throw new FakeApiError(401, 'invalid_credentials');
    if (!user.isSubscribed) throw new FakeApiError(403, 'subscription_inactive');
    const token = randomUUID();
    state.userByToken.set(token, user);
    return { token };
  }

  router.post('/auth/login', (request, response) => {
    const { email, password }: Credentials = request.body;
    if (password !== demoAccounts.password) throw new FakeApiError(401, 'invalid_credentials');
    response.json(createSession(email));
  });

  router.post('/auth/logout', (request, response) => {
    state.userByToken.delete(readToken(request));
    response.status(204).end();
  });

  router.post('/auth/forgot', (_request, response) => {
    response.status(202).end();
  });

  // There is no identity provider: the address redirects at once, with an e-mail address as its code.
  router.get('/auth/sso', (request, response) => {
    const { domain = '', redirectUri } = request.query as Record<string, string>;
    const organisation = demoAccounts.organisations.find(
      ({ ssoDomain }) => ssoDomain && domain.endsWith(ssoDomain),
    );
    const code = organisation?.users[0]?.email;
    if (!code) throw new FakeApiError(404, 'sso_domain_unknown');
    const ssoState = randomUUID();
    const authorizationUrl = `${redirectUri}?${new URLSearchParams({ code, state: ssoState })}`;
    response.json({ authorizationUrl, state: ssoState } satisfies SsoAuthorization);
  });

  router.post('/auth/sso/exchange', (request, response) => {
    response.json(createSession(request.body.code));
  });

  return router;
}
