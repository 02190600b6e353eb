import type { BaselineFiles } from './files.js';

type Key = string | number;

/** Reports each of `references` that does not occur exactly once in `keys`. */
function listKeyErrors(source: string, references: Key[], target: string, keys: Key[]): string[] {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...new Set(references)]
    .filter((reference) => counts.get(reference) !== 1)
    .map(
      (reference) =>
        `${source}: "${reference}" must match one row of ${target}, matches ${counts.get(reference) ?? 0}`,
    );
}

/** Checks the keys of the files, and the references between them. */
export function listReferenceErrors(files: BaselineFiles): string[] {
  const { countries, cities, cityGuides, airports, advisories, embassies, health } = files;
  const countryCodes = countries.map(({ code }) => code);
  const cityIds = cities.map(({ geonamesId }) => geonamesId);
  const advisoryKeys = advisories.map((row) => `${row.countryCode} ${row.government}`);
  const countryReferences = {
    'countries.csv': [...countryCodes, ...countries.flatMap((row) => row.administeredBy || [])],
    'cities.csv': cities.map((row) => row.countryCode),
    'advisories.csv': advisories.map((row) => row.countryCode),
    'embassies.csv': embassies.flatMap((row) => [row.countryCode, row.hostCountryCode]),
    'health.csv': health.map((row) => row.countryCode),
  };
  const advisedCodes = new Set(countryReferences['advisories.csv']);

  return [
    ...Object.entries(countryReferences).flatMap(([source, references]) =>
      listKeyErrors(source, references, 'countries.csv', countryCodes),
    ),
    ...listKeyErrors('advisories.csv', advisoryKeys, 'advisories.csv', advisoryKeys),
    ...listKeyErrors('cities.csv', cityIds, 'cities.csv', cityIds),
    ...listKeyErrors(
      'city-guides',
      cityGuides.map(({ geonamesId }) => geonamesId),
      'cities.csv',
      cityIds,
    ),
    ...listKeyErrors(
      'cities.csv',
      cities.flatMap(({ airportCodes }) => airportCodes),
      'airports.csv',
      airports.map(({ iataCode }) => iataCode),
    ),
    ...countries.flatMap(({ code, guide }) =>
      listKeyErrors(
        `country-guides/${code}.yaml`,
        guide.regionalWarnings.flatMap((warning) => warning.cities),
        'cities.csv',
        cities.filter(({ countryCode }) => countryCode === code).map(({ name }) => name),
      ),
    ),
    ...countries
      .filter(
        ({ code, administeredBy }) => !advisedCodes.has(code) && !advisedCodes.has(administeredBy),
      )
      .map(
        ({ code }) =>
          `countries.csv: "${code}" needs an advisory, or an administered_by that has one`,
      ),
  ];
}
