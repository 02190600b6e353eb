import type { Advisory } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import { GOVERNMENTS } from '../governments.js';
import {
  escapeMarkdown,
  formatBold,
  formatDate,
  formatLink,
  formatTopic,
  joinBlocks,
} from '../markdown.js';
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
    sourceDate ? `### Regional warnings as of ${formatDate(sourceDate)}` : '### Regional warnings',
    formatRegionalWarnings(warnings, { namesGovernments: false }),
  );
}

function formatAdvisory(advisory: Advisory, context: CountryContext): string {
  const { name, adjective } = GOVERNMENTS[advisory.government];
  return formatTopic(
    name,
    `${formatBold(`${advisory.label}.`)} Updated ${formatDate(advisory.publishedAt)}.`,
    formatWarnings(advisory, context),
    formatLink(`Read the full ${adjective} advisory`, advisory.url),
  );
}

export function composeGovernmentAdvice(context: CountryContext): Section {
  const { country, advisories, parent } = context;
  if (parent) {
    const text = `Canada, the UK and the US publish no separate advisory for ${formatCountryName(country)}. See their advice for ${formatCountryName(parent.country)}.`;
    return { text: escapeMarkdown(text), provenance: createAdvisoryProvenance(parent.advisories) };
  }
  const topics = listAdvisorySummaries(context).map((advisory) =>
    formatAdvisory(advisory, context),
  );
  return { text: joinBlocks(...topics), provenance: createAdvisoryProvenance(advisories) };
}
