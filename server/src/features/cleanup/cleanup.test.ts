import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import { createTestRecipient, fetchDeliveryReport } from '../../../test/factories/alerts.js';
import { publishTestIncident } from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';
import { deleteExpiredRows } from './cleanup.js';

const server = await startTestServer();
const { database } = server;
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
});

async function expireTravellerSession(): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('userId', '=', traveller.id)
    .execute();
}

async function publishOldIncident() {
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();
  await database
    .updateTable('incidentRevisions')
    .set({ publishedAt: sql`now() - interval '31 days'` })
    .execute();
  return incident;
}

it('deletes only expired sessions', async () => {
  await expireTravellerSession();

  await deleteExpiredRows(database);

  const sessions = await database.selectFrom('sessions').select('userId').execute();
  expect(sessions).toEqual([{ userId: analyst.id }]);
});

it('still pushes to the device of a deleted session', async () => {
  await expireTravellerSession();
  await deleteExpiredRows(database);

  await publishTestIncident(analyst);
  await server.waitUntilIdle();

  expect(server.pushGateway.sends).toHaveLength(1);
});

it('deletes only deliveries older than 30 days', async () => {
  await publishOldIncident();
  const recentIncident = await publishTestIncident(analyst);
  await server.waitUntilIdle();

  await deleteExpiredRows(database);

  const deliveries = await database.selectFrom('pushDeliveries').select('incidentId').execute();
  expect(deliveries).toEqual([{ incidentId: recentIncident.id }]);
});

it('keeps the report of an incident whose deliveries are deleted', async () => {
  const incident = await publishOldIncident();
  const expectedReport = await fetchDeliveryReport(analyst, incident);

  await deleteExpiredRows(database);

  expect(await fetchDeliveryReport(analyst, incident)).toEqual(expectedReport);
});
