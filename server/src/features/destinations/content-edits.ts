import type { Database } from '../../database/connection.js';
import type { AnalystContent } from '../../database/tables/destinations.js';
import { ApiError } from '../../http/errors.js';
import type {
  ContentPatch,
  ContentRevision,
  SectionEdits,
  SectionKey,
} from '../../http/generated/types.gen.js';
import { listAdvisoryKeys } from './levels.js';
import { extractDate } from './provenance.js';
import { loadDestinations, lockDestinations, saveDestinations } from './store.js';

interface Page extends ContentRevision {
  countryCode: string;
  geonamesId?: number;
  sections: SectionEdits;
  analystContent: AnalystContent;
}

const PAGE_COLUMNS = ['revision', 'riskLevel', 'updatedAt', 'sections', 'analystContent'] as const;
// jsonb cannot hold one.
const UNPAIRED_SURROGATE = /\p{Surrogate}/u;

function getPage(database: Database, { countryCode, cityId }: ContentPatch): Promise<Page> {
  const createNotFoundError = () => new ApiError('not_found');
  if (countryCode && !cityId) {
    return database
      .selectFrom('countries')
      .select([...PAGE_COLUMNS, 'code as countryCode'])
      .where('code', '=', countryCode)
      .executeTakeFirstOrThrow(createNotFoundError);
  }
  if (cityId && !countryCode) {
    return database
      .selectFrom('cities')
      .select([...PAGE_COLUMNS, 'countryCode', 'geonamesId'])
      .where('id', '=', cityId)
      .executeTakeFirstOrThrow(createNotFoundError);
  }
  throw new ApiError('invalid_request', 'Exactly one of countryCode and cityId is required');
}

function patchSections(
  page: Page,
  { sections = {}, confirmedSections = [], restoredSections = [] }: ContentPatch,
  date: string,
): AnalystContent['sections'] {
  const analystSections = { ...page.analystContent.sections };
  for (const key of restoredSections) delete analystSections[key];
  for (const key of [...confirmedSections, ...(Object.keys(sections) as SectionKey[])]) {
    const currentText = page.sections[key];
    if (currentText === undefined) {
      throw new ApiError('invalid_request', `${key} is not a section of this destination`);
    }
    const text = sections[key] ?? currentText;
    if (UNPAIRED_SURROGATE.test(text)) {
      throw new ApiError('invalid_request', `${key} must not contain an unpaired surrogate`);
    }
    const isEdited = text !== currentText || analystSections[key]?.action === 'edited';
    analystSections[key] = { action: isEdited ? 'edited' : 'confirmed', text, date };
  }
  return analystSections;
}

function patchAnalystContent(
  page: Page,
  patch: ContentPatch,
  seenAdvisoryKeys: string[],
): AnalystContent {
  const date = extractDate(new Date().toISOString());
  const sections = patchSections(page, patch, date);
  const { riskLevel } = patch;
  if (riskLevel === undefined) return { ...page.analystContent, sections };
  if (riskLevel === null) return { sections };
  return { level: { riskLevel, date, seenAdvisoryKeys }, sections };
}

/** Recomposes the whole country, because its cities and territories follow its level. */
async function savePatch(database: Database, page: Page, patch: ContentPatch): Promise<void> {
  const { contexts, cities } = await loadDestinations(database, [page.countryCode]);
  const context = contexts.find(({ country }) => country.code === page.countryCode);
  if (!context) throw new ApiError('not_found');

  const target = cities.find(({ geonamesId }) => geonamesId === page.geonamesId) ?? context.country;
  target.analystContent = patchAnalystContent(page, patch, listAdvisoryKeys(context));
  await saveDestinations(database, { contexts, cities });
}

export function updateContent(
  database: Database,
  authorId: string,
  patch: ContentPatch,
): Promise<ContentRevision> {
  const { countryCode, cityId, revision: expectedRevision, ...changes } = patch;
  return database.transaction().execute(async (transaction) => {
    await lockDestinations(transaction);
    const page = await getPage(transaction, patch);
    if (page.revision !== expectedRevision) {
      throw new ApiError(
        'stale_revision',
        `revision must be ${page.revision}, received ${expectedRevision}`,
      );
    }

    await savePatch(transaction, page, patch);
    const { revision, riskLevel, updatedAt } = await getPage(transaction, patch);
    if (revision !== expectedRevision) {
      await transaction
        .insertInto('contentEdits')
        .values({ countryCode, cityId, revision, changes, authorId })
        .execute();
    }
    return { revision, riskLevel, updatedAt };
  });
}
