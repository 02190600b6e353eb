import type { Advisory } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import { GOVERNMENTS } from '../governments.js';
import { getMaxScore, MIN_WARNING_SCORE } from '../levels.js';
import { escapeMarkdown, formatDate, formatTopic, joinBlocks } from '../markdown.js';
import { createAdvisoryProvenance } from '../provenance.js';
import type { CountryContext } from '../types.js';
import { listAdvisorySummaries, listRegionalWarnings } from '../warnings.js';
import type { Section } from './section.js';
import { formatRegionalWarnings } from './security.js';

function formatWarnings(
  { government, hasRegionalWarning }: Advisory,
  context: CountryContext,
): string {
  const warnings = listRegionalWarnings(context).filter(({ governments }) =>
    governments.includes(government),
  );
  if (warnings.length === 0) {
    return hasRegionalWarning
      ? 'Stricter advice applies to some areas, which the full advisory names.'
      : '';
  }
  const sourceDate = context.country.baseline.guide.sources[government];
  return joinBlocks(
    sourceDate && `As of ${formatDate(sourceDate)}.`,
    formatRegionalWarnings(warnings, { namesGovernments: false }),
  );
}

function formatNoRegionNotice({ country, advisories }: CountryContext): string {
  const name = formatCountryName(country);
  const notice =
    getMaxScore(advisories) >= MIN_WARNING_SCORE
      ? `The advice against travel covers all of ${name}.`
      : `None of these governments warns against travel to any part of ${name}.`;
  return escapeMarkdown(`${notice} Read the full advisory before you travel.`);
}

/** Adds the regions to a page's `advisories`, which hold each government's level, date and link. */
export function composeGovernmentAdvice(context: CountryContext): Section {
  const { country, advisories, parent } = context;
  if (parent) {
    const text = `Canada, the UK and the US publish no separate advisory for ${formatCountryName(country)}. See their advice for ${formatCountryName(parent.country)}.`;
    return { text: escapeMarkdown(text), provenance: createAdvisoryProvenance(parent.advisories) };
  }
  const topics = listAdvisorySummaries(context).map((advisory) =>
    formatTopic(
      `Regional warnings (${GOVERNMENTS[advisory.government].shortName})`,
      formatWarnings(advisory, context),
    ),
  );
  return {
    text: joinBlocks(...topics) || formatNoRegionNotice(context),
    provenance: createAdvisoryProvenance(advisories),
  };
}
