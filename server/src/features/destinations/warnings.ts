import type { RegionalWarning } from '../../database/tables/destinations.js';
import type { Advisory, Government } from '../../http/generated/types.gen.js';
import { describeAdvisory } from './governments.js';
import type { CountryContext } from './types.js';

function isWarningCurrent(
  { advisories }: CountryContext,
  warning: RegionalWarning,
  government: Government,
): boolean {
  const advisory = advisories.find((candidate) => candidate.government === government);
  if (!advisory) return true;
  // The US feed omits the regions of some countries, so it cannot show that a warning has ended.
  const isLifted = government !== 'us' && !advisory.hasRegionalWarning;
  return !isLifted && warning.score >= advisory.score;
}

/** The guide's warnings that are neither lifted nor exceeded by a national one, highest first. */
export function listRegionalWarnings(context: CountryContext): RegionalWarning[] {
  return context.country.baseline.guide.regionalWarnings
    .map((warning) => ({
      ...warning,
      governments: warning.governments.filter((id) => isWarningCurrent(context, warning, id)),
    }))
    .filter(({ governments }) => governments.length > 0)
    .sort((first, second) => second.score - first.score);
}

export function listCityWarnings(context: CountryContext, cityName: string): RegionalWarning[] {
  return listRegionalWarnings(context).filter(({ cities }) => cities.includes(cityName));
}

export function listAdvisorySummaries(context: CountryContext): Advisory[] {
  const warnings = listRegionalWarnings(context);
  return context.advisories.map((advisory) => {
    const { government, score, publishedAt, url } = advisory;
    const hasRegionalWarning =
      advisory.hasRegionalWarning ||
      warnings.some((warning) => warning.governments.includes(government) && warning.score > score);
    const label = describeAdvisory({ government, score, hasRegionalWarning });
    return { government, score, label, hasRegionalWarning, publishedAt, url };
  });
}
