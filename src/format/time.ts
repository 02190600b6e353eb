import { utc } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

const MINUTE_MS = 60_000;

/** An older phone lacks newer zones, such as Europe/Kyiv, and formatting in one throws. */
export function isTimeZoneSupported(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone));
}

function getOffsetMinutes(time: Date, timeZone: string): number {
  const offset = formatInTimeZone(time, timeZone, 'xx'); // For example, -0330.
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(3));
  return offset.startsWith('-') ? -minutes : minutes;
}

function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}

/**
 * Formats `time` in `timeZone` with a date-fns `pattern`. It shifts the time and formats in UTC,
 * because formatInTimeZone is an hour off when its result falls in the engine's own DST gap.
 */
export function formatInZone(time: string | Date, timeZone: string, pattern: string): string {
  const date = new Date(time);
  const shiftedTimeMs = date.getTime() + getOffsetMinutes(date, timeZone) * MINUTE_MS;
  return format(shiftedTimeMs, pattern, { in: utc });
}

/** For example, "14 Mar 09:12 (GMT+8)". */
export function formatLocalTime(time: string | Date, timeZone: string): string {
  const offset = formatOffset(getOffsetMinutes(new Date(time), timeZone));
  return `${formatInZone(time, timeZone, 'd MMM HH:mm')} (${offset})`;
}

/** For example, "09:12". */
export function formatClockTime(time: string | Date, timeZone: string): string {
  return formatInZone(time, timeZone, 'HH:mm');
}

/** The calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time: string | Date, timeZone: string): string {
  return formatInZone(time, timeZone, 'yyyy-MM-dd');
}

/** "09:12" for a time on the same day as `now`, otherwise "13 Mar 09:12". */
export function formatRecentTime(time: string, timeZone: string, now: Date): string {
  const isSameDay = getLocalDate(time, timeZone) === getLocalDate(now, timeZone);
  return formatInZone(time, timeZone, isSameDay ? 'HH:mm' : 'd MMM HH:mm');
}

/** Formats a YYYY-MM-DD value, which no time zone shifts. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(new Date(date), pattern, { in: utc });
}

/** Both arguments are YYYY-MM-DD values. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(endDate, startDate, { in: utc });
}
