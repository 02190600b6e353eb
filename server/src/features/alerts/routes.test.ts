import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestRecipient,
  fetchAlertPage,
  markLatestAlertRead,
} from '../../../test/factories/alerts.js';
import { publishTestIncident, updateTestIncident } from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';
import type { AlertPage, Incident } from '../../http/generated/types.gen.js';

const server = await startTestServer();
let analyst: TestUser;
let traveller: Awaited<ReturnType<typeof createTestRecipient>>;
let incident: Incident;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
  incident = await publishTestIncident(analyst);
  await server.waitUntilIdle();
});

function getIncidentIds(page: AlertPage): string[] {
  return page.items.map((alert) => alert.incidentId);
}

describe('GET /alerts', () => {
  it("includes the incident's content", async () => {
    const { title, facts, advice, locationLabel } = incident;

    const page = await fetchAlertPage(traveller);

    expect(page.items).toMatchObject([{ incident: { title, facts, advice, locationLabel } }]);
  });

  it("omits other users' alerts", async () => {
    expect(await fetchAlertPage(analyst)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });

  it('pages from newest to oldest', async () => {
    const expectedIds = [incident.id];
    while (expectedIds.length < 32) expectedIds.unshift((await publishTestIncident(analyst)).id);
    await server.waitUntilIdle();

    const firstPage = await fetchAlertPage(traveller);
    const lastPage = await fetchAlertPage(traveller, { cursor: firstPage.nextCursor });

    expect([...getIncidentIds(firstPage), ...getIncidentIds(lastPage)]).toEqual(expectedIds);
    expect(lastPage).toMatchObject({ nextCursor: null, unreadCount: 32 });
  });

  it('sorts an updated alert first', async () => {
    const newerIncident = await publishTestIncident(analyst);

    await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
    await server.waitUntilIdle();

    expect(getIncidentIds(await fetchAlertPage(traveller))).toEqual([
      incident.id,
      newerIncident.id,
    ]);
  });

  it.each([
    { unread: true, expectedCount: 0 },
    { unread: false, expectedCount: 1 },
  ])('lists $expectedCount read alerts with unread=$unread', async ({ unread, expectedCount }) => {
    await markLatestAlertRead(traveller);

    const page = await fetchAlertPage(traveller, { unread });

    expect(page.items).toHaveLength(expectedCount);
  });

  it('keeps an alert after its profile is deleted', async () => {
    await traveller.api.delete(`/profiles/${traveller.profile.id}`).expect(204);

    expect(getIncidentIds(await fetchAlertPage(traveller))).toEqual([incident.id]);
  });
});

describe('POST /alerts/:id/read', () => {
  it('marks the alert read and keeps its dates', async () => {
    const [alert] = (await fetchAlertPage(traveller)).items;

    await traveller.api.post(`/alerts/${alert?.id}/read`).expect(204);

    expect(await fetchAlertPage(traveller)).toMatchObject({
      items: [{ ...alert, readAt: expect.any(String) }],
      unreadCount: 0,
    });
  });

  it('keeps the time of the first read', async () => {
    await markLatestAlertRead(traveller);
    const expectedPage = await fetchAlertPage(traveller);

    await markLatestAlertRead(traveller);

    expect(await fetchAlertPage(traveller)).toEqual(expectedPage);
  });

  it.each([
    { revision: 1, expectedCount: 1 },
    { revision: 2, expectedCount: 0 },
  ])(
    'leaves $expectedCount unread after an update and a read of revision $revision',
    async ({ revision, expectedCount }) => {
      await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
      await server.waitUntilIdle();

      await markLatestAlertRead(traveller, revision);

      expect((await fetchAlertPage(traveller)).unreadCount).toBe(expectedCount);
    },
  );

  it("returns 404 for another user's alert", async () => {
    const [alert] = (await fetchAlertPage(traveller)).items;

    const response = await analyst.api.post(`/alerts/${alert?.id}/read`);

    expect(response.status).toBe(404);
  });
});
