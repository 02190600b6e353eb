import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import { editTestContent, getCityByName } from '../../../test/factories/destinations.js';
import { startTestServer } from '../../../test/server.js';
import { getCountry } from './queries.js';

// Destinations are not reset between tests, so each test edits its own country.
const server = await startTestServer();
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

it('returns 403 when a traveller edits content', async () => {
  const traveller = await createTestUser(server);

  const response = await traveller.api
    .patch('/content')
    .send({ countryCode: 'PT', revision: 1, riskLevel: 5 });

  expect(response.status).toBe(403);
});

it("replaces only the edited section and marks it as an analyst's", async () => {
  const original = await getCountry(server.database, 'JP');
  const sections = { wardenMessages: 'Avoid **Shibuya** tonight.' };

  await editTestContent(analyst, { countryCode: 'JP', sections });

  const country = await getCountry(server.database, 'JP');
  expect(country.sections).toEqual({ ...original.sections, ...sections });
  expect(country.sectionProvenance.wardenMessages).toMatchObject({
    origin: 'analyst',
    isReviewed: true,
  });
});

it('advances revision and updatedAt', async () => {
  const original = await getCountry(server.database, 'IE');

  const { revision, updatedAt } = await editTestContent(analyst, {
    countryCode: 'IE',
    riskLevel: 3,
  });

  expect(revision).toBe(original.revision + 1);
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
});

it('keeps the revision when a patch changes nothing', async () => {
  const { revision, updatedAt } = await getCountry(server.database, 'BE');

  expect(await editTestContent(analyst, { countryCode: 'BE' })).toMatchObject({
    revision,
    updatedAt,
  });
});

it('records the author of an edit', async () => {
  await editTestContent(analyst, { countryCode: 'IS', riskLevel: 2 });

  const edits = await server.database
    .selectFrom('contentEdits')
    .selectAll()
    .where('countryCode', '=', 'IS')
    .execute();

  expect(edits).toMatchObject([{ authorId: analyst.id, changes: { riskLevel: 2 } }]);
});

it('keeps an edit after its author is deleted', async () => {
  await editTestContent(analyst, { countryCode: 'LU', riskLevel: 4 });

  await server.database.deleteFrom('users').execute();

  expect((await getCountry(server.database, 'LU')).riskLevel).toBe(4);
});

it('accepts one of two concurrent edits of the same revision', async () => {
  const responses = await Promise.all(
    [3, 4].map((riskLevel) =>
      analyst.api.patch('/content').send({ countryCode: 'CZ', revision: 1, riskLevel }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('marks a confirmed section as reviewed and keeps its text', async () => {
  const original = await getCityByName(server, 'Geneva');

  await editTestContent(analyst, { cityId: original.id, confirmedSections: ['crime'] });

  const city = await getCityByName(server, 'Geneva');
  expect(city.sections.crime).toBe(original.sections.crime);
  expect(city.sectionProvenance.crime).toMatchObject({
    source: 'Reviewed by a Farwatch analyst',
    isReviewed: true,
  });
});

it("reports that a country's level is an analyst's", async () => {
  const original = await getCountry(server.database, 'UY');

  await editTestContent(analyst, { countryCode: 'UY', riskLevel: 4 });

  expect(original.hasAnalystLevel).toBe(false);
  expect((await getCountry(server.database, 'UY')).hasAnalystLevel).toBe(true);
});

it("moves a city with its country's level", async () => {
  await editTestContent(analyst, { countryCode: 'AT', riskLevel: 4 });

  expect(await getCityByName(server, 'Vienna')).toMatchObject({
    riskLevel: 4,
    hasAnalystLevel: false,
  });
});

it("moves a territory that has no advisory with its state's level", async () => {
  await editTestContent(analyst, { countryCode: 'NO', riskLevel: 3 });

  expect((await getCountry(server.database, 'SJ')).riskLevel).toBe(3);
});

it("keeps a city at its region's level when its country is lowered", async () => {
  await editTestContent(analyst, { countryCode: 'PK', riskLevel: 2 });

  expect((await getCityByName(server, 'Peshawar')).riskLevel).toBe(5);
});

it("keeps a city's own level when its country's changes", async () => {
  const { id } = await getCityByName(server, 'Warsaw');
  await editTestContent(analyst, { cityId: id, riskLevel: 2 });

  await editTestContent(analyst, { countryCode: 'PL', riskLevel: 4 });

  expect(await getCityByName(server, 'Warsaw')).toMatchObject({
    riskLevel: 2,
    hasAnalystLevel: true,
  });
});

it('lets a city follow its country again when riskLevel is null', async () => {
  const { id, riskLevel } = await getCityByName(server, 'Budapest');
  await editTestContent(analyst, { cityId: id, riskLevel: 5 });

  await editTestContent(analyst, { cityId: id, riskLevel: null });

  expect(await getCityByName(server, 'Budapest')).toMatchObject({
    riskLevel,
    hasAnalystLevel: false,
  });
});

it.each([
  ['no destination', { countryCode: undefined }],
  ['a country and a city', { cityId: randomUUID() }],
  ["a city's section for a country", { sections: { weather: 'Sunny.' } }],
  ["a confirmation of a city's section for a country", { confirmedSections: ['crime'] }],
  ['a blank section', { sections: { security: ' ' } }],
  ['a NUL character', { sections: { security: 'a\u0000' } }],
  ['an unpaired surrogate', { sections: { security: 'a\ud800' } }],
])('returns 400 for a patch with %s', async (_description, patch) => {
  const response = await analyst.api
    .patch('/content')
    .send({ countryCode: 'PT', revision: 1, ...patch });

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});

it('returns 404 for an unknown destination', async () => {
  const response = await analyst.api.patch('/content').send({ countryCode: 'ZZ', revision: 1 });

  expect(response.status).toBe(404);
});

it('restores an edited section to its composed text', async () => {
  const original = await getCountry(server.database, 'LI');
  await editTestContent(analyst, { countryCode: 'LI', sections: { security: 'Curfew.' } });

  await editTestContent(analyst, { countryCode: 'LI', restoredSections: ['security'] });

  expect((await getCountry(server.database, 'LI')).sections).toEqual(original.sections);
});
