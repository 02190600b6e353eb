import type { CitySummary, CountrySummary } from '../../api/generated/types.gen';

/** A country or a city, as lists and searches show it. */
export interface Destination {
  kind: 'country' | 'city';
  /** The country's code or the city's id. */
  id: string;
  countryCode: string;
  name: string;
  aliases: string[];
  /** A country's subregion or a city's country. */
  parentName: string;
  region: string;
  riskLevel: number;
}

export type DestinationReference = Pick<Destination, 'kind' | 'id'>;

function createCountryDestination(country: CountrySummary): Destination {
  const { code, name, aliases, subregion, region, riskLevel } = country;
  return {
    kind: 'country',
    id: code,
    countryCode: code,
    name,
    aliases,
    parentName: subregion,
    region,
    riskLevel,
  };
}

export function createCityDestination(city: CitySummary, country: CountrySummary): Destination {
  const { id, countryCode, name, aliases, riskLevel } = city;
  const { name: parentName, region } = country;
  return { kind: 'city', id, countryCode, name, aliases, parentName, region, riskLevel };
}

/** The countries, then the cities, each in the order given. */
export function listDestinations(
  countries: CountrySummary[],
  cities: CitySummary[],
): Destination[] {
  const countryByCode = new Map(countries.map((country) => [country.code, country]));
  const cityDestinations = cities.flatMap((city) => {
    const country = countryByCode.get(city.countryCode);
    return country ? createCityDestination(city, country) : [];
  });
  return [...countries.map(createCountryDestination), ...cityDestinations];
}
