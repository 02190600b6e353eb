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

/** For example, "Kenya, Rwanda and Uganda". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
