import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestRecipient,
  fetchAlertPage,
  insertKenyaRecipients,
  markLatestAlertRead,
} from '../../../test/factories/alerts.js';
import {
  buildNewIncident,
  closeTestIncident,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { createTestProfile, MOMBASA } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { Incident } from '../../http/generated/types.gen.js';
import { countRecipients } from './recipients.js';

const server = await startTestServer();
const { sends } = server.pushGateway;
let analyst: TestUser;
let traveller: Awaited<ReturnType<typeof createTestRecipient>>;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestRecipient(server);
});

describe('publishing', () => {
  it('gives a matching traveller an unread alert', async () => {
    const incident = await publishTestIncident(analyst);
    await server.waitUntilIdle();

    expect(await fetchAlertPage(traveller)).toMatchObject({
      items: [{ incidentId: incident.id, revision: 1, readAt: null }],
      unreadCount: 1,
    });
  });

  it('creates no alert below the minimum threat level', async () => {
    await publishTestIncident(analyst, { threatLevel: 2 });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).items).toEqual([]);
  });

  it('creates no alert for a deleted profile', async () => {
    await traveller.api.delete(`/profiles/${traveller.profile.id}`).expect(204);

    await publishTestIncident(analyst);
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).items).toEqual([]);
  });

  it('alerts once when a country profile and a point profile both match', async () => {
    const countryProfile = { name: 'Kenya', areaType: 'country', countryCode: 'KE', minThreat: 1 };
    await traveller.api.post('/profiles').send(countryProfile).expect(201);

    await publishTestIncident(analyst);
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).unreadCount).toBe(1);
    expect(sends).toHaveLength(1);
  });

  it('alerts once when the same request arrives twice', async () => {
    const sendRequest = () =>
      analyst.api.post('/incidents').set('Idempotency-Key', 'key').send(buildNewIncident());

    await Promise.all([sendRequest(), sendRequest()]);
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).items).toHaveLength(1);
    expect(sends).toHaveLength(1);
  });

  it('alerts across the antimeridian', async () => {
    await createTestProfile(traveller, { lat: -16.8, lon: 179.9 });

    await publishTestIncident(analyst, { lat: -16.8, lon: -179.9, countryCode: 'FJ' });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).items).toHaveLength(1);
  });

  it('pushes once to each recipient of a fan-out with several batches', async () => {
    await insertKenyaRecipients(server, 1200);

    await publishTestIncident(analyst, { threatLevel: 1 });
    await server.waitUntilIdle();

    expect(sends).toHaveLength(1200);
    expect(new Set(sends.map((send) => send.token)).size).toBe(1200);
  });
});

describe('a later revision', () => {
  let incident: Incident;

  beforeEach(async () => {
    incident = await publishTestIncident(analyst);
    await server.waitUntilIdle();
    await markLatestAlertRead(traveller);
    server.pushGateway.reset();
  });

  it('marks the same alert unread and keeps its creation time', async () => {
    const [original] = (await fetchAlertPage(traveller)).items;

    await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).items).toMatchObject([
      { id: original?.id, createdAt: original?.createdAt, revision: 2, readAt: null },
    ]);
  });

  it('notifies nobody when the request changes nothing', async () => {
    await updateTestIncident(analyst, incident, { advice: incident.advice });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).unreadCount).toBe(0);
    expect(sends).toEqual([]);
  });

  it('alerts a traveller who matches for the first time', async () => {
    const newMatch = await createTestUser(server);
    await createTestProfile(newMatch, { minThreat: 5 });

    await updateTestIncident(analyst, incident, { threatLevel: 5 });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(newMatch)).items).toMatchObject([{ revision: 2 }]);
  });

  it('pushes to an earlier recipient who no longer matches', async () => {
    await updateTestIncident(analyst, incident, MOMBASA);
    await server.waitUntilIdle();

    expect(sends).toMatchObject([{ title: 'Update: Protest blocks roads' }]);
  });

  it('counts an earlier recipient who no longer matches', async () => {
    expect(await countRecipients(server.database, { ...incident, ...MOMBASA })).toBe(1);
  });

  it('refreshes without a push when the recipient has no enabled profile left', async () => {
    await traveller.api
      .patch(`/profiles/${traveller.profile.id}`)
      .send({ enabled: false })
      .expect(200);

    await updateTestIncident(analyst, incident, { advice: 'Stay indoors.' });
    await server.waitUntilIdle();

    expect((await fetchAlertPage(traveller)).unreadCount).toBe(1);
    expect(sends).toEqual([]);
  });

  it('notifies only earlier recipients of a closure', async () => {
    const laterTraveller = await createTestRecipient(server);

    await closeTestIncident(analyst, incident);
    await server.waitUntilIdle();

    expect(sends).toMatchObject([
      { token: traveller.deviceToken, title: 'Closed: Protest blocks roads' },
    ]);
    expect((await fetchAlertPage(laterTraveller)).items).toEqual([]);
  });

  it('keeps the matching profile after a closure', async () => {
    await closeTestIncident(analyst, incident);
    await server.waitUntilIdle();

    const response = await traveller.api.get(`/incidents/${incident.id}`);
    expect(response.body.alert).toMatchObject({ revision: 2, profileName: traveller.profile.name });
  });
});
