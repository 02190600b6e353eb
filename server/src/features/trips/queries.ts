import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Trip } from '../../http/generated/types.gen.js';

export async function listTrips(database: Database, userId: string): Promise<Trip[]> {
  const trips = await database
    .selectFrom('trips')
    .select(['id', 'title', 'startDate', 'endDate', 'activeUntil', 'segments'])
    .where('userId', '=', userId)
    .orderBy('startDate')
    .orderBy('reference')
    .execute();
  const cityIds = trips
    .flatMap(({ segments }) => segments)
    .flatMap(({ cityId, originCityId }) => [cityId, originCityId]);
  const cities = await database
    .selectFrom('cities')
    .select(['id', 'name', 'countryCode', 'timeZone', 'riskLevel'])
    .where('id', '=', sql<string>`any(${cityIds})`)
    .execute();
  const findCity = (cityId: string | null) => cities.find(({ id }) => id === cityId) ?? null;

  return trips.map((trip) => ({
    ...trip,
    segments: trip.segments.map(({ originCityId, ...segment }) => ({
      ...segment,
      city: findCity(segment.cityId),
      originCity: findCity(originCityId),
    })),
  }));
}
