import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createTestUser } from '../test/factories/accounts.js';
import { startTestServer } from '../test/server.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });

it('reports health without a token', async () => {
  expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
});

it('returns a problem document for an unknown path', async () => {
  const response = await server.api.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it.each([
  ['malformed JSON', '{"email":', 'invalid_request'],
  ['a missing field', '{"email":"a@example.com"}', 'invalid_request'],
  ['a NUL character', '{"email":"a\\u0000","password":"b"}', 'invalid_request'],
  ['over 1 MB', JSON.stringify({ email: 'a'.repeat(1_100_000) }), 'payload_too_large'],
])('refuses a body with %s', async (_case, body, expectedCode) => {
  const response = await server.api.post('/auth/login').type('json').send(body);

  expect(response.body.code).toBe(expectedCode);
});

it('checks the role before it validates the body', async () => {
  const traveller = await createTestUser(server);

  const response = await traveller.api.post('/incidents').send({});

  expect(response.body).toMatchObject({ status: 403, code: 'forbidden' });
});

it('returns 304 when If-None-Match names the current ETag', async () => {
  const user = await createTestUser(server);
  const { headers } = await user.api.get('/me');

  const response = await user.api.get('/me').set({ 'If-None-Match': headers.etag });

  expect(response.status).toBe(304);
});

it('returns 500, not 401, when the session query fails', async () => {
  const user = await createTestUser(server);
  await sql`alter table sessions rename to unavailable`.execute(server.database);
  onTestFinished(async () => {
    await sql`alter table unavailable rename to sessions`.execute(server.database);
  });

  const response = await user.api.get('/me');

  expect(response.status).toBe(500);
});
