import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { City } from './city-finder.js';
import { parseDateTime, type DateOrder } from './date-time-parser.js';
import { convertToZone, listOccurrences, type ZonedTime } from './time-zones.js';
import { CellError } from './trip-row.js';

const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;

/** A date without a time covers its whole day. */
const WHOLE_DAY_TIMES_MS = { start_at: 0, end_at: millisecondsInDay - millisecondsInMinute };

interface TimeCell {
  column: 'start_at' | 'end_at';
  text: string;
  /** The city that a time without an offset is local to. */
  city: City | undefined;
}

interface TimeOptions {
  isTimeRequired: boolean;
  dateOrder: DateOrder | undefined;
}

/** Returns the time in its city's zone. Throws a CellError unless the text names exactly one instant. */
export function resolveTime(
  { column, text, city }: TimeCell,
  { isTimeRequired, dateOrder }: TimeOptions,
): ZonedTime {
  const createError = (problem: string) => new CellError(column, `"${text}" ${problem}`);
  // Spreadsheets count days from 1900 or from 1904, and the file does not say which.
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    throw createError('is a spreadsheet serial number. Format the column as a date and time.');
  }
  const parsed = parseDateTime(text, dateOrder);
  if (!parsed) throw createError('is not a date and time such as 2027-03-16 08:15');

  const { datesMs, timeOfDayMs, offsetMs } = parsed;
  if (datesMs.length > 1) {
    throw createError('is an ambiguous date. Write it as YYYY-MM-DD, or pass --date-order.');
  }
  if (timeOfDayMs === undefined && isTimeRequired) throw createError('has no time of day');

  const localMs = datesMs[0] + (timeOfDayMs ?? WHOLE_DAY_TIMES_MS[column]);
  if (offsetMs !== undefined) {
    return city ? convertToZone({ localMs, offsetMs }, city.timeZone) : { localMs, offsetMs };
  }
  if (!city) throw createError('is local to an unknown city. Add a UTC offset, such as +03:00.');

  const [time, repeatedTime] = listOccurrences(localMs, city.timeZone);
  if (!time) throw createError(`does not exist in ${city.name}, where the clocks go forward`);
  if (repeatedTime) {
    throw createError(`occurs twice in ${city.name}, where the clocks go back. Add a UTC offset.`);
  }
  return time;
}
