import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import {
  createTestProfile,
  listMatchingProfileIds,
  MOMBASA,
  NAIROBI,
} from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { selectMatchingProfiles } from './queries.js';

const server = await startTestServer();

it.each([3, 4, 5])('matches level %i when minThreat is 3', async (threatLevel) => {
  const profile = await createTestProfile(await createTestUser(server), { minThreat: 3 });

  expect(await listMatchingProfileIds(server, { threatLevel })).toEqual([profile.id]);
});

it.each(['point_radius', 'country'] as const)(
  'skips a %s profile below its minThreat',
  async (areaType) => {
    await createTestProfile(await createTestUser(server), {
      areaType,
      countryCode: 'KE',
      minThreat: 3,
    });

    expect(await listMatchingProfileIds(server, { threatLevel: 2 })).toEqual([]);
  },
);

it.each(['point_radius', 'country'] as const)('skips a disabled %s profile', async (areaType) => {
  await createTestProfile(await createTestUser(server), {
    areaType,
    countryCode: 'KE',
    enabled: false,
  });

  expect(await listMatchingProfileIds(server)).toEqual([]);
});

it('matches a country profile by countryCode alone', async () => {
  const user = await createTestUser(server);
  const profile = await createTestProfile(user, { areaType: 'country', countryCode: 'TZ' });
  await createTestProfile(user, { areaType: 'country', countryCode: 'KE' });

  const profileIds = await listMatchingProfileIds(server, { ...MOMBASA, countryCode: 'TZ' });

  expect(profileIds).toEqual([profile.id]);
});

it('skips a point inside the bounding box but outside the circle', async () => {
  await createTestProfile(await createTestUser(server), { lat: 0, lon: 0, radiusKm: 50 });

  expect(await listMatchingProfileIds(server, { lat: 0.4, lon: 0.4 })).toEqual([]);
});

it('matches across the antimeridian', async () => {
  const profile = await createTestProfile(await createTestUser(server), { lat: -16.8, lon: 179.9 });

  expect(await listMatchingProfileIds(server, { lat: -16.8, lon: -179.9 })).toEqual([profile.id]);
});

it('matches across a pole', async () => {
  const profile = await createTestProfile(await createTestUser(server), { lat: 89.9, lon: 10 });

  expect(await listMatchingProfileIds(server, { lat: 89.9, lon: -170 })).toEqual([profile.id]);
});

it('matches a subnormal coordinate without an underflow error', async () => {
  const center = { lat: Number.MIN_VALUE, lon: Number.MIN_VALUE };
  const profile = await createTestProfile(await createTestUser(server), center);

  expect(await listMatchingProfileIds(server, { lat: 0, lon: 0 })).toEqual([profile.id]);
});

it('uses the bounds index on a large table', async () => {
  const user = await createTestUser(server);
  await sql`
    insert into alert_profiles (user_id, name, area_type, lat, lon, radius_km, min_threat)
    select ${user.id}, 'Grid', 'point_radius', lat, lon, 50, 1
    from generate_series(-50, 50) as lat, generate_series(-50, 50) as lon`.execute(server.database);
  await sql`analyze alert_profiles`.execute(server.database);
  const incident = { ...NAIROBI, threatLevel: 4, countryCode: 'KE' };

  const plan = JSON.stringify(await selectMatchingProfiles(server.database, incident).explain());

  expect(plan).toContain('Index Cond: (bounds @>');
});
