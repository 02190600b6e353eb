import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createTestOrganisation, createTestUser } from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';
import { hashToken } from '../auth/tokens.js';
import { createResetToken, deleteExpiredResetTokens } from './reset-tokens.js';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
const newPassword = 'twelve-chars';

async function createUserWithToken(overrides: Parameters<typeof createTestUser>[1] = {}) {
  const user = await createTestUser(server, overrides);
  return { user, token: await createResetToken(server.database, user.id, { hours: 1 }) };
}

function getPage(token: string) {
  return server.api.get('/auth/reset').query({ token });
}

function postJson(token: string, password = newPassword) {
  return server.api.post('/auth/reset').send({ token, password });
}

function postForm(token: string, password = newPassword) {
  return server.api.post('/auth/reset').type('form').send({ token, password });
}

describe('POST /auth/forgot', () => {
  it('enqueues a job whose payload has no token', async () => {
    const { email } = await createTestUser(server);

    await server.api.post('/auth/forgot').send({ email });

    const jobs = await sql`select payload from graphile_worker._private_jobs`.execute(
      server.database,
    );
    expect(jobs.rows).toEqual([{ payload: { kind: 'reset', email } }]);
  });
});

describe('GET /auth/reset', () => {
  it('shows a form that carries the token', async () => {
    const { token } = await createUserWithToken();

    const page = await getPage(token);

    expect(page.text).toContain(`name="token" value="${token}"`);
  });

  it('leaves the link valid after a mail scanner opens it', async () => {
    const { token } = await createUserWithToken();
    await getPage(token);

    const response = await postJson(token);

    expect(response.status).toBe(204);
  });

  it.each(['unknown-token', ''])(
    'explains how to get a new link for the token "%s"',
    async (token) => {
      const page = await getPage(token);

      expect(page.status).toBe(400);
      expect(page.text).toContain('Forgot password');
    },
  );

  it('ignores the parameters that a mail service adds to the link', async () => {
    const { token } = await createUserWithToken();

    const page = await getPage(token).query({ utm_source: 'mail' });

    expect(page.status).toBe(200);
  });

  it('escapes the e-mail address', async () => {
    const { token } = await createUserWithToken({ email: '"><b>@example.com' });

    const page = await getPage(token);

    expect(page.text).not.toContain('<b>');
  });

  it('lets the form submit over plain http', async () => {
    const { token } = await createUserWithToken();

    const policy = (await getPage(token)).get('Content-Security-Policy');

    expect(policy).toContain("form-action 'self'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });
});

describe('POST /auth/reset', () => {
  it('sets the password that then signs the user in', async () => {
    const { user, token } = await createUserWithToken();

    await postJson(token);

    const login = await server.api
      .post('/auth/login')
      .send({ email: user.email, password: newPassword });
    expect(login.status).toBe(200);
  });

  it("revokes the user's sessions and nobody else's", async () => {
    const { user, token } = await createUserWithToken();
    const colleague = await createTestUser(server, { orgId: user.orgId });

    await postJson(token);

    expect((await user.api.get('/me')).status).toBe(401);
    expect((await colleague.api.get('/me')).status).toBe(200);
  });

  it('removes a device even if its session has expired', async () => {
    const { user, token } = await createUserWithToken();
    await server.database
      .insertInto('devices')
      .values({ token: 'device-token', platform: 'ios', userId: user.id, sessionId: null })
      .execute();

    await postJson(token);

    expect(await server.database.selectFrom('devices').selectAll().execute()).toEqual([]);
  });

  it('accepts a token once, also under concurrent requests', async () => {
    const { token } = await createUserWithToken();

    const responses = await Promise.all([postJson(token), postJson(token), postJson(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400, 400]);
  });

  it("cancels the user's other links", async () => {
    const { user, token } = await createUserWithToken();
    const otherToken = await createResetToken(server.database, user.id, { hours: 1 });

    await postJson(token);

    expect((await postJson(otherToken)).body.code).toBe('invalid_reset_token');
  });

  it('refuses an expired token', async () => {
    const user = await createTestUser(server);
    const token = await createResetToken(server.database, user.id, { minutes: -1 });

    const { body } = await postJson(token);

    expect(body.code).toBe('invalid_reset_token');
  });

  it('refuses a token after the organisation has moved to single sign-on', async () => {
    const organisation = await createTestOrganisation(server, { ssoEnabled: true });
    const { token } = await createUserWithToken({ orgId: organisation.id });

    const { body } = await postJson(token);

    expect(body.code).toBe('invalid_reset_token');
  });

  it.each(['eleven-char', '🔑'.repeat(6)])('refuses the short password %s', async (password) => {
    const { token } = await createUserWithToken();

    const { body } = await postJson(token, password);

    expect(body.code).toBe('weak_password');
  });

  it('keeps the token valid after a short password', async () => {
    const { token } = await createUserWithToken();
    await postJson(token, 'short');

    const response = await postJson(token);

    expect(response.status).toBe(204);
  });
});

describe('the reset form', () => {
  it.each([
    [newPassword, 200, 'Password saved'],
    ['short', 400, 'That password is too short. Use 12 characters or more.'],
  ])('answers the password %s with a page', async (password, expectedStatus, expectedText) => {
    const { token } = await createUserWithToken();

    const page = await postForm(token, password);

    expect(page.status).toBe(expectedStatus);
    expect(page.text).toContain(expectedText);
  });

  it('answers a used link with a page', async () => {
    const { token } = await createUserWithToken();
    await postForm(token);

    const page = await postForm(token);

    expect(page.text).toContain('This link no longer works');
  });
});

describe('deleteExpiredResetTokens', () => {
  it('keeps only the unexpired tokens', async () => {
    const { user, token } = await createUserWithToken();
    await createResetToken(server.database, user.id, { minutes: -1 });

    await deleteExpiredResetTokens(server.database);

    const tokens = await server.database.selectFrom('resetTokens').select('tokenHash').execute();
    expect(tokens).toEqual([{ tokenHash: hashToken(token) }]);
  });
});
