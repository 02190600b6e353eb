import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type { Profile, ProfileCriteria } from '../../http/generated/types.gen.js';
import { describePoint, getCountryName } from '../locations/geocoding.js';
import { findLastLocation } from '../locations/queries.js';

type AreaField = 'countryCode' | 'lat' | 'lon' | 'radiusKm';
type AreaColumns = Pick<Profile, AreaField | 'areaType' | 'areaName'>;

const DEFAULT_RADIUS_KM = 50;

function requireField<Name extends AreaField>(criteria: ProfileCriteria, name: Name) {
  const value = criteria[name];
  if (value == null) {
    throw new ApiError(
      'invalid_request',
      `${name} is required when areaType is ${criteria.areaType}`,
    );
  }
  return value;
}

/** Validates the fields of the area type, and returns the columns to store. The others are null. */
export async function resolveArea(
  database: Database,
  userId: string,
  criteria: ProfileCriteria,
): Promise<AreaColumns> {
  const { areaType } = criteria;
  const emptyArea = {
    areaType,
    areaName: null,
    countryCode: null,
    lat: null,
    lon: null,
    radiusKm: null,
  };

  switch (areaType) {
    case 'country': {
      const countryCode = requireField(criteria, 'countryCode');
      return { ...emptyArea, countryCode, areaName: await getCountryName(database, countryCode) };
    }
    case 'point_radius': {
      const center = { lat: requireField(criteria, 'lat'), lon: requireField(criteria, 'lon') };
      const radiusKm = requireField(criteria, 'radiusKm');
      const { nearestCity } = await describePoint(database, center);
      return { ...emptyArea, ...center, radiusKm, areaName: nearestCity?.name ?? null };
    }
    case 'current_location': {
      const { lat, lon } = (await findLastLocation(database, userId)) ?? emptyArea;
      return { ...emptyArea, lat, lon, radiusKm: criteria.radiusKm ?? DEFAULT_RADIUS_KM };
    }
  }
}
