import type {
  AnalystContent,
  RegionalWarning,
  StoredAdvisory,
} from '../../database/tables/destinations.js';
import type { Country, Government } from '../../http/generated/types.gen.js';
import { formatCountryName } from './country-name.js';
import { createAdvisoryProvenance, createProvenance } from './provenance.js';
import type { CityInput, CountryContext } from './types.js';
import { listAdvisorySummaries, listCityWarnings } from './warnings.js';

type ResolvedLevel = Pick<Country, 'riskLevel' | 'levelProvenance' | 'raisedAdvisoryLevel'>;

/** The lowest score that advises against travel. */
export const MIN_WARNING_SCORE = 3;

export function getMaxScore(ratings: { score: number }[]): number {
  return Math.max(1, ...ratings.map(({ score }) => score));
}

/** The level rule: turns governments' scores (1 to 4) into a risk level (1 to 5). */
export function computeRiskLevel(
  ratings: { score: number; hasRegionalWarning?: boolean }[],
): number {
  const maxScore = getMaxScore(ratings);
  const hasWarning =
    maxScore >= MIN_WARNING_SCORE || ratings.some((rating) => rating.hasRegionalWarning);
  return hasWarning ? maxScore + 1 : maxScore;
}

function formatAdvisoryKey({ government, publishedAt, score }: StoredAdvisory): string {
  return `${government} ${publishedAt} ${score}`;
}

export function listAdvisoryKeys(context: CountryContext): string[] {
  return (context.parent ?? context).advisories.map(formatAdvisoryKey);
}

function resolveAnalystLevel(
  { riskLevel, date, seenAdvisoryKeys }: NonNullable<AnalystContent['level']>,
  context: CountryContext,
  cityWarnings: RegionalWarning[] = [],
): ResolvedLevel {
  const advisedContext = context.parent ?? context;
  const hasNewerAdvisory = (government: Government) =>
    advisedContext.advisories.some(
      (advisory) =>
        advisory.government === government &&
        !seenAdvisoryKeys.includes(formatAdvisoryKey(advisory)),
    );
  const impliedLevel = computeRiskLevel([
    ...listAdvisorySummaries(advisedContext).filter(({ government }) =>
      hasNewerAdvisory(government),
    ),
    ...cityWarnings.filter(({ governments }) => governments.some(hasNewerAdvisory)),
  ]);
  return {
    riskLevel,
    levelProvenance: createProvenance('Set by a Farwatch analyst', [date], 'analyst'),
    raisedAdvisoryLevel: impliedLevel > riskLevel ? impliedLevel : null,
  };
}

function inheritLevel(context: CountryContext): ResolvedLevel {
  const level = resolveCountryLevel(context);
  const source = `Follows the level of ${formatCountryName(context.country)}`;
  return { ...level, levelProvenance: { ...level.levelProvenance, source } };
}

export function resolveCountryLevel(context: CountryContext): ResolvedLevel {
  const { level } = context.country.analystContent;
  if (level) return resolveAnalystLevel(level, context);
  if (context.parent) return inheritLevel(context.parent);
  return {
    riskLevel: computeRiskLevel(listAdvisorySummaries(context)),
    levelProvenance: createAdvisoryProvenance(context.advisories),
    raisedAdvisoryLevel: null,
  };
}

export function resolveCityLevel(city: CityInput, context: CountryContext): ResolvedLevel {
  const warnings = listCityWarnings(context, city.name);
  const { level } = city.analystContent;
  if (level) return resolveAnalystLevel(level, context, warnings);

  const countryLevel = inheritLevel(context);
  const regionLevel = computeRiskLevel(warnings);
  if (regionLevel <= countryLevel.riskLevel) return countryLevel;

  const { sources } = context.country.baseline.guide;
  const dates = warnings.flatMap(({ governments }) =>
    governments.flatMap((id) => sources[id] ?? []),
  );
  const raisedLevel = countryLevel.raisedAdvisoryLevel;
  return {
    riskLevel: regionLevel,
    levelProvenance: createProvenance('Raised by a government warning for the region', dates),
    raisedAdvisoryLevel: raisedLevel && raisedLevel > regionLevel ? raisedLevel : null,
  };
}
