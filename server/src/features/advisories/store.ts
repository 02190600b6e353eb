import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { StoredAdvisory } from '../../database/tables/destinations.js';

/**
 * Stores the advisories that are newer than the stored ones, and returns their country codes. The
 * stricter of two with the same time wins, so that the order of imports does not matter.
 */
export async function storeAdvisories(
  database: Database,
  advisories: Omit<StoredAdvisory, 'origin'>[],
  origin: StoredAdvisory['origin'],
): Promise<string[]> {
  const isNewer = sql`(excluded.published_at, excluded.score, excluded.has_regional_warning)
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
        .where(sql<boolean>`${isNewer} or (${isBaselineCorrection})`),
    )
    .returning('countryCode')
    .execute();
  return storedRows.map(({ countryCode }) => countryCode);
}
