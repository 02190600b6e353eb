import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestRecipient,
  fetchAlertPage,
  fetchDeliveryReport,
  insertKenyaRecipients,
  registerTestDevice,
} from '../../../test/factories/alerts.js';
import { publishTestIncident, updateTestIncident } from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';
import { waitUntil, waitUntilQueueEmpty } from '../../../test/wait.js';
import { listDevices } from './devices.js';
import type { PushResult } from './gateway.js';

const server = await startTestServer();
const { database, pushGateway } = server;
const { sends } = pushGateway;
const OUTAGE: PushResult = { status: 'retryable', reason: 'ServiceUnavailable' };
let analyst: TestUser;
let traveller: Awaited<ReturnType<typeof createTestRecipient>>;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
});

it('names the alert, incident and recipient in the push', async () => {
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();

  const [alert] = (await fetchAlertPage(traveller)).items;
  expect(sends).toEqual([
    {
      token: traveller.deviceToken,
      platform: 'ios',
      title: 'High: Protest blocks roads',
      body: 'Nairobi, Kenya. Avoid the centre.',
      data: {
        alertId: alert?.id,
        incidentId: incident.id,
        userId: traveller.id,
        revision: 1,
        status: 'published',
        threatLevel: 4,
      },
      sentAt: expect.any(Date),
    },
  ]);
});

it('sends nothing to a token that another user has since registered', async () => {
  const nextOwner = await createTestUser(server);
  await nextOwner.api.put('/push-token').send({ token: traveller.deviceToken, platform: 'ios' });

  await publishTestIncident(analyst);
  await server.waitUntilIdle();

  expect(sends).toEqual([]);
});

it('retries only the device that failed', async () => {
  const failingToken = await registerTestDevice(traveller);
  const failures = [OUTAGE];
  pushGateway.setInterceptor(({ token }) => (token === failingToken ? failures.pop() : undefined));

  await publishTestIncident(analyst);
  await waitUntilQueueEmpty(database);

  expect(sends.map((send) => send.token)).toEqual([traveller.deviceToken, failingToken]);
});

it('deletes an unregistered device', async () => {
  pushGateway.setInterceptor(() => ({
    status: 'unregistered',
    reason: 'Unregistered',
    unregisteredAt: new Date(),
  }));

  await publishTestIncident(analyst);
  await server.waitUntilIdle();

  expect(await listDevices(database, traveller.id)).toEqual([]);
});

it('keeps a device that registered again after it became unregistered', async () => {
  pushGateway.setInterceptor(() => ({
    status: 'unregistered',
    reason: 'Unregistered',
    unregisteredAt: new Date('2020-01-01'),
  }));

  await publishTestIncident(analyst);
  await server.waitUntilIdle();

  expect(await listDevices(database, traveller.id)).toHaveLength(1);
});

describe('after a provider outage', () => {
  async function publishDuringOutage() {
    pushGateway.setInterceptor(() => OUTAGE);
    const incident = await publishTestIncident(analyst);
    await server.waitUntilIdle();
    return incident;
  }

  async function endOutage(): Promise<void> {
    await server.waitUntilIdle();
    pushGateway.reset();
    await waitUntilQueueEmpty(database);
  }

  it.each([
    ['has turned push off', sql`update users set push_enabled = false`],
    ['is deactivated', sql`update users set active = false`],
    ['has a lapsed subscription', sql`update organisations set subscription_active = false`],
  ])('skips a user who %s', async (_description, change) => {
    await publishDuringOutage();

    await change.execute(database);
    await endOutage();

    expect(sends).toEqual([]);
  });

  it('skips a superseded revision', async () => {
    const incident = await publishDuringOutage();

    await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
    await endOutage();

    expect(sends).toMatchObject([{ data: { revision: 2 } }]);
  });

  it('records a failure once the revision is 15 minutes old', async () => {
    const incident = await publishDuringOutage();

    await sql`update incident_revisions set published_at = now() - interval '15 minutes'`.execute(
      database,
    );
    await endOutage();

    expect(sends).toEqual([]);
    expect(await fetchDeliveryReport(analyst, incident)).toMatchObject({ failedCount: 1 });
  });

  it('gives each revision its own deadline', async () => {
    const incident = await publishDuringOutage();
    await sql`update incident_revisions set published_at = now() - interval '1 hour'`.execute(
      database,
    );

    await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
    await endOutage();

    expect(sends).toMatchObject([{ data: { revision: 2 } }]);
  });
});

describe('while the iOS pushes of a large level 2 fan-out hang', () => {
  const RECIPIENT_COUNT = 4000;
  const providerEvents = new EventEmitter();
  let largeIncident: { id: string };

  beforeEach(async () => {
    const recovery = once(providerEvents, 'recovery');
    onTestFinished(() => void providerEvents.emit('recovery'));
    pushGateway.setInterceptor(async ({ platform, title }) => {
      if (platform === 'ios' && title.startsWith('Moderate')) await recovery;
    });
    await insertKenyaRecipients(server, RECIPIENT_COUNT);
    largeIncident = await publishTestIncident(analyst, { threatLevel: 2 });
    await waitUntilOnlyIosJobsRemain();
  });

  function waitUntilOnlyIosJobsRemain(): Promise<void> {
    const query = sql`select from graphile_worker.jobs where task_identifier <> 'sendIosPushes'`;
    return waitUntil(async () => (await query.execute(database)).rows.length === 0);
  }

  it('delivers every in-app alert and Android push', async () => {
    expect(await fetchDeliveryReport(analyst, largeIncident)).toMatchObject({
      alertedCount: RECIPIENT_COUNT,
      pushedCount: RECIPIENT_COUNT / 2,
    });
  });

  it('pushes a later level 5 incident on iOS', async () => {
    await publishTestIncident(analyst, { threatLevel: 5, countryCode: 'TZ' });

    await waitUntil(() => sends.some((send) => send.platform === 'ios'));
    expect(sends.at(-1)).toMatchObject({ token: traveller.deviceToken, data: { threatLevel: 5 } });
  });

  it('queues a later level 4 incident ahead of the waiting batches', async () => {
    await publishTestIncident(analyst, { threatLevel: 4, countryCode: 'TZ' });
    await waitUntilOnlyIosJobsRemain();

    const { rows } = await sql<{ id: number }>`
      select id::integer from graphile_worker.jobs
      where locked_at is null order by priority, run_at`.execute(database);
    const jobIds = rows.map((row) => row.id);
    expect(jobIds.length).toBeGreaterThan(1);
    expect(jobIds[0]).toBe(Math.max(...jobIds));
  });
});
