import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestRecipient,
  fetchDeliveryReport,
  markLatestAlertRead,
  registerTestDevice,
} from '../../../test/factories/alerts.js';
import {
  createTestDraft,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server, 'ios');
});

function rejectAndroidPushes(): void {
  server.pushGateway.setInterceptor(({ platform }) =>
    platform === 'android' ? { status: 'rejected', reason: 'INVALID_ARGUMENT' } : undefined,
  );
}

it('counts the travellers who were alerted, were pushed, failed and have read', async () => {
  await createTestRecipient(server, 'ios');
  await createTestRecipient(server, 'android');
  rejectAndroidPushes();
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();
  await markLatestAlertRead(traveller);

  const report = await fetchDeliveryReport(analyst, incident);

  expect(report).toMatchObject({ alertedCount: 3, pushedCount: 2, failedCount: 1, readCount: 1 });
});

it('counts a traveller with several devices once, as pushed if any device was', async () => {
  await registerTestDevice(traveller, 'ios');
  await registerTestDevice(traveller, 'android');
  rejectAndroidPushes();
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();

  const report = await fetchDeliveryReport(analyst, incident);

  expect(report).toMatchObject({ pushedCount: 1, failedCount: 0 });
});

it('measures from publishing to the last push', async () => {
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();

  const report = await fetchDeliveryReport(analyst, incident);

  const publishedTime = Date.parse(incident.revisions[0]!.publishedAt);
  expect(report.lastPushDelayMs).toBe(
    server.pushGateway.sends[0]!.sentAt.getTime() - publishedTime,
  );
});

it('counts only the latest revision', async () => {
  const incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();
  await markLatestAlertRead(traveller);
  await traveller.api.patch('/me').send({ pushEnabled: false });
  await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
  await server.waitUntilIdle();

  const report = await fetchDeliveryReport(analyst, incident);

  expect(report).toMatchObject({ alertedCount: 1, pushedCount: 0, readCount: 0 });
});

it('reports zeros for a draft', async () => {
  const report = await fetchDeliveryReport(analyst, await createTestDraft(analyst));

  expect(report).toEqual({
    alertedCount: 0,
    pushedCount: 0,
    failedCount: 0,
    readCount: 0,
    lastPushDelayMs: null,
  });
});

it('returns 404 for an unknown incident', async () => {
  const response = await analyst.api.get(`/incidents/${randomUUID()}/delivery`);

  expect(response.status).toBe(404);
});
