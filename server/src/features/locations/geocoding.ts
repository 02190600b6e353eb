import type { Database } from '../../database/connection.js';
import { prepareQuery, type ParameterFactory } from '../../database/prepared-query.js';
import { ApiError } from '../../http/errors.js';
import type { Coordinates, NearestCity, PointDescription } from '../../http/generated/types.gen.js';
import { buildDistanceKm, referencePoint, type PointOperands } from '../matching/geometry.js';
import { findCountryCode } from './borders.js';

const MAX_CITY_DISTANCE_KM = 100;

function findCountry(database: Database, code: string) {
  return database
    .selectFrom('countries')
    .select('name')
    .where('code', '=', code)
    .executeTakeFirst();
}

function selectNearestCity(database: Database, point: PointOperands) {
  const distanceKm = buildDistanceKm(point, referencePoint('cities'));
  return database
    .selectFrom('cities')
    .select(['id', 'name', distanceKm.as('distanceKm')])
    .where(distanceKm, '<=', MAX_CITY_DISTANCE_KM)
    .orderBy('distanceKm')
    .limit(1);
}

const queryNearestCityInCountry = prepareQuery(
  (database, parameter: ParameterFactory<Coordinates & { countryCode: string }>) =>
    selectNearestCity(database, { lat: parameter('lat'), lon: parameter('lon') }).where(
      'countryCode',
      '=',
      parameter('countryCode'),
    ),
);

async function findNearestCity(
  database: Database,
  point: Coordinates,
  countryCode: string | null,
): Promise<NearestCity | null> {
  const city = countryCode
    ? await queryNearestCityInCountry(database, { ...point, countryCode })
    : await selectNearestCity(database, point).executeTakeFirst();
  return city ?? null;
}

/** Throws `invalid_request` for an unknown `countryCode`. */
export async function getCountryName(database: Database, countryCode: string): Promise<string> {
  const country = await findCountry(database, countryCode);
  if (!country) {
    throw new ApiError(
      'invalid_request',
      `countryCode must be a known country, received ${countryCode}`,
    );
  }
  return country.name;
}

export async function describePoint(
  database: Database,
  point: Coordinates,
): Promise<PointDescription> {
  const countryCode = findCountryCode(point);
  const nearestCity = await findNearestCity(database, point, countryCode);
  // A city's foreign key already proves that its country is in the table.
  if (countryCode && !nearestCity && !(await findCountry(database, countryCode))) {
    return { countryCode: null, nearestCity };
  }
  return { countryCode, nearestCity };
}

/** Returns "Nairobi, Kenya", or "Kenya" when none of that country's cities is near. */
export async function buildLocationLabel(
  database: Database,
  location: Coordinates & { countryCode: string },
): Promise<string> {
  const countryName = await getCountryName(database, location.countryCode);
  const city = await findNearestCity(database, location, location.countryCode);
  return city && city.name !== countryName ? `${city.name}, ${countryName}` : countryName;
}
