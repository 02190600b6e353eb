import { sql, type Insertable, type Transaction } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import { resolveCityLevel, resolveCountryLevel } from './levels.js';
import { composeCitySections } from './sections/city.js';
import { composeCountrySections } from './sections/country.js';
import { buildSectionColumns } from './sections/section.js';
import {
  CITY_INPUT_COLUMNS,
  COUNTRY_INPUT_COLUMNS,
  type CityInput,
  type CountryContext,
  type CountryInput,
} from './types.js';
import { listAdvisorySummaries } from './warnings.js';

// A statement takes at most 65,535 parameters.
const CITY_BATCH_SIZE = 500;

/** Serialises seeding, imports and edits, each of which recomposes pages from the others' data. */
export async function lockDestinations(transaction: Transaction<Tables>): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('destinations'))`.execute(transaction);
}

/** Adds the stored advisories to `countries`, which must include each territory's state. */
export async function createCountryContexts(
  database: Database,
  countries: CountryInput[],
): Promise<CountryContext[]> {
  const isSelected = sql<boolean>`country_code = any(${countries.map(({ code }) => code)})`;
  const advisories = await database
    .selectFrom('advisories')
    .selectAll()
    .where(isSelected)
    .orderBy('government')
    .execute();
  const texts = await database
    .selectFrom('advisoryTexts')
    .selectAll()
    .where(isSelected)
    .orderBy('government')
    .execute();

  const contexts = countries.map((country) => ({
    country,
    advisories: advisories.filter(({ countryCode }) => countryCode === country.code),
    texts: texts.filter(({ countryCode }) => countryCode === country.code),
  }));
  return contexts.map((context) =>
    context.advisories.length > 0
      ? context
      : {
          ...context,
          parent: contexts.find(({ country }) => country.code === context.country.administeredBy),
        },
  );
}

/** Loads the given countries, their territories and administering states, and all their cities. */
export async function loadDestinations(database: Database, countryCodes: string[]) {
  const countries = await database
    .selectFrom('countries')
    .select(COUNTRY_INPUT_COLUMNS)
    .where((eb) =>
      eb.or([
        eb('code', 'in', countryCodes),
        eb('administeredBy', 'in', countryCodes),
        eb(
          'code',
          'in',
          eb.selectFrom('countries').select('administeredBy').where('code', 'in', countryCodes),
        ),
      ]),
    )
    .execute();
  const cities = await database
    .selectFrom('cities')
    .select(CITY_INPUT_COLUMNS)
    .where(
      'countryCode',
      'in',
      countries.map(({ code }) => code),
    )
    .execute();
  return { contexts: await createCountryContexts(database, countries), cities };
}

function buildCountryRow(context: CountryContext): Insertable<Tables['countries']> {
  const { country } = context;
  return {
    ...country,
    ...resolveCountryLevel(context),
    ...buildSectionColumns(composeCountrySections(context), country.analystContent),
    advisorySummaries: JSON.stringify(listAdvisorySummaries(context)),
    emergencyNumbers: JSON.stringify(country.baseline.guide.emergencyNumbers),
  };
}

function buildCityRow(city: CityInput, context: CountryContext): Insertable<Tables['cities']> {
  const { airports } = city.baseline;
  return {
    ...city,
    ...resolveCityLevel(city, context),
    ...buildSectionColumns(composeCitySections(city, context), city.analystContent),
    airportCodes: airports.map(({ iataCode }) => iataCode),
    mainAirportCode: airports.find(({ isClosed }) => !isClosed)?.iataCode ?? null,
  };
}

/** An unchanged row keeps its `revision` and `updatedAt`, and so its ETag. */
async function upsertPages(
  database: Database,
  table: 'countries' | 'cities',
  rows: Insertable<Tables[typeof table]>[],
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const buildTuple = (alias: string) =>
    sql`(${sql.join(columns.map((column) => sql.ref(`${alias}.${column}`)))})`;
  const changedRows = await database
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column(table === 'countries' ? 'code' : 'geonamesId')
        .doUpdateSet({
          ...Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)])),
          revision: sql`${sql.ref(`${table}.revision`)} + 1`,
          updatedAt: sql`statement_timestamp()`,
        })
        .where(buildTuple(table), 'is distinct from', buildTuple('excluded')),
    )
    .returning('revision')
    .execute();
  return changedRows.length;
}

/** Composes and stores the pages of `contexts` and `cities`. Returns how many changed. */
export async function saveDestinations(
  database: Database,
  { contexts, cities }: { contexts: CountryContext[]; cities: CityInput[] },
): Promise<number> {
  let changedPageCount = await upsertPages(database, 'countries', contexts.map(buildCountryRow));
  const cityRows = contexts.flatMap((context) =>
    cities
      .filter(({ countryCode }) => countryCode === context.country.code)
      .map((city) => buildCityRow(city, context)),
  );
  for (let index = 0; index < cityRows.length; index += CITY_BATCH_SIZE) {
    changedPageCount += await upsertPages(
      database,
      'cities',
      cityRows.slice(index, index + CITY_BATCH_SIZE),
    );
  }
  return changedPageCount;
}
