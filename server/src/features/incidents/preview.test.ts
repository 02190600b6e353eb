import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  closeTestIncident,
  createTestDraft,
  publishTestIncident,
} from '../../../test/factories/incidents.js';
import { createTestProfile, MOMBASA, NAIROBI } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { IncidentPreviewRequest } from '../../http/generated/types.gen.js';

const server = await startTestServer();
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

async function fetchPreview(overrides: Partial<IncidentPreviewRequest> = {}) {
  const request = {
    title: 'Fire',
    advice: 'Stay away.',
    ...NAIROBI,
    threatLevel: 4,
    countryCode: 'KE',
    ...overrides,
  };
  return (await analyst.api.post('/incidents/preview').send(request)).body;
}

function publishIncidentAtDistance(distanceKm: number) {
  const kmPerDegree = 111.2;
  return publishTestIncident(analyst, {
    title: `${distanceKm} km`,
    lat: NAIROBI.lat + distanceKm / kmPerDegree,
  });
}

it('shows the push text', async () => {
  const preview = await fetchPreview();

  expect(preview.push).toEqual({ title: 'High: Fire', body: 'Nairobi, Kenya. Stay away.' });
});

it('shows a draft as a first push', async () => {
  const draft = await createTestDraft(analyst);

  const preview = await fetchPreview({ incidentId: draft.id });

  expect(preview.push.title).toBe('High: Fire');
});

it('shows a published incident as an update', async () => {
  const incident = await publishTestIncident(analyst);

  const preview = await fetchPreview({ incidentId: incident.id });

  expect(preview.push.title).toBe('Update: Fire');
});

it('counts each matching traveller once', async () => {
  const traveller = await createTestUser(server);
  await createTestProfile(traveller, NAIROBI);
  await createTestProfile(traveller, { areaType: 'country', countryCode: 'KE' });
  await createTestProfile(await createTestUser(server), MOMBASA);

  const preview = await fetchPreview();

  expect(preview.recipientCount).toBe(1);
});

it("reports the point's own country when another is chosen", async () => {
  const preview = await fetchPreview({ ...NAIROBI, countryCode: 'UG' });

  expect(preview.point).toMatchObject({ countryCode: 'KE', nearestCity: { name: 'Nairobi' } });
});

it('lists the three nearest active incidents', async () => {
  await Promise.all([20, 5, 15, 10].map(publishIncidentAtDistance));

  const preview = await fetchPreview();

  expect(preview.nearbyIncidents).toMatchObject([
    { title: '5 km' },
    { title: '10 km' },
    { title: '15 km' },
  ]);
});

it('lists no incident beyond 25 km', async () => {
  await Promise.all([24, 26].map(publishIncidentAtDistance));

  const preview = await fetchPreview();

  expect(preview.nearbyIncidents).toMatchObject([{ title: '24 km' }]);
});

it('does not list the incident being edited', async () => {
  const incident = await publishTestIncident(analyst);

  const preview = await fetchPreview({ incidentId: incident.id });

  expect(preview.nearbyIncidents).toEqual([]);
});

it('refuses a closed incident', async () => {
  const incident = await closeTestIncident(analyst, await publishTestIncident(analyst));

  const problem = await fetchPreview({ incidentId: incident.id });

  expect(problem.code).toBe('incident_closed');
});

it('returns 400 for an unknown countryCode', async () => {
  const problem = await fetchPreview({ countryCode: 'ZZ' });

  expect(problem.status).toBe(400);
});
