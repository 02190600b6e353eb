import { utc } from '@date-fns/utc';
import { isSameYear } from 'date-fns/isSameYear';
import type { Alert } from '../../api/generated/types.gen';
import { countDaysBetween, formatDate, getLocalDate } from '../../format/time';

/** A string is a day heading. */
export type AlertListItem = string | Alert;

function formatDayHeading(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(date, isSameYear(today, date, { in: utc }) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** Groups by `updatedAt`, the order of `alerts`. */
export function insertDayHeadings(alerts: Alert[], timeZone: string, now: Date): AlertListItem[] {
  const today = getLocalDate(now, timeZone);
  const items: AlertListItem[] = [];
  let previousDate: string | undefined;
  for (const alert of alerts) {
    const date = getLocalDate(alert.updatedAt, timeZone);
    if (date !== previousDate) items.push(formatDayHeading(date, today));
    items.push(alert);
    previousDate = date;
  }
  return items;
}
