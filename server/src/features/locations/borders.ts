import { iso1A2Code, isIn } from '@rapideditor/country-coder';
import type { Coordinates } from '../../http/generated/types.gen.js';

// country-coder follows control on the ground, while destinations follow ISO 3166.
const ISO_CORRECTIONS = [
  { featureId: 'Q7835', countryCode: 'UA' }, // Crimea
  { featureId: 'Q23681', countryCode: 'CY' }, // Northern Cyprus
  { featureId: 'EA', countryCode: 'ES' }, // Ceuta and Melilla
];
const WESTERN_SAHARA_MAX_LAT = 27 + 40 / 60;

/** Returns the ISO 3166 code of the country or territory at a point, or null at sea. */
export function findCountryCode({ lat, lon }: Coordinates): string | null {
  const correction = ISO_CORRECTIONS.find(({ featureId }) => isIn([lon, lat], featureId));
  if (correction) return correction.countryCode;

  const countryCode = iso1A2Code([lon, lat], { level: 'territory' });
  return countryCode === 'MA' && lat < WESTERN_SAHARA_MAX_LAT ? 'EH' : countryCode;
}
