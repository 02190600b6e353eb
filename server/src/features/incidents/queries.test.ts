import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  backdateTestIncident,
  closeTestIncident,
  createTestDraft,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import {
  createTestProfile,
  NAIROBI,
  uploadTestLocation,
} from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { IncidentSummary } from '../../http/generated/types.gen.js';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestUser(server);
});

async function fetchTitles(path: string): Promise<string[]> {
  const response = await traveller.api.get(path).expect(200);
  return response.body.items.map(({ title }: IncidentSummary) => title);
}

async function createAlertedIncident() {
  const profile = await createTestProfile(traveller, { name: 'Office' });
  const incident = await publishTestIncident(analyst, NAIROBI);
  const alert = await server.database
    .insertInto('alerts')
    .values({ userId: traveller.id, incidentId: incident.id, profileId: profile.id, revision: 1 })
    .returning(['id', 'revision', 'readAt'])
    .executeTakeFirstOrThrow();
  return { profile, incident, alert };
}

describe('GET /incidents', () => {
  const formatHoursAgo = (hours: number) => subHours(new Date(), hours).toISOString();

  it.each([
    ['7 days by default', '', ['23 h', '25 h', '167 h']],
    ['24 hours', '?window=24h', ['23 h']],
    ['30 days', '?window=30d', ['23 h', '25 h', '167 h', '169 h']],
    [
      'the time after since',
      `?since=${formatHoursAgo(800)}`,
      ['23 h', '25 h', '167 h', '169 h', '721 h'],
    ],
    ['a window shorter than since', `?window=24h&since=${formatHoursAgo(800)}`, ['23 h']],
    [
      'a since shorter than the window',
      `?window=30d&since=${formatHoursAgo(48)}`,
      ['23 h', '25 h'],
    ],
  ])('covers %s', async (_description, query, expectedTitles) => {
    for (const ageHours of [167, 23, 721, 25, 169]) {
      const incident = await publishTestIncident(analyst, { title: `${ageHours} h` });
      await backdateTestIncident(server, incident, ageHours);
    }

    expect(await fetchTitles(`/incidents${query}`)).toEqual(expectedTitles);
  });

  it('lists an old incident first once it is updated', async () => {
    const oldIncident = await publishTestIncident(analyst, { title: 'Old' });
    await backdateTestIncident(server, oldIncident, 1000);
    await publishTestIncident(analyst, { title: 'New' });

    await updateTestIncident(analyst, oldIncident, { threatLevel: 5 });

    expect(await fetchTitles('/incidents')).toEqual(['Old', 'New']);
  });

  it('includes closed incidents and omits drafts', async () => {
    await closeTestIncident(analyst, await publishTestIncident(analyst, { title: 'Closed' }));
    await createTestDraft(analyst);

    expect(await fetchTitles('/incidents')).toEqual(['Closed']);
  });

  it('returns summaries only', async () => {
    await publishTestIncident(analyst);

    const response = await traveller.api.get('/incidents');

    expect(response.body.items[0]).not.toHaveProperty('facts');
  });
});

describe('GET /incidents/nearby', () => {
  it('is empty without a stored location', async () => {
    await publishTestIncident(analyst);

    expect(await fetchTitles('/incidents/nearby')).toEqual([]);
  });

  it('covers 100 km', async () => {
    await uploadTestLocation(traveller, { lat: 0, lon: 37 });
    await publishTestIncident(analyst, { title: '99 km', lat: 0.63, lon: 37.63 });
    await publishTestIncident(analyst, { title: '101 km', lat: 0.64, lon: 37.64 });

    expect(await fetchTitles('/incidents/nearby')).toEqual(['99 km']);
  });

  it('lists the highest level first', async () => {
    await uploadTestLocation(traveller);
    for (const threatLevel of [3, 5, 1]) {
      await publishTestIncident(analyst, { title: `Level ${threatLevel}`, threatLevel });
    }

    expect(await fetchTitles('/incidents/nearby')).toEqual(['Level 5', 'Level 3', 'Level 1']);
  });

  it('omits drafts and closed incidents', async () => {
    await uploadTestLocation(traveller);
    await createTestDraft(analyst);
    await closeTestIncident(analyst, await publishTestIncident(analyst));

    expect(await fetchTitles('/incidents/nearby')).toEqual([]);
  });

  it("includes the caller's alert", async () => {
    await uploadTestLocation(traveller);
    const { alert } = await createAlertedIncident();

    const response = await traveller.api.get('/incidents/nearby');

    expect(response.body.items).toMatchObject([{ alert }]);
  });

  it.each([
    [0, 59],
    [null, 61],
  ])('gives distanceKm %s for a location %i minutes old', async (distanceKm, ageMinutes) => {
    const capturedAt = subMinutes(new Date(), ageMinutes).toISOString();
    await uploadTestLocation(traveller, { ...NAIROBI, capturedAt });
    await publishTestIncident(analyst, NAIROBI);

    const response = await traveller.api.get('/incidents/nearby');

    expect(response.body.items).toMatchObject([{ distanceKm }]);
  });
});

describe('GET /incidents/:id', () => {
  it("includes the caller's alert with the name of its profile", async () => {
    const { incident, alert } = await createAlertedIncident();

    const response = await traveller.api.get(`/incidents/${incident.id}`);

    expect(response.body.alert).toEqual({ ...alert, profileName: 'Office' });
  });

  it('keeps the alert of a deleted profile', async () => {
    const { profile, incident, alert } = await createAlertedIncident();
    await traveller.api.delete(`/profiles/${profile.id}`);

    const response = await traveller.api.get(`/incidents/${incident.id}`);

    expect(response.body.alert).toEqual({ ...alert, profileName: null });
  });

  it("omits another user's alert and distance", async () => {
    await uploadTestLocation(traveller);
    const { incident } = await createAlertedIncident();

    const response = await analyst.api.get(`/incidents/${incident.id}`);

    expect(response.body).toMatchObject({ alert: null, distanceKm: null });
  });

  it('measures the distance across the antimeridian', async () => {
    await uploadTestLocation(traveller, { lat: -16.8, lon: 179.9 });
    const { id } = await publishTestIncident(analyst, {
      lat: -16.8,
      lon: -179.9,
      countryCode: 'FJ',
    });

    const response = await traveller.api.get(`/incidents/${id}`);

    expect(response.body.distanceKm).toBeCloseTo(21.3, 1);
  });

  it('returns 404 for an unknown incident', async () => {
    const response = await traveller.api.get(`/incidents/${crypto.randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
