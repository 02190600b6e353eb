import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  type TestUser,
} from '../../../test/factories/accounts.js';
import {
  createTestProfile,
  listMatchingProfileIds,
  MOMBASA,
  NAIROBI,
  uploadTestLocation,
} from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { createSession } from '../auth/sessions.js';

const server = await startTestServer();
const CURRENT_LOCATION = { areaType: 'current_location' } as const;
const RACE_COUNT = 40;
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

function listStoredLocations() {
  return server.database.selectFrom('lastLocations').select(['lat', 'lon']).execute();
}

async function createSecondSession() {
  return {
    api: createApiClient(server, await createSession(server.database, user.id, 'password')),
  };
}

describe('PUT /location', () => {
  it('returns the country and the nearest city, and no coordinates', async () => {
    const location = await uploadTestLocation(user, { capturedAt: '2026-03-14T12:00:00+03:00' });

    expect(location).toEqual({
      countryCode: 'KE',
      nearestCity: expect.objectContaining({ name: 'Nairobi' }),
      capturedAt: '2026-03-14T09:00:00.000Z',
    });
  });

  it('keeps no history', async () => {
    await uploadTestLocation(user, NAIROBI);

    await uploadTestLocation(await createSecondSession(), MOMBASA);

    expect(await listStoredLocations()).toEqual([MOMBASA]);
  });

  it('keeps and returns the stored location when an older one arrives', async () => {
    const newer = await uploadTestLocation(user, {
      ...MOMBASA,
      capturedAt: '2026-03-14T10:20:00Z',
    });

    const location = await uploadTestLocation(user, {
      ...NAIROBI,
      capturedAt: '2026-03-14T03:00:00Z',
    });

    expect(location).toEqual(newer);
    expect(await listStoredLocations()).toEqual([MOMBASA]);
  });

  it.each([
    [200, 4],
    [400, 6],
  ])('returns %i when capturedAt is %i minutes in the future', async (expectedStatus, minutes) => {
    const capturedAt = addMinutes(new Date(), minutes).toISOString();

    const response = await user.api.put('/location').send({ ...NAIROBI, capturedAt });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['2026-02-31T10:00:00Z', '0000-01-01T00:00:00+05:00', '2099-12-31T23:59:60Z'])(
    'returns 400 when capturedAt is %s',
    async (capturedAt) => {
      const response = await user.api.put('/location').send({ ...NAIROBI, capturedAt });

      expect(response.status).toBe(400);
    },
  );
});

describe('a current-location profile', () => {
  it('matches nothing without a location', async () => {
    await createTestProfile(user, { ...CURRENT_LOCATION, ...NAIROBI });

    expect(await listMatchingProfileIds(server, NAIROBI)).toEqual([]);
  });

  it('follows the location', async () => {
    const profile = await createTestProfile(user, CURRENT_LOCATION);
    await uploadTestLocation(user, NAIROBI);

    await uploadTestLocation(user, MOMBASA);

    expect(await listMatchingProfileIds(server, MOMBASA)).toEqual([profile.id]);
    expect(await listMatchingProfileIds(server, NAIROBI)).toEqual([]);
  });

  it('is the only kind of profile that moves, and only with its own user', async () => {
    await createTestProfile(user, { areaType: 'point_radius', ...NAIROBI });
    await createTestProfile(await createTestUser(server), CURRENT_LOCATION);

    await uploadTestLocation(user, MOMBASA);

    expect(await listMatchingProfileIds(server, MOMBASA)).toEqual([]);
  });

  it('matches when it is created during the first upload', async () => {
    for (let index = 0; index < RACE_COUNT; index++) {
      const newUser = await createTestUser(server);
      await Promise.all([
        createTestProfile(newUser, CURRENT_LOCATION),
        uploadTestLocation(newUser),
      ]);
    }

    expect(await listMatchingProfileIds(server)).toHaveLength(RACE_COUNT);
  });

  it('matches the new location when it is created during a move', async () => {
    for (let index = 0; index < RACE_COUNT; index++) {
      const newUser = await createTestUser(server);
      await uploadTestLocation(newUser, NAIROBI);
      await Promise.all([
        createTestProfile(newUser, CURRENT_LOCATION),
        uploadTestLocation(newUser, MOMBASA),
      ]);
    }

    expect(await listMatchingProfileIds(server, MOMBASA)).toHaveLength(RACE_COUNT);
  });

  it('matches nothing when it is created during the removal of the location', async () => {
    for (let index = 0; index < RACE_COUNT; index++) {
      const newUser = await createTestUser(server);
      await uploadTestLocation(newUser);
      await Promise.all([
        createTestProfile(newUser, CURRENT_LOCATION),
        newUser.api.delete('/location'),
      ]);
    }

    expect(await listMatchingProfileIds(server)).toEqual([]);
  });
});

describe.each([
  ['delete', '/location'],
  ['post', '/auth/logout'],
] as const)('%s %s', (method, path) => {
  it('removes the location that this session uploaded', async () => {
    await uploadTestLocation(user);

    await user.api[method](path).expect(204);

    expect(await listStoredLocations()).toEqual([]);
  });

  it('stops current-location profiles from matching', async () => {
    await uploadTestLocation(user);
    await createTestProfile(user, CURRENT_LOCATION);

    await user.api[method](path).expect(204);

    expect(await listMatchingProfileIds(server)).toEqual([]);
  });

  it('keeps the location that another session uploaded later', async () => {
    await uploadTestLocation(user, NAIROBI);
    await uploadTestLocation(await createSecondSession(), MOMBASA);

    await user.api[method](path).expect(204);

    expect(await listStoredLocations()).toEqual([MOMBASA]);
  });
});

it('keeps no location that is uploaded during sign-out', async () => {
  for (let index = 0; index < RACE_COUNT; index++) {
    const { api } = await createTestUser(server);
    const upload = { ...NAIROBI, capturedAt: new Date().toISOString() };

    const [, response] = await Promise.all([
      api.post('/auth/logout').expect(204),
      api.put('/location').send(upload),
    ]);

    expect(response.serverError).toBe(false);
  }

  expect(await listStoredLocations()).toEqual([]);
});

it('lets DELETE /location remove a location whose session has expired', async () => {
  const traveller = await createTestUser(server);
  await uploadTestLocation(traveller);
  await server.database.updateTable('sessions').set({ expiresAt: '2020-01-01T00:00Z' }).execute();
  const newToken = await createSession(server.database, traveller.id, 'password');

  await createApiClient(server, newToken).delete('/location');

  expect(await server.database.selectFrom('lastLocations').selectAll().execute()).toEqual([]);
});
