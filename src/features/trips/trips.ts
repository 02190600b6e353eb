import type { Trip, TripCity } from '../../api/generated/types.gen';

export function isTripActive(trip: Trip, now: Date): boolean {
  return now < new Date(trip.activeUntil);
}

/** Active trips come soonest first. Past trips come latest first. */
export function partitionTrips(trips: Trip[], now: Date) {
  const sortedTrips = [...trips].sort(
    (first, second) => Date.parse(first.startDate) - Date.parse(second.startDate),
  );
  return {
    activeTrips: sortedTrips.filter((trip) => isTripActive(trip, now)),
    pastTrips: sortedTrips.filter((trip) => !isTripActive(trip, now)).reverse(),
  };
}

/** The cities that a trip visits, each once. The journey home adds no destination. */
export function listTripCities({ segments }: Trip): TripCity[] {
  const homeCity = segments[0]?.originCity;
  const isRoundTrip = segments.length > 1 && homeCity && segments.at(-1)?.city?.id === homeCity.id;
  const visits = isRoundTrip ? segments.slice(0, -1) : segments;
  const cities = visits.flatMap(({ city }) => city ?? []);
  return [...new Map(cities.map((city) => [city.id, city])).values()];
}

export function listTripCountryCodes(trips: Trip[]): string[] {
  return [...new Set(trips.flatMap(listTripCities).map(({ countryCode }) => countryCode))];
}

/** The highest level among the trip's cities, or undefined if it has none. */
export function getTripRiskLevel(trip: Trip): number | undefined {
  const levels = listTripCities(trip).map(({ riskLevel }) => riskLevel);
  return levels.length > 0 ? Math.max(...levels) : undefined;
}
