import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { parseOffsetMs } from './time-zones.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MAX_OFFSET_MS = 14 * millisecondsInHour;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;
const TIME_PATTERN = new RegExp(
  [
    /(?:t| at | )(?<hour>\d\d?):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?/,
    /(?: ?(?<meridiem>[ap])\.?m\.?)?/,
    /(?: ?(?<offset>z|utc|gmt|(?:utc|gmt)?[+-]\d\d?(?::?[0-5]\d)?))?$/,
  ]
    .map(({ source }) => source)
    .join(''),
);

interface ParsedDateTime {
  /** Midnight UTC of each date that the text can mean. "03/04/2027" has two. */
  datesMs: [number, ...number[]];
  timeOfDayMs?: number;
  offsetMs?: number;
}

/** Returns 0 to 11 for a valid number, name or abbreviation. */
function parseMonthIndex(token: string): number {
  if (/^\d+$/.test(token)) return Number(token) - 1;
  return MONTH_NAMES.findIndex((name) => token.length >= 3 && name.startsWith(token));
}

function parseDateInOrder(tokens: string[], order: DateOrder): number | undefined {
  const [year = '', month = '', day = ''] = [...'ymd'].map((part) => tokens[order.indexOf(part)]);
  if (!/^(20)?\d\d$/.test(year) || !/^\d\d?$/.test(day)) return undefined;

  const monthIndex = parseMonthIndex(month);
  const dateMs = Date.UTC(2000 + Number(year.slice(-2)), monthIndex, Number(day));
  // Date.UTC carries an out-of-range day or month over into another month.
  return new Date(dateMs).getUTCMonth() === monthIndex ? dateMs : undefined;
}

function listPossibleOrders(tokens: string[], dateOrder?: DateOrder): readonly DateOrder[] {
  if (/^\d{4}$/.test(tokens[0] ?? '')) return ['ymd'];
  const hasMonthName = tokens.some((token) => /\D/.test(token));
  if (hasMonthName) return ['dmy', 'mdy'];
  return dateOrder ? [dateOrder] : DATE_ORDERS;
}

function listPossibleDates(text: string, dateOrder?: DateOrder): number[] {
  const tokens = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .match(/\d+|[^\d ,./-]+/g);
  if (tokens?.length !== 3) return [];

  const orders = listPossibleOrders(tokens, dateOrder);
  return [...new Set(orders.flatMap((order) => parseDateInOrder(tokens, order) ?? []))];
}

function parseTime(groups: Partial<Record<string, string>>) {
  const { minute, second = 0, meridiem, offset } = groups;
  const clockHour = Number(groups.hour);
  const offsetMs = offset === undefined ? undefined : parseOffsetMs(offset);
  if (clockHour > (meridiem ? 12 : 23) || Math.abs(offsetMs ?? 0) > MAX_OFFSET_MS) return undefined;

  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const seconds = (hour * 60 + Number(minute)) * 60 + Number(second);
  return { timeOfDayMs: seconds * millisecondsInSecond, offsetMs };
}

/**
 * Parses a date from 2000 to 2099 with an optional time and offset, in ISO 8601 or as a spreadsheet
 * writes it. Returns undefined for anything else.
 */
export function parseDateTime(text: string, dateOrder?: DateOrder): ParsedDateTime | undefined {
  const lowerCaseText = text.toLowerCase();
  const timeMatch = TIME_PATTERN.exec(lowerCaseText);
  const time = timeMatch?.groups ? parseTime(timeMatch.groups) : {};
  const [dateMs, ...otherDatesMs] = listPossibleDates(
    lowerCaseText.slice(0, timeMatch?.index),
    dateOrder,
  );
  return time && dateMs !== undefined ? { datesMs: [dateMs, ...otherDatesMs], ...time } : undefined;
}
