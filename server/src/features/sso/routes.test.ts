import { sql } from 'kysely';
import { randomPKCECodeVerifier } from 'openid-client';
import { afterAll, describe, expect, it } from 'vitest';
import { startIdentityProvider } from '../../../dev/identity-provider.js';
import {
  createApiClient,
  createSsoOrganisation,
  createTestUser,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';
import {
  authorizeUser,
  postExchange,
  REDIRECT_URI,
  requestAuthorization,
  signInWithSso,
} from '../../../test/sso-client.js';
import { findLiveSession } from '../auth/sessions.js';
import { deleteExpiredSsoAttempts } from './attempts.js';

const redirectUris = [
  REDIRECT_URI,
  'exp://192.0.2.10:8081/--/sso',
  'http://localhost:8081/sso.html',
];
const provider = await startIdentityProvider({ redirectUris });
const server = await startTestServer({ SSO_REDIRECT_URIS: redirectUris.join(',') });
const email = 'traveller@example.com';

afterAll(() => provider.stop());

async function createSsoUser(userProvider = provider) {
  const organisation = await createSsoOrganisation(server, userProvider);
  return createTestUser(server, { orgId: organisation.id, email });
}

async function expireAttempts() {
  await server.database
    .updateTable('ssoAttempts')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .execute();
}

describe('GET /auth/sso', () => {
  it.each(['example.com', ' Example.COM ', '@example.com', email])(
    'returns the provider of "%s"',
    async (domain) => {
      await createSsoOrganisation(server, provider);

      const { body } = await requestAuthorization(server, { domain });

      expect(new URL(body.authorizationUrl).origin).toBe(provider.issuer);
    },
  );

  it('passes a whole e-mail address on as the login hint', async () => {
    await createSsoOrganisation(server, provider);

    const { body } = await requestAuthorization(server, { domain: email });

    expect(new URL(body.authorizationUrl).searchParams.get('login_hint')).toBe(email);
  });

  it('returns sso_domain_unknown for a domain with no provider', async () => {
    await createSsoOrganisation(server, provider);

    const { body } = await requestAuthorization(server, { domain: 'example.org' });

    expect(body.code).toBe('sso_domain_unknown');
  });

  it('refuses a redirect URI that only starts like an allowed one', async () => {
    await createSsoOrganisation(server, provider);

    const { body } = await requestAuthorization(server, { redirectUri: `${REDIRECT_URI}/other` });

    expect(body.code).toBe('sso_redirect_refused');
  });

  it('returns sso_provider_unavailable when discovery fails', async () => {
    await createSsoOrganisation(server, { ...provider, issuer: `${provider.issuer}/missing` });

    const { body } = await requestAuthorization(server);

    expect(body.code).toBe('sso_provider_unavailable');
  });

  it('returns 429 after 600 requests in a minute from one IP address', async () => {
    await requestAuthorization(server);
    await sql`update rate_limits set points = 600`.execute(server.database);

    const response = await requestAuthorization(server);

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/sso/exchange', () => {
  it.each(redirectUris)('signs the user in through %s', async (redirectUri) => {
    const user = await createSsoUser();
    const exchange = await authorizeUser(server, email, redirectUri);

    const { body } = await postExchange(server, exchange);

    const account = await createApiClient(server, body.token).get('/me');
    expect(account.body.user.id).toBe(user.id);
  });

  it('creates a session of the kind whose expiry does not slide', async () => {
    await createSsoUser();

    const { body } = await signInWithSso(server, email);

    expect(await findLiveSession(server.database, body.token)).toMatchObject({ method: 'sso' });
  });

  it('refuses a state that was already used', async () => {
    await createSsoUser();
    const exchange = await authorizeUser(server, email);
    await postExchange(server, exchange);

    const { body } = await postExchange(server, exchange);

    expect(body).toMatchObject({ code: 'sso_failed', detail: 'state is unknown, used or expired' });
  });

  it('refuses an expired state', async () => {
    await createSsoUser();
    const exchange = await authorizeUser(server, email);
    await expireAttempts();

    const { body } = await postExchange(server, exchange);

    expect(body.code).toBe('sso_failed');
  });

  it.each([
    ['state', 'other-state'],
    ['code', 'other-code'],
    ['codeVerifier', randomPKCECodeVerifier()],
    ['iss', 'https://login.example.org'],
  ])('refuses a wrong %s', async (field, value) => {
    await createSsoUser();
    const exchange = await authorizeUser(server, email);

    const { body } = await postExchange(server, { ...exchange, [field]: value });

    expect(body.code).toBe('sso_failed');
  });

  it('refuses an ID token with another nonce', async () => {
    await createSsoUser();
    const exchange = await authorizeUser(server, email);
    await server.database.updateTable('ssoAttempts').set({ nonce: 'other-nonce' }).execute();

    const { body } = await postExchange(server, exchange);

    expect(body.code).toBe('sso_failed');
  });

  it('returns sso_failed when the provider refuses the client secret', async () => {
    await createSsoUser({ ...provider, clientSecret: 'expired-secret' });

    const { body } = await signInWithSso(server, email);

    expect(body.code).toBe('sso_failed');
  });

  it('returns sso_provider_unavailable when the provider stops before the exchange', async () => {
    const temporaryProvider = await startIdentityProvider({ redirectUris });
    await createSsoUser(temporaryProvider);
    const exchange = await authorizeUser(server, email);
    await temporaryProvider.stop();

    const { body } = await postExchange(server, exchange);

    expect(body.code).toBe('sso_provider_unavailable');
  });
});

describe('deleteExpiredSsoAttempts', () => {
  it('keeps only the unexpired attempts', async () => {
    await createSsoOrganisation(server, provider);
    await requestAuthorization(server);
    await expireAttempts();
    const { body } = await requestAuthorization(server);

    await deleteExpiredSsoAttempts(server.database);

    const attempts = await server.database.selectFrom('ssoAttempts').select('nonce').execute();
    expect(attempts).toEqual([{ nonce: new URL(body.authorizationUrl).searchParams.get('nonce') }]);
  });
});
