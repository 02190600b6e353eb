import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { AdvisoryText, StoredAdvisory } from '../../database/tables/destinations.js';

/**
 * Stores the advisories that are newer than the stored ones, and returns their country codes. The
 * stricter of two imports with the same time wins, so that their order does not matter.
 */
export async function storeAdvisories(
  database: Database,
  advisories: Omit<StoredAdvisory, 'origin'>[],
  origin: StoredAdvisory['origin'],
): Promise<string[]> {
  if (advisories.length === 0) return [];
  const isNewer = sql`excluded.published_at > advisories.published_at`;
  const isStricterImport = sql`advisories.origin = 'import'
    and (excluded.published_at, excluded.score, excluded.has_regional_warning)
      > (advisories.published_at, advisories.score, advisories.has_regional_warning)`;
  const isBaselineCorrection = sql`excluded.origin = 'baseline' and advisories.origin = 'baseline'`;
  const storedRows = await database
    .insertInto('advisories')
    .values(
      advisories.map(
        ({ countryCode, government, score, hasRegionalWarning, publishedAt, url }) => ({
          countryCode,
          government,
          score,
          hasRegionalWarning,
          publishedAt,
          url,
          origin,
        }),
      ),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['countryCode', 'government'])
        .doUpdateSet((eb) => ({
          score: eb.ref('excluded.score'),
          hasRegionalWarning: eb.ref('excluded.hasRegionalWarning'),
          publishedAt: eb.ref('excluded.publishedAt'),
          url: eb.ref('excluded.url'),
          origin,
        }))
        .where(sql<boolean>`${isNewer} or (${isStricterImport}) or (${isBaselineCorrection})`),
    )
    .returning('countryCode')
    .execute();
  return storedRows.map(({ countryCode }) => countryCode);
}

/** Stores the texts that are newer than the stored ones, and returns their country codes. */
export async function storeAdvisoryTexts(
  database: Database,
  texts: AdvisoryText[],
): Promise<string[]> {
  if (texts.length === 0) return [];
  const isNewer = sql<boolean>`(excluded.published_at, excluded.score, excluded.content)
    > (advisory_texts.published_at, advisory_texts.score, advisory_texts.content)`;
  const storedRows = await database
    .insertInto('advisoryTexts')
    .values(texts)
    .onConflict((conflict) =>
      conflict
        .columns(['countryCode', 'government'])
        .doUpdateSet((eb) => ({
          score: eb.ref('excluded.score'),
          publishedAt: eb.ref('excluded.publishedAt'),
          url: eb.ref('excluded.url'),
          content: eb.ref('excluded.content'),
        }))
        .where(isNewer),
    )
    .returning('countryCode')
    .execute();
  return storedRows.map(({ countryCode }) => countryCode);
}
