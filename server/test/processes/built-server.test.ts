import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { replaceDatabaseName } from '../../dev/postgres.js';
import { createTestRecipient, fetchDeliveryReport } from '../factories/alerts.js';
import { publishTestIncident } from '../factories/incidents.js';
import { buildApnsError } from '../push-mocks/apns-mock.js';
import { buildFcmError } from '../push-mocks/fcm-mock.js';
import type { MockResponse } from '../push-mocks/provider-mock.js';
import { connectSocket } from '../socket-client.js';
import { waitUntil, waitUntilQueueEmpty } from '../wait.js';
import { createDeployment } from './deployment.js';
import { buildServer } from './server-process.js';

const RECIPIENT_COUNT = 3000;
const RECOVERY_TIMEOUT_MS = 30_000;
const DELIVERY_TIMEOUT_MS = 60_000;
const PROVIDER_OUTAGE_MS = 20_000;
const DATABASE_OUTAGE_MS = 3000;
const MAX_ADAPTER_RECONNECT_MS = 4000;

const outputDirectory = await buildServer();
afterAll(() => rm(outputDirectory, { recursive: true }));

describe('start-up', () => {
  it.concurrent('refuses a database with pending migrations', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 0);
    await sql`delete from kysely_migration`.execute(deployment.database);

    const { exitCode, output } = await deployment.spawnProcess().exit;

    expect(exitCode).toBe(1);
    expect(output).toMatch(/^.*Run: npm run migrate\n$/);
  });

  it.concurrent('refuses a database that it cannot open', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 0);
    const DATABASE_URL = replaceDatabaseName(deployment.databaseUrl, 'farwatch_test_missing');

    const { exitCode, output } = await deployment.spawnProcess({ DATABASE_URL }).exit;

    expect(exitCode).toBe(1);
    expect(output).toMatch(/^Cannot connect to the database at DATABASE_URL.*\n$/);
  });

  it.concurrent('logs which platform is off', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 0);

    const server = deployment.spawnProcess({ FCM_SERVICE_ACCOUNT_FILE: '' });
    await server.waitUntilStarted();

    expect((await server.sendSignal('SIGTERM')).output).toContain('Android push is off');
  });
});

describe('shutdown and database faults', { timeout: 150_000 }, () => {
  it.concurrent(
    'exits cleanly on SIGTERM mid-fan-out, and its successor repeats no push',
    async (test) => {
      const deployment = await createDeployment(test, outputDirectory, RECIPIENT_COUNT);
      const server = await deployment.startApi('all');
      await publishTestIncident(server.analyst);
      await waitUntil(() => deployment.listPushedTokens().length > 0);

      const { exitCode } = await server.sendSignal('SIGTERM');
      await deployment.spawnProcess().waitUntilStarted();
      await waitUntilQueueEmpty(deployment.database);

      expect(exitCode).toBe(0);
      expect(deployment.listPushedTokens()).toHaveLength(RECIPIENT_COUNT);
    },
  );

  it.concurrent(
    'pushes exactly once to each recipient through a database restart',
    async (test) => {
      const deployment = await createDeployment(test, outputDirectory, RECIPIENT_COUNT);
      const server = await deployment.startApi('all');
      await publishTestIncident(server.analyst);
      await waitUntil(() => deployment.listPushedTokens().length > 0);

      await deployment.stopDatabase();
      await sleep(DATABASE_OUTAGE_MS);
      await deployment.startDatabase();
      await waitUntilQueueEmpty(deployment.database, RECOVERY_TIMEOUT_MS);

      expect(deployment.listPushedTokens()).toHaveLength(RECIPIENT_COUNT);
      expect(new Set(deployment.listPushedTokens()).size).toBe(RECIPIENT_COUNT);
    },
  );

  it.concurrent('emits live alerts after two database restarts', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 0);
    const worker = deployment.spawnProcess({ PROCESS_ROLE: 'worker' });
    const api = await deployment.startApi('api');
    await worker.waitUntilStarted();
    const { events } = await connectSocket(api, (await createTestRecipient(api)).token);

    for (let restartCount = 0; restartCount < 2; restartCount++) {
      await deployment.stopDatabase();
      await deployment.startDatabase();
      await sleep(MAX_ADAPTER_RECONNECT_MS);
    }
    const incident = await publishTestIncident(api.analyst);

    await waitUntil(() => events.length > 0);
    expect(events).toMatchObject([{ incidentId: incident.id }]);
  });
});

describe('worker and provider faults', { timeout: 150_000 }, () => {
  it.concurrent(
    "finishes a killed worker's fan-out in another, with one alert each",
    async (test) => {
      const deployment = await createDeployment(test, outputDirectory, RECIPIENT_COUNT);
      const worker = deployment.spawnProcess({ PROCESS_ROLE: 'worker' });
      const api = await deployment.startApi('api');
      deployment.apns.setFaultSelector(() => 'hang');
      await publishTestIncident(api.analyst);
      await waitUntil(() => deployment.listPushedTokens().length > 0);

      await worker.sendSignal('SIGKILL');
      deployment.apns.setFaultSelector();
      await deployment.spawnProcess({ PROCESS_ROLE: 'worker' }).waitUntilStarted();
      await waitUntilQueueEmpty(deployment.database, RECOVERY_TIMEOUT_MS);

      expect(await deployment.countAlerts()).toBe(RECIPIENT_COUNT);
      expect(new Set(deployment.listPushedTokens()).size).toBe(RECIPIENT_COUNT);
    },
  );

  it.concurrent('delivers to both providers through a kill and a 20 s outage', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 1000);
    const server = await deployment.startApi('all');
    let requestCount = 0;
    const outageEndTime = Date.now() + PROVIDER_OUTAGE_MS;
    const refuseDuringOutage = (response: MockResponse) => () => {
      requestCount++;
      return Date.now() < outageEndTime ? response : undefined;
    };
    deployment.apns.setFaultSelector(refuseDuringOutage(buildApnsError(503, 'ServiceUnavailable')));
    deployment.fcm.setFaultSelector(refuseDuringOutage(buildFcmError(503, 'UNAVAILABLE')));

    await publishTestIncident(server.analyst);
    await waitUntil(() => requestCount > 0);
    await server.sendSignal('SIGKILL');
    deployment.spawnProcess();
    await waitUntilQueueEmpty(deployment.database, DELIVERY_TIMEOUT_MS);

    expect(deployment.apns.acceptedPushes).toHaveLength(500);
    expect(deployment.fcm.acceptedPushes).toHaveLength(500);
  });

  it.concurrent('reconnects to a provider that stops answering', async (test) => {
    const deployment = await createDeployment(test, outputDirectory, 20);
    const server = await deployment.startApi('all');
    await publishTestIncident(server.analyst);
    await waitUntilQueueEmpty(deployment.database);
    deployment.apns.hangOpenConnections();
    deployment.fcm.hangOpenConnections();

    const incident = await publishTestIncident(server.analyst);
    await waitUntilQueueEmpty(deployment.database, DELIVERY_TIMEOUT_MS);

    expect(await fetchDeliveryReport(server.analyst, incident)).toMatchObject({ pushedCount: 20 });
  });
});
