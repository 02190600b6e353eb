import { feature } from '@rapideditor/country-coder';
import type { HealthFacts, Mission } from '../../../database/tables/destinations.js';
import { findCountryCode } from '../../locations/borders.js';
import type { CityInput, CountryInput } from '../types.js';
import type { BaselineFiles } from './files.js';

function findHostCountryName(
  { countries }: BaselineFiles,
  hostCode: string | null,
  homeCode: string,
): string | null {
  return hostCode === homeCode
    ? null
    : (countries.find(({ code }) => code === hostCode)?.name ?? null);
}

function listMissions(files: BaselineFiles, code: string): Mission[] {
  return files.embassies
    .filter(({ countryCode }) => countryCode === code)
    .map(({ government, name, city, hostCountryCode, address, phones, email, url }) => {
      const hostCountryName = findHostCountryName(files, hostCountryCode, code);
      return { government, name, city, hostCountryName, address, phones, email, url };
    });
}

function findHealthFacts(files: BaselineFiles, code: string): HealthFacts | undefined {
  const row = files.health.find(({ countryCode }) => countryCode === code);
  if (!row) return undefined;
  const { vaccines, yellowFeverRisk, yellowFeverCertificate, malariaRisk, sourceDate } = row;
  return { vaccines, yellowFeverRisk, yellowFeverCertificate, malariaRisk, sourceDate };
}

export function buildCountryInput(
  row: BaselineFiles['countries'][number],
  files: BaselineFiles,
): Omit<CountryInput, 'analystContent'> {
  const { code, name, aliases, region, subregion, drivingSide, guide } = row;
  return {
    code,
    name,
    aliases,
    region,
    subregion,
    currencyCode: row.currencyCode || null,
    boundaryId: feature(code)?.properties.wikidata ?? null,
    administeredBy: row.administeredBy || null,
    baseline: {
      drivingSide,
      guide,
      missions: listMissions(files, code),
      missionSourceDates: files.embassySourceDates,
      health: findHealthFacts(files, code),
    },
  };
}

export function buildCityInput(
  row: BaselineFiles['cities'][number],
  files: BaselineFiles,
  distancesKm: Record<string, number> = {},
): Omit<CityInput, 'analystContent'> {
  const { geonamesId, countryCode, name, aliases, lat, lon, population, timeZone, isCapital } = row;
  const airports = row.airportCodes
    .flatMap((code) => files.airports.find(({ iataCode }) => iataCode === code) ?? [])
    .map((airport) => ({
      iataCode: airport.iataCode,
      name: airport.name,
      isClosed: airport.isClosed,
      hostCountryName: findHostCountryName(files, findCountryCode(airport), countryCode),
    }));
  const guide = files.cityGuides.find((candidate) => candidate.geonamesId === geonamesId);
  const { region, role, koppenClass } = row;
  const baseline = { region, role, koppenClass, airports, distancesKm, guide };
  return {
    geonamesId,
    countryCode,
    name,
    aliases,
    lat,
    lon,
    population,
    timeZone,
    isCapital,
    baseline,
  };
}
