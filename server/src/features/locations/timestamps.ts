import { isWithinInterval } from 'date-fns/isWithinInterval';
import { parseISO } from 'date-fns/parseISO';
import { ApiError } from '../../http/errors.js';

const SUPPORTED_INTERVAL = { start: '1970-01-01T00:00:00Z', end: '9999-12-31T23:59:59Z' };

/** Parses a `date-time` of a request. The validator checks its shape but accepts 31 February. */
export function parseTimestamp(fieldName: string, value: string): Date {
  const time = parseISO(value.toUpperCase());
  if (!isWithinInterval(time, SUPPORTED_INTERVAL)) {
    throw new ApiError(
      'invalid_request',
      `${fieldName} must be a valid time in the years 1970 to 9999, received ${value}`,
    );
  }
  return time;
}
