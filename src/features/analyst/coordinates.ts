import * as v from 'valibot';
import type { Coordinates } from '../../api/generated/types.gen';
import { vLatitude, vLongitude } from '../../api/generated/valibot.gen';

export interface PointText {
  lat: string;
  lon: string;
}

/** A comma alone is last, because it can also be a decimal separator. */
const PAIR_SEPARATORS = [';', /,\s/, /\s+/, ','];

/** Accepts a decimal comma and the typographic minus sign of pasted text. */
function normalizeNumber(text: string): string {
  return text.trim().replace(',', '.').replace('−', '-');
}

function isDecimal(text: string): boolean {
  return v.DECIMAL_REGEX.test(normalizeNumber(text));
}

function createDegreesSchema(
  name: string,
  rangeSchema: v.GenericSchema<number>,
  rangeMessage: string,
) {
  return v.pipe(
    v.string(),
    v.transform(normalizeNumber),
    v.nonEmpty(`${name} is required`),
    v.decimal('Use decimal degrees'),
    v.transform(Number),
    v.message(rangeSchema, rangeMessage),
  );
}

export const pointSchema = v.object({
  lat: createDegreesSchema('Latitude', vLatitude, 'Must be between -90 and 90'),
  lon: createDegreesSchema('Longitude', vLongitude, 'Must be between -180 and 180'),
});

export function parsePoint(text: PointText): Coordinates | null {
  const result = v.safeParse(pointSchema, text);
  return result.success ? result.output : null;
}

export function formatPoint({ lat, lon }: Coordinates): PointText {
  return { lat: String(lat), lon: String(lon) };
}

/** Splits "lat, lon". Returns undefined for anything else, including one number such as "-1,2921". */
export function splitCoordinatePair(text: string): PointText | undefined {
  if (isDecimal(text)) return undefined;
  for (const separator of PAIR_SEPARATORS) {
    const [lat = '', lon = '', ...rest] = text.trim().split(separator);
    if (rest.length === 0 && isDecimal(lat) && isDecimal(lon)) {
      return { lat: lat.trim(), lon: lon.trim() };
    }
  }
  return undefined;
}
