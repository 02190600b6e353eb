import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { parseDocument } from 'yaml';
import { readCsvFile } from '../../../imports/csv-file.js';
import { ImportError } from '../../../imports/import-error.js';
import { readTextFile } from '../../../imports/text-file.js';
import * as schemas from './schemas.js';

export const DATA_DIRECTORY = fileURLToPath(new URL('../../../../data', import.meta.url));

export type BaselineFiles = Awaited<ReturnType<typeof readBaselineFiles>>;

async function readYamlFile<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const document = parseDocument(await readTextFile(path));
  const syntaxErrors = document.errors.map(({ message }) => message);
  if (syntaxErrors.length > 0) throw new ImportError(syntaxErrors, path);

  const result = v.safeParse(schema, document.toJS());
  if (result.success) return result.output;
  const errors = result.issues.map(
    (issue) => `${v.getDotPath(issue) ?? 'Top level'}: ${issue.message}`,
  );
  throw new ImportError(errors, path);
}

async function readCountries(directory: string) {
  const rows = await readCsvFile(join(directory, 'countries.csv'), schemas.countryRowSchema);
  return Promise.all(
    rows.map(async (row) => {
      const guidePath = join(directory, 'country-guides', `${row.code}.yaml`);
      return { ...row, guide: await readYamlFile(guidePath, schemas.countryGuideSchema) };
    }),
  );
}

async function readCityGuides(guideDirectory: string) {
  const fileNames = (await readdir(guideDirectory)).filter((name) => name.endsWith('.yaml'));
  return Promise.all(
    fileNames.map((name) => readYamlFile(join(guideDirectory, name), schemas.cityGuideSchema)),
  );
}

export function readBaselineAdvisories(directory = DATA_DIRECTORY) {
  return readCsvFile(join(directory, 'advisories.csv'), schemas.advisoryRowSchema);
}

export async function readBaselineFiles(directory: string) {
  return {
    countries: await readCountries(directory),
    cities: await readCsvFile(join(directory, 'cities.csv'), schemas.cityRowSchema),
    cityGuides: await readCityGuides(join(directory, 'city-guides')),
    airports: await readCsvFile(join(directory, 'airports.csv'), schemas.airportRowSchema),
    advisories: await readBaselineAdvisories(directory),
    embassies: await readCsvFile(join(directory, 'embassies.csv'), schemas.embassyRowSchema),
    embassySourceDates: await readYamlFile(
      join(directory, 'embassy-sources.yaml'),
      schemas.sourceDatesSchema,
    ),
    health: await readCsvFile(join(directory, 'health.csv'), schemas.healthRowSchema),
  };
}
