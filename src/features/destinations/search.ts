import type { Destination } from './destination';

/** A destination with its names normalised, so that a keystroke only compares strings. */
interface SearchEntry {
  destination: Destination;
  name: string;
  aliases: string[];
  /** For a query such as "London, Canada". */
  qualifiedName: string;
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };

/** From the best kind of match to the worst. */
const MATCHERS: ((entry: SearchEntry, query: string) => boolean)[] = [
  ({ name }, query) => name === query,
  ({ aliases }, query) => aliases.includes(query),
  ({ name }, query) => name.startsWith(query),
  ({ name }, query) => name.includes(` ${query}`),
  ({ aliases }, query) => aliases.some((alias) => ` ${alias}`.includes(` ${query}`)),
  ({ qualifiedName }, query) => qualifiedName.startsWith(query),
  ({ name }, query) => name.includes(query),
];

/** Removes case, accents and punctuation: "St. John’s" becomes "saint johns". */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .replace(/[^a-z]/g, (character) => ASCII_BY_LETTER[character] ?? character)
    .replace(/[\s,()-]+/g, ' ')
    .replace(/\bst /g, 'saint ')
    .trim();
}

export function createSearchIndex(destinations: Destination[]): SearchEntry[] {
  return destinations.map((destination) => ({
    destination,
    name: normalizeName(destination.name),
    aliases: destination.aliases.map(normalizeName),
    qualifiedName: normalizeName(`${destination.name} ${destination.parentName}`),
  }));
}

/** Returns the best matches first. Equal matches keep the order of `index`. */
export function searchDestinations(index: SearchEntry[], searchText: string): Destination[] {
  const query = normalizeName(searchText);
  return index
    .map((entry) => ({ entry, rank: MATCHERS.findIndex((isMatch) => isMatch(entry, query)) }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry.destination);
}
