import type { Destination } from './destination';
import { normalizeName } from './search';

export interface DestinationGroup {
  title: string;
  destinations: Destination[];
}

function groupDestinations(
  destinations: Destination[],
  getTitle: (destination: Destination) => string,
): DestinationGroup[] {
  const groupByTitle = new Map<string, DestinationGroup>();
  for (const destination of destinations) {
    const title = getTitle(destination);
    const group = groupByTitle.get(title) ?? { title, destinations: [] };
    group.destinations.push(destination);
    groupByTitle.set(title, group);
  }
  return [...groupByTitle.values()];
}

/** Groups from A to Z. Accents are ignored, so the Åland Islands stand under A. */
export function groupByInitial(destinations: Destination[]): DestinationGroup[] {
  const collator = new Intl.Collator('en');
  const sortedDestinations = [...destinations].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
  return groupDestinations(sortedDestinations, ({ name }) =>
    normalizeName(name).charAt(0).toUpperCase(),
  );
}

/** The region with the most destinations comes first. */
export function listRegions(destinations: Destination[]): string[] {
  return groupDestinations(destinations, ({ region }) => region)
    .sort((first, second) => second.destinations.length - first.destinations.length)
    .map(({ title }) => title);
}
