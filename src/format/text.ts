export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** For example, "1 alert" or "1,284 alerts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'Under 1 km' : `${formatNumber(Math.round(distanceKm))} km`;
}

export function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
