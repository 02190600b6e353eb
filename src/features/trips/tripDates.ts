import { utc } from '@date-fns/utc';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { Trip } from '../../api/generated/types.gen';
import { countDaysBetween, formatDate, getLocalDate } from '../../format/time';
import { isTripActive } from './trips';

/** For example, "12 Mar", "12–18 Mar" or "28 Mar – 2 Apr". */
export function formatDateRange(startDate: string, endDate: string): string {
  const endText = formatDate(endDate, 'd MMM');
  if (startDate === endDate) return endText;
  return isSameMonth(startDate, endDate, { in: utc })
    ? `${formatDate(startDate, 'd')}–${endText}`
    : `${formatDate(startDate, 'd MMM')} – ${endText}`;
}

function describeProgress({ startDate, endDate }: Trip, today: string): string {
  const daysUntilStart = countDaysBetween(today, startDate);
  if (daysUntilStart > 1) return `In ${daysUntilStart} days`;
  if (daysUntilStart === 1) return 'Tomorrow';

  const dayCount = countDaysBetween(startDate, endDate) + 1;
  // The last flight can land after endDate.
  return `Day ${Math.min(1 - daysUntilStart, dayCount)} of ${dayCount}`;
}

/** "12–18 Mar · Day 3 of 7" for an active trip, "12–18 Mar 2027" for a past one. */
export function describeTripDates(trip: Trip, now: Date, timeZone: string): string {
  const dateRange = formatDateRange(trip.startDate, trip.endDate);
  return isTripActive(trip, now)
    ? `${dateRange} · ${describeProgress(trip, getLocalDate(now, timeZone))}`
    : `${dateRange} ${formatDate(trip.endDate, 'yyyy')}`;
}
