import { randomUUID } from 'node:crypto';
import { buildSegment, buildTrip } from '../../dev/fake-api/builders';
import type { Trip, TripCity } from '../../src/api/generated/types.gen';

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
