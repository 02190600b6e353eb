import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestRecipient,
  fetchAlertPage,
  markLatestAlertRead,
} from '../../../test/factories/alerts.js';
import {
  closeTestIncident,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { MOMBASA } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { countJobs, waitUntil } from '../../../test/wait.js';
import { enqueueFanOut, matchRecipients } from './fan-out.js';

// With no workers of its own, the server leaves jobs queued until a test starts a worker.
const server = await startTestServer({ PROCESS_ROLE: 'api' });
const { database } = server;
const { sends } = server.pushGateway;
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
});

async function isQueryBlocked(): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event = 'transactionid'`.execute(database);
  return rows.length > 0;
}

it('sends only the closure when it is published before the first match runs', async () => {
  await closeTestIncident(analyst, await publishTestIncident(analyst));

  await server.startWorker();
  await server.waitUntilIdle();

  expect((await fetchAlertPage(traveller)).items).toMatchObject([{ revision: 2 }]);
  expect(sends).toMatchObject([{ title: 'Closed: Protest blocks roads' }]);
});

it('alerts a match of revision 1 although revision 2 has already moved the incident', async () => {
  await updateTestIncident(analyst, await publishTestIncident(analyst), MOMBASA);

  await server.startWorker();
  await server.waitUntilIdle();

  expect((await fetchAlertPage(traveller)).items).toMatchObject([{ revision: 2 }]);
});

it('delivers a closure whose fan-out ends while the first alert is uncommitted', async () => {
  const incident = await publishTestIncident(analyst);

  await database.transaction().execute(async (transaction) => {
    // This lock blocks the foreign key check of the traveller's alert.
    await transaction.selectFrom('users').where('id', '=', traveller.id).forUpdate().execute();
    await server.startWorker();
    await waitUntil(isQueryBlocked);
    await closeTestIncident(analyst, incident);
    await waitUntil(async () => (await countJobs(database)) === 1);
  });
  await server.waitUntilIdle();

  expect((await fetchAlertPage(traveller)).items).toMatchObject([{ revision: 2 }]);
  expect(sends).toMatchObject([{ title: 'Closed: Protest blocks roads' }]);
});

it('changes nothing when a fan-out runs twice', async () => {
  await server.startWorker();
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();
  await markLatestAlertRead(traveller);

  await enqueueFanOut(database, incident);
  await server.waitUntilIdle();

  expect((await fetchAlertPage(traveller)).unreadCount).toBe(0);
  expect(sends).toHaveLength(1);
});

it('alerts the rest of a batch when one user is deleted after the match', async () => {
  const deletedUser = await createTestRecipient(server);
  const incident = await publishTestIncident(analyst);
  await sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
    database,
  );
  await matchRecipients(database, { incidentId: incident.id, revision: 1 });
  await database.deleteFrom('users').where('id', '=', deletedUser.id).execute();

  await server.startWorker();
  await server.waitUntilIdle();

  expect(sends).toMatchObject([{ data: { userId: traveller.id } }]);
});
