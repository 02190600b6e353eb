import type { Database } from '../../database/connection.js';
import type { AnalystContent } from '../../database/tables/destinations.js';
import { ImportError } from '../../imports/import-error.js';
import { storeAdvisories } from '../advisories/store.js';
import { measureCityDistances } from './baseline/distances.js';
import { DATA_DIRECTORY, readBaselineFiles, type BaselineFiles } from './baseline/files.js';
import { buildCityInput, buildCountryInput } from './baseline/inputs.js';
import { listReferenceErrors } from './baseline/references.js';
import { createCountryContexts, lockDestinations, saveDestinations } from './store.js';
import type { CityInput, CountryInput } from './types.js';

const NO_ANALYST_CONTENT: AnalystContent = { sections: {} };

async function buildCountryInputs(
  database: Database,
  files: BaselineFiles,
): Promise<CountryInput[]> {
  const storedRows = await database
    .selectFrom('countries')
    .select(['code', 'analystContent'])
    .execute();
  const contentByCode = new Map(storedRows.map((row) => [row.code, row.analystContent]));
  return files.countries.map((row) => ({
    ...buildCountryInput(row, files),
    analystContent: contentByCode.get(row.code) ?? NO_ANALYST_CONTENT,
  }));
}

async function buildCityInputs(database: Database, files: BaselineFiles): Promise<CityInput[]> {
  const storedRows = await database
    .selectFrom('cities')
    .select(['geonamesId', 'analystContent'])
    .execute();
  const contentById = new Map(storedRows.map((row) => [row.geonamesId, row.analystContent]));
  const distancesById = await measureCityDistances(database, files);
  return files.cities.map((row) => ({
    ...buildCityInput(row, files, distancesById.get(row.geonamesId)),
    analystContent: contentById.get(row.geonamesId) ?? NO_ANALYST_CONTENT,
  }));
}

/** Loads the baseline content. City ids, analysts' work and newer imports are kept. */
export async function seedDestinations(database: Database, directory = DATA_DIRECTORY) {
  const files = await readBaselineFiles(directory);
  const errors = listReferenceErrors(files);
  if (errors.length > 0) throw new ImportError(errors, directory);

  return database.transaction().execute(async (transaction) => {
    await lockDestinations(transaction);
    await storeAdvisories(transaction, files.advisories, 'baseline');
    const countries = await buildCountryInputs(transaction, files);
    const cities = await buildCityInputs(transaction, files);
    const contexts = await createCountryContexts(transaction, countries);
    const changedPageCount = await saveDestinations(transaction, { contexts, cities });
    return { countryCount: countries.length, cityCount: cities.length, changedPageCount };
  });
}
