import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { SegmentType, Trip, TripCity, TripSegment } from '../../api/generated/types.gen';
import { formatCount } from '../../format/text';
import {
  countDaysBetween,
  formatInZone,
  formatLocalTime,
  getLocalDate,
  isTimeZoneSupported,
} from '../../format/time';
import { formatDateRange } from './tripDates';

const NAME_BY_TYPE: Record<SegmentType, string> = {
  flight: 'Flight',
  hotel: 'Hotel',
  rail: 'Train',
  car: 'Car',
};

interface SegmentText {
  start: string;
  title: string;
  summary: string;
  end?: string;
}

/** The time in the device's zone, followed by the time in `city` if that differs. */
function describeTime(time: string, city: TripCity | null, timeZone: string): string {
  const deviceTime = formatLocalTime(time, timeZone);
  if (!city || !isTimeZoneSupported(city.timeZone)) return deviceTime;
  if (formatLocalTime(time, city.timeZone) === deviceTime) return deviceTime;

  const isSameDate = getLocalDate(time, city.timeZone) === getLocalDate(time, timeZone);
  const cityTime = formatInZone(time, city.timeZone, isSameDate ? 'HH:mm' : 'd MMM HH:mm');
  return `${deviceTime} · ${cityTime} in ${city.name}`;
}

function formatDuration({ startAt, endAt }: TripSegment): string {
  const minuteCount = differenceInMinutes(endAt, startAt);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return `${Math.round(hourCount / 24)} days`;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount % 60 === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
}

/** An itinerary may give a city as an airport code. */
function getDestinationName({ city, toText }: TripSegment): string {
  return city?.name ?? toText;
}

/** Nights are booked by the hotel's calendar, so its dates do not shift with the device's zone. */
function describeHotel(segment: TripSegment, timeZone: string): SegmentText {
  const { city } = segment;
  const hotelTimeZone = city && isTimeZoneSupported(city.timeZone) ? city.timeZone : timeZone;
  const checkInDate = getLocalDate(segment.startAt, hotelTimeZone);
  const checkOutDate = getLocalDate(segment.endAt, hotelTimeZone);
  const nightCount = countDaysBetween(checkInDate, checkOutDate);
  const duration = nightCount > 0 ? formatCount(nightCount, 'night') : 'Same-day stay';
  return {
    start: formatDateRange(checkInDate, checkOutDate),
    title: `Hotel in ${getDestinationName(segment)}`,
    summary: segment.fromText ? `${segment.fromText} · ${duration}` : duration,
  };
}

function describeJourney(segment: TripSegment, timeZone: string): SegmentText {
  const { type, fromText, originCity, city, startAt, endAt } = segment;
  const typeName = NAME_BY_TYPE[type];
  const originName = originCity?.name ?? fromText;
  const isCarHire = type === 'car' && (originName === '' || originName === city?.name);
  const destinationName = getDestinationName(segment);
  return {
    start: describeTime(startAt, originCity ?? city, timeZone),
    title: isCarHire
      ? `Car in ${destinationName}`
      : `${originName || typeName} to ${destinationName}`,
    summary: `${typeName} · ${formatDuration(segment)}`,
    end: `${isCarHire ? 'Until' : 'Arrives'} ${describeTime(endAt, city, timeZone)}`,
  };
}

export function describeSegment(segment: TripSegment, timeZone: string): SegmentText {
  return segment.type === 'hotel'
    ? describeHotel(segment, timeZone)
    : describeJourney(segment, timeZone);
}

/** For example, "Next: flight to Kigali, 16 Mar 08:15". Undefined once every segment has begun. */
export function describeNextSegment(trip: Trip, now: Date, timeZone: string): string | undefined {
  const segment = trip.segments.find(({ startAt }) => new Date(startAt) > now);
  if (!segment) return undefined;

  const destinationName = getDestinationName(segment);
  if (segment.type === 'hotel') {
    return `Next: hotel in ${destinationName}, ${describeHotel(segment, timeZone).start}`;
  }
  const startTime = formatInZone(segment.startAt, timeZone, 'd MMM HH:mm');
  return `Next: ${NAME_BY_TYPE[segment.type].toLowerCase()} to ${destinationName}, ${startTime}`;
}
