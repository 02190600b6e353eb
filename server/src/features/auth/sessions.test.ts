import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
const { database } = server;

function getStoredSession() {
  return database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
}

it('does not store the token', async () => {
  const user = await createTestUser(server);

  expect(JSON.stringify(await getStoredSession())).not.toContain(user.token);
});

it('refuses an expired session', async () => {
  const user = await createTestUser(server);
  await database.updateTable('sessions').set({ expiresAt: '2020-01-01T00:00:00Z' }).execute();

  const response = await user.api.get('/me');

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

it('refuses the session of a deactivated user', async () => {
  const user = await createTestUser(server, { active: false });

  const response = await user.api.get('/me');

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

it.each([
  ['password', 30],
  ['sso', 2],
] as const)('leaves a used %s session %i days', async (method, expectedDayCount) => {
  const user = await createTestUser(server);
  const expiresAt = addDays(new Date(), 2).toISOString();
  await database.updateTable('sessions').set({ method, expiresAt }).execute();

  await user.api.get('/me');

  const session = await getStoredSession();
  expect(differenceInCalendarDays(session.expiresAt, new Date())).toBe(expectedDayCount);
});
