import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type {
  City,
  CitySummary,
  ContentReview,
  Country,
  CountrySummary,
} from '../../http/generated/types.gen.js';
import { ACTIVE_STATUSES, INCIDENT_SUMMARY_COLUMNS } from '../incidents/summary.js';

const MAX_ACTIVE_INCIDENT_COUNT = 20;
const MAX_REVIEW_COUNT = 100;

const COUNTRY_SUMMARY_COLUMNS = [
  'code',
  'name',
  'aliases',
  'region',
  'subregion',
  'riskLevel',
  'updatedAt',
] as const;
const CITY_SUMMARY_COLUMNS = [
  'id',
  'countryCode',
  'name',
  'aliases',
  'lat',
  'lon',
  'riskLevel',
] as const;
const PAGE_COLUMNS = [
  'revision',
  'levelProvenance',
  'raisedAdvisoryLevel',
  'sections',
  'sectionProvenance',
] as const;

const hasAnalystLevel = sql<boolean>`cities.analyst_content ? 'level'`;

export async function listCountries(database: Database): Promise<CountrySummary[]> {
  const countries = await database
    .selectFrom('countries')
    .select(COUNTRY_SUMMARY_COLUMNS)
    .execute();
  // The database's own collation may put "Åland Islands" last.
  return countries.sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function listCities(database: Database): Promise<CitySummary[]> {
  return database
    .selectFrom('cities')
    .select(CITY_SUMMARY_COLUMNS)
    .orderBy('population', 'desc')
    .orderBy('geonamesId')
    .execute();
}

export async function getCountry(database: Database, code: string): Promise<Country> {
  const citySummary = jsonBuildObject(
    Object.fromEntries(CITY_SUMMARY_COLUMNS.map((column) => [column, sql.ref(`cities.${column}`)])),
  );
  const cities = sql<CitySummary[]>`(
    select coalesce(json_agg(${citySummary} order by is_capital desc, population desc, geonames_id), '[]')
    from cities where country_code = ${code})`;
  const incidentQuery = database
    .selectFrom('incidents')
    .where('countryCode', '=', code)
    .where('status', 'in', ACTIVE_STATUSES);
  const incidentCount = incidentQuery.select(sql<number>`count(*)::integer`.as('count'));

  const country = await database
    .selectFrom('countries')
    .select([
      ...COUNTRY_SUMMARY_COLUMNS,
      ...PAGE_COLUMNS,
      'emergencyNumbers',
      'advisorySummaries as advisories',
    ])
    .select([cities.as('cities'), incidentCount.$asScalar().$notNull().as('activeIncidentCount')])
    .where('code', '=', code)
    .executeTakeFirst();
  if (!country) throw new ApiError('not_found');
  if (country.activeIncidentCount === 0) return { ...country, activeIncidents: [] };

  const activeIncidents = await incidentQuery
    .select(INCIDENT_SUMMARY_COLUMNS)
    .orderBy('updatedAt', 'desc')
    .orderBy('id')
    .limit(MAX_ACTIVE_INCIDENT_COUNT)
    .execute();
  return { ...country, activeIncidents };
}

export async function getCity(database: Database, id: string): Promise<City> {
  const city = await database
    .selectFrom('cities')
    .innerJoin(
      (eb) =>
        eb
          .selectFrom('countries')
          .select(['code', 'name as countryName', 'currencyCode', 'emergencyNumbers'])
          .as('country'),
      (join) => join.onRef('country.code', '=', 'cities.countryCode'),
    )
    .select([...CITY_SUMMARY_COLUMNS, ...PAGE_COLUMNS])
    .select(['isCapital', 'timeZone', 'mainAirportCode', 'updatedAt'])
    .select(['countryName', 'currencyCode', 'emergencyNumbers'])
    .select(hasAnalystLevel.as('hasAnalystLevel'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!city) throw new ApiError('not_found');
  return city;
}

export function listContentReviews(database: Database): Promise<ContentReview[]> {
  const countries = database
    .selectFrom('countries')
    .select(['code as countryCode', sql<string | null>`null::uuid`.as('cityId')])
    .select(['name', 'riskLevel', 'unreviewedSectionCount', 'raisedAdvisoryLevel'])
    .select(sql<number | null>`null::integer`.as('population'));
  // A city that follows its country needs no decision of its own about a raised advisory.
  const cityRaisedLevel = sql<
    number | null
  >`case when ${hasAnalystLevel} then raised_advisory_level end`;
  const cities = database
    .selectFrom('cities')
    .select(['countryCode', 'id as cityId', 'name', 'riskLevel', 'unreviewedSectionCount'])
    .select([cityRaisedLevel.as('raisedAdvisoryLevel'), 'population']);

  return database
    .selectFrom(countries.unionAll(cities).as('destinations'))
    .select([
      'countryCode',
      'cityId',
      'name',
      'riskLevel',
      'raisedAdvisoryLevel',
      'unreviewedSectionCount',
    ])
    .where((eb) => eb('raisedAdvisoryLevel', 'is not', null).or('unreviewedSectionCount', '>', 0))
    .orderBy('raisedAdvisoryLevel', (order) => order.desc().nullsLast())
    .orderBy('riskLevel', 'desc')
    .orderBy('population', (order) => order.desc().nullsFirst())
    .orderBy('name')
    .limit(MAX_REVIEW_COUNT)
    .execute();
}
