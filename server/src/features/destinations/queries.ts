import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { buildJsonArray, buildJsonObject } from '../../database/json.js';
import { prepareQuery, type ParameterFactory } from '../../database/prepared-query.js';
import { ApiError } from '../../http/errors.js';
import type {
  City,
  CitySummary,
  ContentReview,
  Country,
  CountrySummary,
} from '../../http/generated/types.gen.js';
import { ACTIVE_STATUSES, selectLatestSummaries } from '../incidents/summary.js';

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

const hasAnalystLevel = sql<boolean>`analyst_content ? 'level'`;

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

const queryCountry = prepareQuery((database, parameter: ParameterFactory<{ code: string }>) => {
  const cityJson = buildJsonObject(
    CITY_SUMMARY_COLUMNS.map((column) => `cities.${column}` as const),
  );
  const cityOrder = sql`is_capital desc, population desc, geonames_id`;
  const cities = database
    .selectFrom('cities')
    .select(buildJsonArray<CitySummary>(cityJson, cityOrder).as('items'))
    .where('countryCode', '=', parameter('code'));

  // A prepared plan can use the partial index only if the statuses are literals.
  const statuses = ACTIVE_STATUSES.map((status) => sql.lit(status));
  const incidents = database
    .selectFrom('incidents')
    .where('countryCode', '=', parameter('code'))
    .where('status', 'in', statuses);
  const incidentCount = incidents.select(sql<number>`count(*)::integer`.as('count'));
  const latestIncidents = selectLatestSummaries(database, incidents, MAX_ACTIVE_INCIDENT_COUNT);

  return database
    .selectFrom('countries')
    .select([
      ...COUNTRY_SUMMARY_COLUMNS,
      ...PAGE_COLUMNS,
      'emergencyNumbers',
      'advisorySummaries as advisories',
      hasAnalystLevel.as('hasAnalystLevel'),
      cities.$asScalar().$notNull().as('cities'),
      incidentCount.$asScalar().$notNull().as('activeIncidentCount'),
      latestIncidents.$asScalar().$notNull().as('activeIncidents'),
    ])
    .where('code', '=', parameter('code'));
});

export async function getCountry(database: Database, code: string): Promise<Country> {
  const country = await queryCountry(database, { code });
  if (!country) throw new ApiError('not_found');
  return country;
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
