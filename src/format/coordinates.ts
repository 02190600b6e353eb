import type { Coordinates } from '../api/generated/types.gen';

/** About one metre. */
const DEFAULT_DECIMAL_COUNT = 5;

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(DEFAULT_DECIMAL_COUNT)}, ${lon.toFixed(DEFAULT_DECIMAL_COUNT)}`;
}

export function roundCoordinates(
  { lat, lon }: Coordinates,
  decimalCount = DEFAULT_DECIMAL_COUNT,
): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}
