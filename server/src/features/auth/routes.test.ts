import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestOrganisation,
  createTestUser,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';
import { hashPassword } from './passwords.js';
import { createSession } from './sessions.js';

const server = await startTestServer({ TRUST_PROXY_HOP_COUNT: '1' });
const email = 'traveller@example.com';
const password = 'correct-password';
const passwordHash = await hashPassword(password);

function postLogin(credentials = { email, password }, ipAddress = '192.0.2.1') {
  return server.api.post('/auth/login').set('X-Forwarded-For', ipAddress).send(credentials);
}

function postWrongPasswords(attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postLogin({ email, password: 'wrong' })),
  );
}

describe('POST /auth/login', () => {
  it('returns a token that authenticates the user', async () => {
    const user = await createTestUser(server, { email, passwordHash });

    const { body } = await postLogin();

    const account = await createApiClient(server, body.token).get('/me');
    expect(account.body.user.id).toBe(user.id);
  });

  it('ignores case and surrounding spaces in the e-mail address', async () => {
    await createTestUser(server, { email, passwordHash });

    const response = await postLogin({ email: ' Traveller@Example.COM ', password });

    expect(response.status).toBe(200);
  });

  it.each([
    ['a wrong password', { passwordHash }, 'wrong-password'],
    ['an unknown address', { passwordHash, email: 'other@example.com' }, password],
    ['a user without a password', {}, password],
    ['a deactivated user', { passwordHash, active: false }, password],
  ])('returns invalid_credentials for %s', async (_case, user, submittedPassword) => {
    await createTestUser(server, { email, ...user });

    const response = await postLogin({ email, password: submittedPassword });

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it.each([
    ['subscription_inactive', password],
    ['invalid_credentials', 'wrong-password'],
  ])(
    'returns %s to an unsubscribed user who enters %s',
    async (expectedCode, submittedPassword) => {
      const organisation = await createTestOrganisation(server, { subscriptionActive: false });
      await createTestUser(server, { email, passwordHash, orgId: organisation.id });

      const response = await postLogin({ email, password: submittedPassword });

      expect(response.body.code).toBe(expectedCode);
    },
  );

  it('checks only 10 of 15 parallel guesses from one address', async () => {
    const responses = await postWrongPasswords(15);

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('tells a limited client when to retry', async () => {
    await postWrongPasswords(10);

    const response = await postLogin();

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('lets the user sign in while another address is limited', async () => {
    await createTestUser(server, { email, passwordHash });
    await postWrongPasswords(15);

    const response = await postLogin({ email, password }, '192.0.2.2');

    expect(response.status).toBe(200);
  });

  it('does not count successful sign-ins towards the limit', async () => {
    await createTestUser(server, { email, passwordHash });
    await postWrongPasswords(9);
    await postLogin();

    const response = await postLogin();

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const user = await createTestUser(server);

    await user.api.post('/auth/logout');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createTestUser(server);
    const otherToken = await createSession(server.database, user.id, 'password');

    await user.api.post('/auth/logout');

    expect((await createApiClient(server, otherToken).get('/me')).status).toBe(200);
  });

  it('works after the subscription has lapsed', async () => {
    const organisation = await createTestOrganisation(server, { subscriptionActive: false });
    const user = await createTestUser(server, { orgId: organisation.id });

    await user.api.post('/auth/logout');

    expect(await server.database.selectFrom('sessions').select('id').execute()).toEqual([]);
  });
});
