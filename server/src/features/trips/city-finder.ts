import type { Database } from '../../database/connection.js';
import { normalizeName } from './names.js';

/** Matches "LHR", "lhr" and "Heathrow (LHR)". "Goa" is a name, although GOA is Genoa's airport. */
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$|^[a-z]{3}$|(?<=\()[A-Z]{3}(?=\)$)/;

/** The city that an airport code stands for, where the order by population picks a neighbour. */
const CITY_NAME_BY_AIRPORT_CODE: Record<string, string> = {
  AKR: 'Akure',
  EBL: 'Erbil',
  FSZ: 'Shizuoka',
  HZA: 'Heze',
  ISB: 'Islamabad',
  IXR: 'Ranchi',
  JJN: 'Quanzhou',
  MAN: 'Manchester',
  NJF: 'Najaf',
  NRT: 'Tokyo',
  SXM: 'Philipsburg',
  TLV: 'Tel Aviv',
  TRV: 'Thiruvananthapuram',
  VLN: 'Valencia',
  YLX: 'Yulin',
  YTY: 'Yangzhou',
};

function listCities(database: Database) {
  return database
    .selectFrom('cities')
    .innerJoin('countries', 'countries.code', 'cities.countryCode')
    .select([
      'cities.id',
      'cities.name',
      'cities.aliases',
      'cities.airportCodes',
      'cities.timeZone',
      'cities.countryCode',
      'countries.name as countryName',
      'countries.aliases as countryAliases',
    ])
    .orderBy('cities.population', 'desc')
    .execute();
}

export type City = Awaited<ReturnType<typeof listCities>>[number];

/** Returns every city that `text` can mean. */
export type CityFinder = (text: string) => City[];

/** Each name and alias of the city, alone and followed by each name of its country. */
function listNameKeys(city: City): string[] {
  const suffixes = ['', city.countryCode, city.countryName, ...city.countryAliases];
  return [city.name, ...city.aliases].flatMap((name) =>
    suffixes.map((suffix) => normalizeName(`${name} ${suffix}`)),
  );
}

function indexCities(cities: City[], listKeys: (city: City) => string[]): Map<string, City[]> {
  const citiesByKey = new Map<string, City[]>();
  for (const city of cities) {
    for (const key of new Set(listKeys(city))) {
      citiesByKey.set(key, [...(citiesByKey.get(key) ?? []), city]);
    }
  }
  return citiesByKey;
}

/** `cities` are those that the airport serves, largest first. */
function selectAirportCity(code: string, cities: City[]): City | undefined {
  return (
    cities.find(({ name }) => name === CITY_NAME_BY_AIRPORT_CODE[code]) ??
    cities.find(({ airportCodes }) => airportCodes[0] === code) ??
    cities[0]
  );
}

export async function createCityFinder(database: Database): Promise<CityFinder> {
  const cities = await listCities(database);
  const citiesByName = indexCities(cities, listNameKeys);
  const citiesByAirportCode = indexCities(cities, ({ airportCodes }) => airportCodes);

  return (text) => {
    const namedCities = citiesByName.get(normalizeName(text));
    if (namedCities) return namedCities;

    const code = AIRPORT_CODE_PATTERN.exec(text)?.[0].toUpperCase();
    const airportCity = code && selectAirportCity(code, citiesByAirportCode.get(code) ?? []);
    return airportCity ? [airportCity] : [];
  };
}
