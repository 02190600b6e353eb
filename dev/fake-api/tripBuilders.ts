import { randomUUID } from 'node:crypto';
import type { Trip, TripCity, TripSegment } from '../../src/api/generated/types.gen';

export function buildSegment(overrides: Partial<TripSegment> = {}): TripSegment {
  return {
    type: 'flight',
    fromText: 'London',
    toText: 'Nairobi',
    startAt: '2099-03-12T10:05:00.000Z',
    endAt: '2099-03-12T18:40:00.000Z',
    cityId: overrides.city?.id ?? null,
    city: null,
    originCity: null,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    title: 'East Africa supplier visits',
    startDate: '2099-03-12',
    endDate: '2099-03-18',
    activeUntil: '2099-03-18T21:00:00.000Z',
    segments: [buildSegment()],
    ...overrides,
  };
}

function buildTripCity(
  name: string,
  countryCode: string,
  timeZone: string,
  riskLevel: number,
): TripCity {
  return { id: randomUUID(), name, countryCode, timeZone, riskLevel };
}

export const KIGALI = buildTripCity('Kigali', 'RW', 'Africa/Kigali', 2);
export const LONDON = buildTripCity('London', 'GB', 'Europe/London', 2);
export const NAIROBI = buildTripCity('Nairobi', 'KE', 'Africa/Nairobi', 3);
export const TOKYO = buildTripCity('Tokyo', 'JP', 'Asia/Tokyo', 1);

/** A future trip with one flight to each of `cities`. */
export function buildTripTo(cities: TripCity[], overrides: Partial<Trip> = {}): Trip {
  return buildTrip({ segments: cities.map((city) => buildSegment({ city })), ...overrides });
}
