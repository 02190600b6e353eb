import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  backdateTestIncident,
  closeTestIncident,
  createTestDraft,
  publishTestIncident,
} from '../../../test/factories/incidents.js';
import { MOMBASA, NAIROBI, uploadTestLocation } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { ProfileCriteria } from '../../http/generated/types.gen.js';

const server = await startTestServer();
const ALL_OF_KENYA: ProfileCriteria = { areaType: 'country', countryCode: 'KE', minThreat: 1 };
let analyst: TestUser;
let traveller: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  traveller = await createTestUser(server);
});

async function fetchMatchCount(criteria: ProfileCriteria) {
  const response = await traveller.api.post('/profiles/preview').send(criteria).expect(200);
  return response.body.matchCount;
}

it('counts the incidents inside a circle', async () => {
  await publishTestIncident(analyst, NAIROBI);
  await publishTestIncident(analyst, MOMBASA);

  const matchCount = await fetchMatchCount({
    areaType: 'point_radius',
    ...NAIROBI,
    radiusKm: 50,
    minThreat: 1,
  });

  expect(matchCount).toBe(1);
});

it('counts the incidents of a country', async () => {
  await publishTestIncident(analyst, { countryCode: 'KE' });
  await publishTestIncident(analyst, { countryCode: 'TZ' });

  expect(await fetchMatchCount(ALL_OF_KENYA)).toBe(1);
});

it('counts the incidents around the stored location', async () => {
  await uploadTestLocation(traveller, MOMBASA);
  await publishTestIncident(analyst, NAIROBI);
  await publishTestIncident(analyst, MOMBASA);

  expect(await fetchMatchCount({ areaType: 'current_location', minThreat: 1 })).toBe(1);
});

it('returns null for a current-location profile with no stored location', async () => {
  expect(await fetchMatchCount({ areaType: 'current_location', minThreat: 1 })).toBeNull();
});

it('counts only the incidents at or above minThreat', async () => {
  await publishTestIncident(analyst, { threatLevel: 2 });
  await publishTestIncident(analyst, { threatLevel: 3 });

  expect(await fetchMatchCount({ ...ALL_OF_KENYA, minThreat: 3 })).toBe(1);
});

it('counts only the last 30 days', async () => {
  await backdateTestIncident(server, await publishTestIncident(analyst), 29 * 24);
  await backdateTestIncident(server, await publishTestIncident(analyst), 31 * 24);

  expect(await fetchMatchCount(ALL_OF_KENYA)).toBe(1);
});

it('counts a closed incident', async () => {
  await closeTestIncident(analyst, await publishTestIncident(analyst));

  expect(await fetchMatchCount(ALL_OF_KENYA)).toBe(1);
});

it('does not count a draft', async () => {
  await createTestDraft(analyst);

  expect(await fetchMatchCount(ALL_OF_KENYA)).toBe(0);
});
