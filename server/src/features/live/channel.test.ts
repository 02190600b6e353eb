import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import { createTestRecipient } from '../../../test/factories/alerts.js';
import { publishTestIncident } from '../../../test/factories/incidents.js';
import { createTestProfile, MOMBASA } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket-client.js';
import { waitUntil } from '../../../test/wait.js';
import { enqueueFanOut } from '../alerts/fan-out.js';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
});

function endSubscription() {
  return sql`update organisations set subscription_active = false where id = ${traveller.orgId}`.execute(
    server.database,
  );
}

function expireSession() {
  return sql`update sessions set expires_at = now() where user_id = ${traveller.id}`.execute(
    server.database,
  );
}

it('delivers an alert that a separate worker stored', async () => {
  await server.startWorker();
  const { events } = await connectSocket(server, traveller.token);

  const incident = await publishTestIncident(analyst);

  await waitUntil(() => events.length > 0);
  expect(events).toEqual([
    {
      incidentId: incident.id,
      revision: 1,
      status: 'published',
      threatLevel: 4,
      title: 'High: Protest blocks roads',
      body: 'Nairobi, Kenya. Avoid the centre.',
    },
  ]);
});

it("does not deliver another user's alert, even when its fan-out runs twice", async () => {
  await server.startWorker();
  await createTestProfile(analyst, MOMBASA);
  const { events } = await connectSocket(server, traveller.token);

  await enqueueFanOut(server.database, await publishTestIncident(analyst, MOMBASA));
  await server.waitUntilIdle();
  const ownIncident = await publishTestIncident(analyst);

  await waitUntil(() => events.length > 0);
  expect(events).toMatchObject([{ incidentId: ownIncident.id }]);
});

it.each([undefined, 'unknown', 7])('refuses the token %s as unauthenticated', async (token) => {
  await expect(connectSocket(server, token)).rejects.toThrow(/^unauthenticated$/);
});

it('refuses a lapsed subscription as subscription_inactive', async () => {
  await endSubscription();

  await expect(connectSocket(server, traveller.token)).rejects.toThrow(/^subscription_inactive$/);
});

it.each([
  ['session is revoked', () => traveller.api.post('/auth/logout')],
  ['session expires', expireSession],
  ['subscription lapses', endSubscription],
])('disconnects only the socket whose %s', async (_description, invalidateSession) => {
  const { socket } = await connectSocket(server, traveller.token);
  const { socket: otherSocket } = await connectSocket(server, analyst.token);

  await invalidateSession();

  await waitUntil(() => socket.disconnected);
  expect(otherSocket.connected).toBe(true);
});
