import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// In this module, `localMs` is a wall-clock reading, encoded as if its zone were UTC.

export interface ZonedTime {
  localMs: number;
  offsetMs: number;
}

// Constructing a formatter costs far more than using one.
const formatterByZone = new Map<string, Intl.DateTimeFormat>();

/** Reads a trailing "+03:00", "-0330" or "+3". Text without one, such as "Z" or "GMT", gives 0. */
export function parseOffsetMs(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
}

/** date-fns-tz's getTimezoneOffset depends on the process's own zone near a transition. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const formatter =
    formatterByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatterByZone.set(timeZone, formatter);
  return parseOffsetMs(formatter.format(epochMs));
}

export function getEpochMs({ localMs, offsetMs }: ZonedTime): number {
  return localMs - offsetMs;
}

export function convertToZone(time: ZonedTime, timeZone: string): ZonedTime {
  const offsetMs = getOffsetMs(getEpochMs(time), timeZone);
  return { localMs: getEpochMs(time) + offsetMs, offsetMs };
}

/** Lists when the zone's clocks read `localMs`: never in a daylight-saving gap, twice in an overlap. */
export function listOccurrences(localMs: number, timeZone: string): ZonedTime[] {
  const before = { localMs, offsetMs: getOffsetMs(localMs - millisecondsInDay, timeZone) };
  const after = { localMs, offsetMs: getOffsetMs(localMs + millisecondsInDay, timeZone) };
  if (before.offsetMs === after.offsetMs) return [before];
  return [before, after].filter(
    (time) => getOffsetMs(getEpochMs(time), timeZone) === time.offsetMs,
  );
}

/** Returns the midnight that ends the local day of `time`. Without a zone, the offset stays fixed. */
export function getEndOfDay(time: ZonedTime, timeZone: string | undefined): ZonedTime {
  const localMs = (Math.floor(time.localMs / millisecondsInDay) + 1) * millisecondsInDay;
  const [midnight] = timeZone ? listOccurrences(localMs, timeZone) : [];
  return midnight ?? { localMs, offsetMs: time.offsetMs };
}

export function formatLocalDate({ localMs }: ZonedTime): string {
  return new Date(localMs).toISOString().slice(0, 10);
}

export function formatUtcTime(time: ZonedTime): string {
  return new Date(getEpochMs(time)).toISOString();
}
