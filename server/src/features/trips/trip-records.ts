import type { StoredSegment } from '../../database/tables/accounts.js';
import type { Itinerary } from './itineraries.js';
import { isScheduledTransport, type Segment } from './segments.js';
import { formatLocalDate, formatUtcTime, getEndOfDay, getEpochMs } from './time-zones.js';

/**
 * A hotel or car is often booked from before the arrival (check-in at 15:00 for a flight that lands
 * at 21:00). It then sorts at that arrival, so that the timeline follows the traveller.
 */
function getSortTimeMs(segment: Segment, segments: Segment[]): number {
  const startMs = getEpochMs(segment.start);
  const city = segment.origin ?? segment.destination;
  if (isScheduledTransport(segment.type) || !city) return startMs;

  const arrivalTimesMs = segments
    .filter(({ type, destination }) => isScheduledTransport(type) && destination === city)
    .filter(({ end }) => formatLocalDate(end) === formatLocalDate(segment.start))
    .map(({ end }) => getEpochMs(end))
    .filter((arrivalMs) => arrivalMs < getEpochMs(segment.end));
  return arrivalTimesMs.length > 0 ? Math.max(startMs, Math.min(...arrivalTimesMs)) : startMs;
}

function sortSegments(segments: Segment[]): Segment[] {
  return segments
    .map((segment) => ({ segment, sortTimeMs: getSortTimeMs(segment, segments) }))
    .sort((left, right) => left.sortTimeMs - right.sortTimeMs)
    .map(({ segment }) => segment);
}

function buildStoredSegment({
  origin,
  destination,
  start,
  end,
  ...fields
}: Segment): StoredSegment {
  return {
    ...fields,
    startAt: formatUtcTime(start),
    endAt: formatUtcTime(end),
    cityId: destination?.id ?? null,
    originCityId: origin?.id ?? null,
  };
}

/** Builds the row for an itinerary that has at least one segment. */
export function buildTripRecord({ segments, ...fields }: Itinerary) {
  const firstSegment = segments.reduce((first, segment) =>
    getEpochMs(segment.start) < getEpochMs(first.start) ? segment : first,
  );
  const lastSegment = segments.reduce((last, segment) =>
    getEpochMs(segment.end) > getEpochMs(last.end) ? segment : last,
  );
  const departureDate = formatLocalDate(firstSegment.start);
  const endDate = formatLocalDate(lastSegment.end);
  return {
    ...fields,
    // An eastbound flight across the date line can land on the day before it leaves.
    startDate: departureDate < endDate ? departureDate : endDate,
    endDate,
    activeUntil: formatUtcTime(getEndOfDay(lastSegment.end, lastSegment.destination?.timeZone)),
    segments: sortSegments(segments).map(buildStoredSegment),
  };
}
