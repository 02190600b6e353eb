import type { CountryGuide, StoredAdvisory } from '../../database/tables/destinations.js';
import type { Provenance } from '../../http/generated/types.gen.js';
import { formatGovernments, GOVERNMENT_IDS } from './governments.js';

export const UNVERIFIED_SOURCE = 'Model-written general guidance, not verified';

/** The UTC date of an ISO 8601 timestamp in UTC. */
export function extractDate(timestamp: string): string {
  return timestamp.slice(0, 'yyyy-mm-dd'.length);
}

/** The provenance takes the latest of `timestamps` as its date. */
export function createProvenance(
  source: string,
  timestamps: string[] = [],
  origin: Provenance['origin'] = 'baseline',
): Provenance {
  const date = timestamps.map(extractDate).sort().at(-1) ?? null;
  return { origin, source, date, isReviewed: origin === 'analyst' };
}

/** `hasCityText` says that the section also holds text from a city guide. */
export function createGuideProvenance({ sources }: CountryGuide, hasCityText = false): Provenance {
  const governments = GOVERNMENT_IDS.filter((id) => sources[id]);
  if (governments.length === 0) return createProvenance(UNVERIFIED_SOURCE);
  const source = `Model-written from ${formatGovernments(governments, 'adjective')} government advice`;
  return createProvenance(
    hasCityText ? `${source}; city details not verified` : source,
    Object.values(sources),
  );
}

export function createAdvisoryProvenance(advisories: StoredAdvisory[]): Provenance {
  const names = formatGovernments(
    advisories.map(({ government }) => government),
    'adjective',
  );
  return createProvenance(
    `Based on ${names} government advice`,
    advisories.map(({ publishedAt }) => publishedAt),
    advisories.some(({ origin }) => origin === 'import') ? 'import' : 'baseline',
  );
}
