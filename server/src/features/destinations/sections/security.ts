import type { CountryGuide, RegionalWarning } from '../../../database/tables/destinations.js';
import type { Government } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import { describeScore, formatGovernments } from '../governments.js';
import { getMaxScore, MIN_WARNING_SCORE } from '../levels.js';
import {
  escapeMarkdown,
  formatBold,
  formatField,
  formatList,
  formatTextTopic,
  formatTopic,
  joinBlocks,
} from '../markdown.js';
import { createGuideProvenance, extractDate } from '../provenance.js';
import type { CityInput, CountryContext } from '../types.js';
import { listCityWarnings, listRegionalWarnings } from '../warnings.js';
import type { Section } from './section.js';

/** For example "Canada and the US advise against all travel to Ukraine." */
function formatWarningSentence(
  governments: Government[],
  score: number,
  destination: string,
): string {
  const subject = formatGovernments(governments, 'sentenceName').replace(/^the/, 'The');
  const verb = governments.length === 1 ? 'advises' : 'advise';
  const extent = score === MIN_WARNING_SCORE ? 'non-essential' : 'all';
  return formatBold(`${subject} ${verb} against ${extent} travel to ${destination}.`);
}

/** Leads the security text, which may date from before a government raised its level. */
function formatNationalWarning({ country, advisories }: CountryContext): string {
  const maxScore = getMaxScore(advisories);
  if (maxScore < MIN_WARNING_SCORE) return '';

  const strictestAdvisories = advisories.filter(({ score }) => score === maxScore);
  const governments = strictestAdvisories.map(({ government }) => government);
  const sentence = formatWarningSentence(governments, maxScore, formatCountryName(country));
  const guideDate = createGuideProvenance(country.baseline.guide).date ?? '';
  return strictestAdvisories.every(({ publishedAt }) => extractDate(publishedAt) > guideDate)
    ? `${sentence} That advice is newer than this overview, and conditions may be worse than described here.`
    : sentence;
}

/** Lists `warnings` under a bold label for each score. */
export function formatRegionalWarnings(
  warnings: RegionalWarning[],
  { namesGovernments }: { namesGovernments: boolean },
): string {
  const formatWarning = ({ area, reason, governments }: RegionalWarning) => {
    const text = escapeMarkdown(reason ? `${area}: ${reason}` : area);
    return namesGovernments ? `${text} (${formatGovernments(governments, 'shortName')})` : text;
  };
  const scores = [...new Set(warnings.map(({ score }) => score))];
  return joinBlocks(
    ...scores.flatMap((score) => [
      formatBold(describeScore(score)),
      formatList(warnings.filter((warning) => warning.score === score).map(formatWarning)),
    ]),
  );
}

function formatThreats({ threats }: CountryGuide): string {
  return formatList(threats.map(({ topic, text }) => formatField(topic, escapeMarkdown(text))));
}

export function composeCountrySecurity(context: CountryContext): Section {
  const { guide } = context.country.baseline;
  const warnings = listRegionalWarnings(context);
  const text = joinBlocks(
    formatNationalWarning(context),
    escapeMarkdown(guide.summary),
    formatTopic('Main threats', formatThreats(guide)),
    formatTopic('Areas to avoid', formatRegionalWarnings(warnings, { namesGovernments: true })),
    formatTextTopic('Crime', guide.crime),
    formatTextTopic('Civil unrest', guide.civilUnrest),
    formatTextTopic('Getting around', guide.transport),
  );
  return { text, provenance: createGuideProvenance(guide) };
}

function formatCityWarning(
  { governments, score, area, reason }: RegionalWarning,
  cityName: string,
): string {
  return joinBlocks(
    formatWarningSentence(governments, score, cityName),
    formatList([
      formatField('Area', escapeMarkdown(area)),
      formatField('Reason', reason && escapeMarkdown(reason)),
    ]),
  );
}

export function composeCitySecurity(city: CityInput, context: CountryContext): Section {
  const { guide } = context.country.baseline;
  const nationalScore = getMaxScore(context.advisories);
  const cityWarnings = listCityWarnings(context, city.name);
  // Only the strictest advice leads, because a milder line beside it would read as a choice.
  const cityScore = Math.max(nationalScore, getMaxScore(cityWarnings));
  const warnings = cityWarnings.filter(({ score }) => score === cityScore);
  const text = joinBlocks(
    ...warnings.map((warning) => formatCityWarning(warning, city.name)),
    nationalScore === cityScore && formatNationalWarning(context),
    formatTextTopic('Where to take care', city.baseline.guide?.areasToAvoid),
    formatTopic(
      'Country-wide overview',
      escapeMarkdown(guide.summary),
      listRegionalWarnings(context).length > 0 &&
        'Check the areas to avoid on the country page before you plan a journey.',
    ),
    formatTopic('Country-wide threats', formatThreats(guide)),
  );
  return { text, provenance: createGuideProvenance(guide, city.baseline.guide !== undefined) };
}
