import { formatCellError, ImportError } from '../../imports/import-error.js';
import type { CityFinder } from './city-finder.js';
import type { DateOrder } from './date-time-parser.js';
import { resolveSegment, type Segment } from './segments.js';
import { CellError, type TripRow } from './trip-row.js';

const MAX_SEGMENT_COUNT = 200;

/** The rows of one user and reference. A trip with only cancelled rows has no segments. */
export interface Itinerary {
  userId: string;
  reference: string;
  title: string;
  segments: Segment[];
}

interface ItineraryOptions {
  userIdByEmail: Map<string, string>;
  findCities: CityFinder;
  dateOrder: DateOrder | undefined;
}

function addSegment(itinerary: Itinerary, row: TripRow, options: ItineraryOptions): void {
  itinerary.title ||= row.title;
  if (!itinerary.title) throw new CellError('title', "is required in a trip's first row");
  if (itinerary.segments.length === MAX_SEGMENT_COUNT) {
    throw new CellError('trip_reference', `has more than ${MAX_SEGMENT_COUNT} segments`);
  }
  itinerary.segments.push(resolveSegment(row, options.findCities, options.dateOrder));
}

/** Groups `rows` into trips. Throws an ImportError that lists every faulty row. */
export function buildItineraries(rows: TripRow[], options: ItineraryOptions): Itinerary[] {
  const itineraryByKey = new Map<string, Itinerary>();
  const errors: string[] = [];
  for (const row of rows) {
    try {
      const userId = options.userIdByEmail.get(row.email);
      if (!userId) throw new CellError('email', `${row.email} is not a user of this organisation`);

      const reference = row.tripReference;
      const key = `${userId} ${reference}`;
      const itinerary = itineraryByKey.get(key) ?? { userId, reference, title: '', segments: [] };
      itineraryByKey.set(key, itinerary);
      if (!row.cancelled) addSegment(itinerary, row, options);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.push(formatCellError(row.rowNumber, error.column, error.message));
    }
  }
  if (errors.length > 0) throw new ImportError(errors);
  return [...itineraryByKey.values()];
}
