import type { StoredAdvisory } from '../../database/tables/destinations.js';
import type { Government } from '../../http/generated/types.gen.js';

export const GOVERNMENT_IDS = ['canada', 'uk', 'us'] as const satisfies Government[];

export const GOVERNMENTS = {
  canada: {
    name: 'Canada',
    shortName: 'Canada',
    sentenceName: 'Canada',
    adjective: 'Canadian',
    publisher: 'Global Affairs Canada',
    attribution:
      'Contains information licensed under the [Open Government Licence – Canada](https://open.canada.ca/en/open-government-licence-canada).',
  },
  uk: {
    name: 'United Kingdom',
    shortName: 'UK',
    sentenceName: 'the UK',
    adjective: 'UK',
    publisher: 'UK Foreign, Commonwealth & Development Office',
    attribution:
      'Contains public sector information licensed under the [Open Government Licence v3.0](https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/).',
  },
  us: {
    name: 'United States',
    shortName: 'US',
    sentenceName: 'the US',
    adjective: 'US',
    publisher: 'US Department of State',
    attribution: 'In the public domain.',
  },
};

const listFormat = new Intl.ListFormat('en-GB');

/** For example "Canada and the UK" or "Canadian and UK". */
export function formatGovernments(
  governments: Government[],
  form: 'sentenceName' | 'shortName' | 'adjective',
): string {
  const orderedIds = GOVERNMENT_IDS.filter((id) => governments.includes(id));
  return listFormat.format(orderedIds.map((id) => GOVERNMENTS[id][form]));
}

export function describeScore(score: number): string {
  if (score === 4) return 'Avoid all travel';
  if (score === 3) return 'Avoid non-essential travel';
  return score === 2 ? 'Exercise increased caution' : 'Take normal precautions';
}

export function describeAdvisory({
  government,
  score,
  hasRegionalWarning,
}: Pick<StoredAdvisory, 'government' | 'score' | 'hasRegionalWarning'>): string {
  if (government !== 'uk' || score > 1) return describeScore(score);
  // The UK has no levels of caution, so its score of 1 does not mean that a country is safe.
  return hasRegionalWarning ? 'Avoid travel to named areas' : 'No warning against travel';
}
