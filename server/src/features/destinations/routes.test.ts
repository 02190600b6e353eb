import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import { getCityByName } from '../../../test/factories/destinations.js';
import {
  closeTestIncident,
  createTestDraft,
  publishTestIncident,
} from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
let traveller: TestUser;

beforeEach(async () => {
  traveller = await createTestUser(server);
});

it('lists the countries by name, ignoring accents', async () => {
  const { body } = await traveller.api.get('/countries');

  expect(body.items.slice(0, 3)).toMatchObject([{ code: 'AF' }, { code: 'AX' }, { code: 'AL' }]);
});

it('lists every city without its sections', async () => {
  const { body } = await traveller.api.get('/cities');

  expect(body.items).toHaveLength(1081);
  expect(body.items[0]).not.toHaveProperty('sections');
});

it("lists a country's capital first, then its cities by population", async () => {
  const { body } = await traveller.api.get('/countries/NG');

  expect(body.cities.slice(0, 3)).toMatchObject([
    { name: 'Abuja' },
    { name: 'Lagos' },
    { name: 'Kano' },
  ]);
});

it('returns a country that has no city', async () => {
  const { body } = await traveller.api.get('/countries/BV');

  expect(body).toMatchObject({ name: 'Bouvet Island', cities: [] });
});

it("shows only the country's own active incidents", async () => {
  const analyst = await createTestUser(server, { role: 'analyst' });
  const activeIncident = await publishTestIncident(analyst);
  await createTestDraft(analyst);
  await closeTestIncident(analyst, await publishTestIncident(analyst));
  await publishTestIncident(analyst, { countryCode: 'TZ' });

  const { body } = await traveller.api.get('/countries/KE');

  expect(body).toMatchObject({
    activeIncidentCount: 1,
    activeIncidents: [{ id: activeIncident.id }],
  });
});

it("returns a city's quick facts", async () => {
  const { id } = await getCityByName(server, 'Geneva');

  const { body } = await traveller.api.get(`/cities/${id}`);

  expect(body).toMatchObject({
    countryName: 'Switzerland',
    isCapital: false,
    timeZone: 'Europe/Zurich',
    currencyCode: 'CHF',
    mainAirportCode: 'GVA',
    emergencyNumbers: expect.arrayContaining([{ service: 'Police', number: '117' }]),
  });
});

it.each(['/countries', '/countries/CN', '/cities'])(
  'answers 304 while %s is unchanged',
  async (path) => {
    const { headers } = await traveller.api.get(path);

    const response = await traveller.api.get(path).set('If-None-Match', headers.etag!);

    expect(response.status).toBe(304);
  },
);

it('returns 404 for an unknown country', async () => {
  expect((await traveller.api.get('/countries/ZZ')).status).toBe(404);
});

it('returns 404 for an unknown city', async () => {
  expect((await traveller.api.get(`/cities/${randomUUID()}`)).status).toBe(404);
});
