import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import { buildNewProfile, listMatchingProfileIds } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { Coordinates } from '../../http/generated/types.gen.js';

const server = await startTestServer();

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversineKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function generateNumber(min: number, max: number) {
  // fc.double would return mostly values near zero.
  return fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
}

const incidentPoints = fc.record({
  lat: fc.oneof(
    generateNumber(-90, 90),
    generateNumber(80, 90),
    generateNumber(-90, -80),
    fc.constantFrom(-90, 0, 90),
  ),
  lon: fc.oneof(
    generateNumber(-180, 180),
    generateNumber(175, 180),
    generateNumber(-180, -175),
    fc.constantFrom(-180, 0, 180),
  ),
});
const offsets = fc.record({ lat: generateNumber(-4, 4), lon: generateNumber(-5, 5) });

/** Returns two circles around a point near `origin`: one just reaches it, and one just misses. */
function buildCirclePair(origin: Coordinates, offset: Coordinates) {
  const lonScale = 1 / Math.max(Math.cos(origin.lat * RADIANS_PER_DEGREE), 1 / 36);
  const center = {
    lat: Math.max(-90, Math.min(90, origin.lat + offset.lat)),
    lon: ((origin.lon + offset.lon * lonScale + 540) % 360) - 180,
  };
  const distanceKm = computeHaversineKm(origin, center);
  return [Math.ceil(distanceKm), Math.floor(distanceKm)].map((radiusKm) => ({
    ...center,
    radiusKm: Math.max(5, Math.min(500, radiusKm)),
  }));
}

it('finds the same profiles as a plain haversine scan', async () => {
  const user = await createTestUser(server);

  const property = fc.asyncProperty(
    incidentPoints,
    fc.array(offsets, { minLength: 20, maxLength: 20 }),
    async (point, centerOffsets) => {
      const circles = centerOffsets
        .flatMap((offset) => buildCirclePair(point, offset))
        .map((circle) => ({ ...circle, id: crypto.randomUUID() }));
      await server.database.deleteFrom('alertProfiles').execute();
      await server.database
        .insertInto('alertProfiles')
        .values(circles.map((circle) => ({ ...buildNewProfile(), ...circle, userId: user.id })))
        .execute();
      const expectedIds = circles
        .filter((circle) => computeHaversineKm(circle, point) <= circle.radiusKm)
        .map(({ id }) => id);

      const profileIds = await listMatchingProfileIds(server, point);

      expect(profileIds.toSorted()).toEqual(expectedIds.toSorted());
    },
  );

  await fc.assert(property, { seed: 6371, numRuns: 300 });
});
