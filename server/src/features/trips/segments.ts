import type { SegmentType } from '../../http/generated/types.gen.js';
import type { City, CityFinder } from './city-finder.js';
import type { DateOrder } from './date-time-parser.js';
import { normalizeName } from './names.js';
import { resolveTime } from './segment-times.js';
import { getEpochMs, type ZonedTime } from './time-zones.js';
import { CellError, type TripRow } from './trip-row.js';

const SEGMENT_TYPES: SegmentType[] = ['flight', 'hotel', 'rail', 'car'];

export interface Segment {
  type: SegmentType;
  fromText: string;
  toText: string;
  origin: City | undefined;
  destination: City | undefined;
  start: ZonedTime;
  end: ZonedTime;
}

export function isScheduledTransport(type: SegmentType): boolean {
  return type === 'flight' || type === 'rail';
}

function describeCity({ name, countryName, airportCodes: [airportCode] }: City): string {
  return `"${name}, ${countryName}"${airportCode ? ` (${airportCode})` : ''}`;
}

function resolveCity(
  row: TripRow,
  column: 'from' | 'to',
  findCities: CityFinder,
): City | undefined {
  const cities = findCities(row[column]);
  if (cities.length <= 1) return cities[0];

  const choices = cities.map(describeCity).join(' or ');
  throw new CellError(
    column,
    `"${row[column]}" is ambiguous. Give the country or airport code: ${choices}.`,
  );
}

/** Throws a CellError for the first fault in `row`. */
export function resolveSegment(
  row: TripRow,
  findCities: CityFinder,
  dateOrder?: DateOrder,
): Segment {
  const type = SEGMENT_TYPES.find((segmentType) => segmentType === normalizeName(row.type));
  if (!type) {
    throw new CellError(
      'type',
      `must be one of ${SEGMENT_TYPES.join(', ')}, received "${row.type}"`,
    );
  }
  if (!row.to) throw new CellError('to', 'is required');

  // A hotel's `from` is its name. A hotel, or a car with no origin, starts at its destination.
  const hasOrigin = type !== 'hotel' && row.from !== '';
  const origin = hasOrigin ? resolveCity(row, 'from', findCities) : undefined;
  const destination = resolveCity(row, 'to', findCities);
  const startCity = hasOrigin || isScheduledTransport(type) ? origin : destination;

  const options = { isTimeRequired: isScheduledTransport(type), dateOrder };
  const start = resolveTime({ column: 'start_at', text: row.startAt, city: startCity }, options);
  const end = resolveTime({ column: 'end_at', text: row.endAt, city: destination }, options);
  if (getEpochMs(end) < getEpochMs(start)) {
    throw new CellError('end_at', `"${row.endAt}" is before start_at`);
  }
  return { type, fromText: row.from, toText: row.to, origin, destination, start, end };
}
