import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  buildNewProfile,
  createTestProfile,
  listMatchingProfileIds,
  MOMBASA,
  NAIROBI,
  uploadTestLocation,
} from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { NewProfile } from '../../http/generated/types.gen.js';

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

describe('POST /profiles', () => {
  it('creates an enabled point profile named after the nearest city', async () => {
    const profile = await createTestProfile(user, { ...NAIROBI, radiusKm: 25 });

    expect(profile).toMatchObject({ ...NAIROBI, radiusKm: 25, enabled: true, areaName: 'Nairobi' });
  });

  it('gives a point far from any city no areaName', async () => {
    const profile = await createTestProfile(user, { lat: 30, lon: -40 });

    expect(profile.areaName).toBeNull();
  });

  it('ignores the circle of a country profile', async () => {
    const profile = await createTestProfile(user, {
      areaType: 'country',
      countryCode: 'KE',
      ...NAIROBI,
    });

    expect(profile).toMatchObject({ areaName: 'Kenya', lat: null, lon: null, radiusKm: null });
  });

  it('gives a current-location profile a default radius of 50 km', async () => {
    const profile = await createTestProfile(user, {
      areaType: 'current_location',
      radiusKm: undefined,
    });

    expect(profile.radiusKm).toBe(50);
  });

  it.each<[string, Partial<NewProfile>]>([
    ['countryCode', { areaType: 'country' }],
    ['countryCode', { areaType: 'country', countryCode: 'ZZ' }],
    ['lat', { lat: null }],
    ['lon', { lon: null }],
    ['radiusKm', { radiusKm: null }],
    ['radiusKm', { radiusKm: 501 }],
    ['name', { name: '  ' }],
  ])('returns 400 naming %s for %j', async (fieldName, overrides) => {
    const response = await user.api.post('/profiles').send(buildNewProfile(overrides));

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(fieldName),
    });
  });

  it('keeps the limit of 20 under concurrent requests', async () => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => user.api.post('/profiles').send(buildNewProfile())),
    );

    expect(responses.filter(({ body }) => body.code === 'profile_limit_reached')).toHaveLength(10);
    expect((await user.api.get('/profiles')).body.items).toHaveLength(20);
  });
});

describe('GET /profiles', () => {
  it("lists only the caller's profiles, oldest first", async () => {
    const first = await createTestProfile(user, { name: 'Office' });
    await createTestProfile(await createTestUser(server));
    const second = await createTestProfile(user, { name: 'Hotel' });

    const response = await user.api.get('/profiles');

    expect(response.body).toEqual({ items: [first, second], maxCount: 20 });
  });

  it("omits the user's position from a current-location profile", async () => {
    await uploadTestLocation(user);
    await createTestProfile(user, { areaType: 'current_location' });

    const response = await user.api.get('/profiles');

    expect(response.body.items).toMatchObject([{ lat: null, lon: null }]);
  });
});

describe('PATCH /profiles/:id', () => {
  it('changes only the given fields', async () => {
    const profile = await createTestProfile(user);

    const response = await user.api.patch(`/profiles/${profile.id}`).send({ enabled: false });

    expect(response.body).toEqual({ ...profile, enabled: false });
  });

  it('matches again once the profile is enabled', async () => {
    const profile = await createTestProfile(user, { enabled: false });

    await user.api.patch(`/profiles/${profile.id}`).send({ enabled: true });

    expect(await listMatchingProfileIds(server)).toEqual([profile.id]);
  });

  it('moves the matched area with the point', async () => {
    const profile = await createTestProfile(user, NAIROBI);

    await user.api.patch(`/profiles/${profile.id}`).send(MOMBASA);

    expect(await listMatchingProfileIds(server, MOMBASA)).toEqual([profile.id]);
    expect(await listMatchingProfileIds(server, NAIROBI)).toEqual([]);
  });

  it('widens a current-location profile around the stored location', async () => {
    await uploadTestLocation(user, NAIROBI);
    const profile = await createTestProfile(user, { areaType: 'current_location' });

    await user.api.patch(`/profiles/${profile.id}`).send({ radiusKm: 500 });

    expect(await listMatchingProfileIds(server, MOMBASA)).toEqual([profile.id]);
  });

  it('clears the fields of the previous area type', async () => {
    const profile = await createTestProfile(user, { areaType: 'country', countryCode: 'KE' });

    const response = await user.api
      .patch(`/profiles/${profile.id}`)
      .send({ areaType: 'current_location' });

    expect(response.body).toMatchObject({ countryCode: null, areaName: null, radiusKm: 50 });
  });

  it('requires a point when a current-location profile becomes a point profile', async () => {
    await uploadTestLocation(user);
    const profile = await createTestProfile(user, { areaType: 'current_location' });

    const response = await user.api
      .patch(`/profiles/${profile.id}`)
      .send({ areaType: 'point_radius' });

    expect(response.body.detail).toBe('lat is required when areaType is point_radius');
  });

  it("returns 404 for another user's profile", async () => {
    const profile = await createTestProfile(await createTestUser(server));

    const response = await user.api.patch(`/profiles/${profile.id}`).send({ enabled: false });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /profiles/:id', () => {
  it('stops the profile from matching', async () => {
    const profile = await createTestProfile(user);

    await user.api.delete(`/profiles/${profile.id}`).expect(204);

    expect(await listMatchingProfileIds(server)).toEqual([]);
  });

  it("keeps another user's profile", async () => {
    const profile = await createTestProfile(await createTestUser(server));

    await user.api.delete(`/profiles/${profile.id}`).expect(404);

    expect(await listMatchingProfileIds(server)).toEqual([profile.id]);
  });
});
