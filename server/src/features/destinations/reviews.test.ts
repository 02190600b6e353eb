import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import { buildCanadaIndex, importTestAdvisories } from '../../../test/factories/advisories.js';
import { editTestContent, getCityByName } from '../../../test/factories/destinations.js';
import { startTestServer } from '../../../test/server.js';
import type { ContentReview, SectionKey } from '../../http/generated/types.gen.js';
import { getCountry } from './queries.js';

// Destinations are not reset between tests, so each test edits its own country.
const server = await startTestServer();
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

async function listReviews(): Promise<ContentReview[]> {
  return (await analyst.api.get('/content/reviews').expect(200)).body.items;
}

function importLevelFourAdvisory(code: string) {
  return importTestAdvisories(server, 'canada', buildCanadaIndex({ code, state: 2 }));
}

it('lists unreviewed destinations by descending level', async () => {
  const reviews = await listReviews();

  const levels = reviews
    .filter((review) => !review.raisedAdvisoryLevel)
    .map((review) => review.riskLevel);
  expect(levels[0]).toBe(5);
  expect(levels).toEqual(levels.toSorted().reverse());
});

it('drops a destination once all its sections are reviewed', async () => {
  const { sections } = await getCountry(server.database, 'AF');

  await editTestContent(analyst, {
    countryCode: 'AF',
    confirmedSections: Object.keys(sections) as SectionKey[],
  });

  expect((await listReviews()).map(({ name }) => name)).not.toContain('Afghanistan');
});

it("shows a newer, higher advisory beside the analyst's level", async () => {
  await editTestContent(analyst, { countryCode: 'JP', riskLevel: 2 });

  await importLevelFourAdvisory('JP');

  expect(await getCountry(server.database, 'JP')).toMatchObject({
    riskLevel: 2,
    raisedAdvisoryLevel: 4,
  });
  expect(await getCityByName(server, 'Tokyo')).toMatchObject({
    riskLevel: 2,
    raisedAdvisoryLevel: 4,
  });
});

it('heads the list with the highest raised advisory, without the cities that follow it', async () => {
  await editTestContent(analyst, { countryCode: 'PT', riskLevel: 1 });

  await importTestAdvisories(server, 'canada', buildCanadaIndex({ code: 'PT', state: 3 }));

  const [firstReview, ...otherReviews] = await listReviews();
  expect(firstReview).toMatchObject({ name: 'Portugal', cityId: null, raisedAdvisoryLevel: 5 });
  expect(otherReviews.map(({ countryCode }) => countryCode)).not.toContain('PT');
});

it('lists a city whose own level hides a newer advisory', async () => {
  const { id } = await getCityByName(server, 'Vienna');
  await editTestContent(analyst, { cityId: id, riskLevel: 1 });

  await importLevelFourAdvisory('AT');

  expect(await listReviews()).toContainEqual(
    expect.objectContaining({ cityId: id, raisedAdvisoryLevel: 4 }),
  );
});

it('does not flag a level that an analyst sets below the advisories they can see', async () => {
  await editTestContent(analyst, { countryCode: 'NG', riskLevel: 3 });

  expect((await getCountry(server.database, 'NG')).raisedAdvisoryLevel).toBeNull();
});

it('clears the flag when an analyst saves the level again', async () => {
  await editTestContent(analyst, { countryCode: 'IS', riskLevel: 1 });
  await importLevelFourAdvisory('IS');

  await editTestContent(analyst, { countryCode: 'IS', riskLevel: 1 });

  expect((await getCountry(server.database, 'IS')).raisedAdvisoryLevel).toBeNull();
});
