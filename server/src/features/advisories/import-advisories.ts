import type { Transaction } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import type { AdvisoryText } from '../../database/tables/destinations.js';
import { OperatorError } from '../../operator-error.js';
import { extractDate } from '../destinations/provenance.js';
import { loadDestinations, lockDestinations, saveDestinations } from '../destinations/store.js';
import type { ParsedAdvisory, UnmappedEntry } from './parsers/types.js';
import type { NamedAdvisoryFile } from './read-file.js';
import { storeAdvisories, storeAdvisoryTexts } from './store.js';

export interface FileResult {
  path: string;
  generatedAt: string;
  /** The countries whose level, and whose text, was newer than the stored one. */
  levelCountryCodes: string[];
  textCountryCodes: string[];
  unmappedEntries: UnmappedEntry[];
}

export interface LevelChange {
  name: string;
  previousLevel: number;
  riskLevel: number;
  raisedAdvisoryLevel: number | null;
}

export interface ImportResult {
  fileResults: FileResult[];
  levelChanges: LevelChange[];
  changedPageCount: number;
}

type CountryByCode = Awaited<ReturnType<typeof loadCountryByCode>>;

async function loadCountryByCode(database: Database) {
  const countries = await database
    .selectFrom('countries')
    .select(['code', 'name', 'riskLevel', 'raisedAdvisoryLevel'])
    .select((eb) => eb.ref('baseline', '->').key('guide').key('sources').as('guideDates'))
    .orderBy('name')
    .execute();
  return new Map(countries.map((country) => [country.code, country]));
}

/** Leaves out text that is older than the advisory from which the baseline guide is written. */
function listTexts(advisories: ParsedAdvisory[], countryByCode: CountryByCode): AdvisoryText[] {
  return advisories.flatMap(({ countryCode, government, score, publishedAt, url, content }) => {
    const guideDate = countryByCode.get(countryCode)?.guideDates[government] ?? '';
    if (!content || extractDate(publishedAt) < guideDate) return [];
    return { countryCode, government, score, publishedAt, url, content };
  });
}

async function storeFile(
  database: Database,
  file: NamedAdvisoryFile,
  countryByCode: CountryByCode,
): Promise<FileResult> {
  const advisories = file.advisories.filter(({ countryCode }) => countryByCode.has(countryCode));
  const unknownEntries = file.advisories
    .filter(({ countryCode }) => !countryByCode.has(countryCode))
    .map(({ name, countryCode }) => ({ name, reason: `${countryCode} is not a country code` }));
  return {
    path: file.path,
    generatedAt: file.generatedAt,
    levelCountryCodes: await storeAdvisories(database, advisories, 'import'),
    textCountryCodes: await storeAdvisoryTexts(database, listTexts(advisories, countryByCode)),
    unmappedEntries: [...file.unmappedEntries, ...unknownEntries],
  };
}

function listLevelChanges(
  previousByCode: CountryByCode,
  currentByCode: CountryByCode,
): LevelChange[] {
  return [...previousByCode.values()].flatMap((previous) => {
    const { name, riskLevel, raisedAdvisoryLevel } = currentByCode.get(previous.code) ?? previous;
    const isNewlyRaised =
      raisedAdvisoryLevel !== null && raisedAdvisoryLevel !== previous.raisedAdvisoryLevel;
    if (riskLevel === previous.riskLevel && !isNewlyRaised) return [];
    return { name, previousLevel: previous.riskLevel, riskLevel, raisedAdvisoryLevel };
  });
}

/** Stores whatever in `files` is newer than the stored data, and recomposes the affected pages. */
export async function importAdvisories(
  transaction: Transaction<Tables>,
  files: NamedAdvisoryFile[],
): Promise<ImportResult> {
  await lockDestinations(transaction);
  const countryByCode = await loadCountryByCode(transaction);
  if (countryByCode.size === 0) {
    throw new OperatorError(
      'The database has no countries. Run: npm run admin -- seed-destinations',
    );
  }
  const fileResults: FileResult[] = [];
  for (const file of files) fileResults.push(await storeFile(transaction, file, countryByCode));

  const changedCodes = new Set(
    fileResults.flatMap((result) => [...result.levelCountryCodes, ...result.textCountryCodes]),
  );
  if (changedCodes.size === 0) return { fileResults, levelChanges: [], changedPageCount: 0 };

  const destinations = await loadDestinations(transaction, [...changedCodes]);
  const changedPageCount = await saveDestinations(transaction, destinations);
  const levelChanges = listLevelChanges(countryByCode, await loadCountryByCode(transaction));
  return { fileResults, levelChanges, changedPageCount };
}
