import * as v from 'valibot';
import { readJsonFile } from '../../../imports/json-file.js';
import { readBaselineAdvisories } from '../../destinations/baseline/files.js';
import { convertHtml } from '../html.js';
import { formatTopics, splitTopics } from '../topics.js';
import { isoTimeSchema, slugSchema } from './schemas.js';
import type { AdvisoryFile } from './types.js';

const LAWS_TITLE = /^laws and cultur/i;

const alertStatusSchema = v.picklist([
  'avoid_all_travel_to_whole_country',
  'avoid_all_but_essential_travel_to_whole_country',
  'avoid_all_travel_to_parts',
  'avoid_all_but_essential_travel_to_parts',
]);

const fileSchema = v.object({
  public_updated_at: isoTimeSchema,
  details: v.object({
    country: v.object({ name: v.string(), slug: slugSchema }),
    alert_status: v.array(alertStatusSchema),
    parts: v.pipe(
      v.array(v.object({ slug: v.string(), body: v.string() })),
      v.nonEmpty('is empty'),
    ),
  }),
});

type Details = v.InferOutput<typeof fileSchema>['details'];

/** A status for "parts" may mean one border or nearly everywhere, so it sets no national score. */
function parseScore({ alert_status: statuses }: Details): number {
  if (statuses.includes('avoid_all_travel_to_whole_country')) return 4;
  return statuses.includes('avoid_all_but_essential_travel_to_whole_country') ? 3 : 1;
}

function parseSections({ parts }: Details, pageUrl: string, countryCode: string | undefined) {
  const parseTopics = (slug: string, introTitle: string, phoneCountryCode?: string) => {
    const html = parts.find((part) => part.slug === slug)?.body ?? '';
    return splitTopics(convertHtml(html, { pageUrl, phoneCountryCode }), introTitle);
  };
  const safetyTopics = parseTopics('safety-and-security', 'Safety and security');
  const securityTopics = [
    ...safetyTopics.filter(({ title }) => !LAWS_TITLE.test(title)),
    ...parseTopics('regional-risks', 'Overview').map(({ title, body }) => ({
      title: `Regional risks: ${title}`,
      body,
    })),
  ];
  const lawTopics = safetyTopics.flatMap(({ title, body }) =>
    LAWS_TITLE.test(title) ? splitTopics(body, title) : [],
  );
  return {
    security: formatTopics(securityTopics, 'uk'),
    govAdvice: formatTopics(parseTopics('warnings-and-insurance', 'Warnings and insurance'), 'uk'),
    embassyContacts: formatTopics(parseTopics('getting-help', 'Getting help', countryCode), 'uk'),
    etiquette: formatTopics(lawTopics, 'uk'),
    vaccination: formatTopics(parseTopics('health', 'Health'), 'uk'),
  };
}

let baselineAdvisories: ReturnType<typeof readBaselineAdvisories> | undefined;

/** A page has no ISO code. The baseline records which countries each one covers. */
async function findCountryCodes(pageUrl: string): Promise<string[]> {
  baselineAdvisories ??= readBaselineAdvisories();
  return (await baselineAdvisories)
    .filter(({ url }) => url === pageUrl)
    .map((row) => row.countryCode);
}

/** Reads one page, which may cover several countries. */
export async function readUkFile(path: string): Promise<AdvisoryFile> {
  const { details, public_updated_at: publishedAt } = await readJsonFile(path, fileSchema);
  const { name, slug } = details.country;
  const url = `https://www.gov.uk/foreign-travel-advice/${slug}`;
  const countryCodes = await findCountryCodes(url);
  if (countryCodes.length === 0) {
    const reason = `no row of data/advisories.csv has the url ${url}`;
    return { generatedAt: publishedAt, advisories: [], unmappedEntries: [{ name, reason }] };
  }

  const sections = parseSections(
    details,
    url,
    countryCodes.length === 1 ? countryCodes[0] : undefined,
  );
  return {
    generatedAt: publishedAt,
    advisories: countryCodes.map((countryCode) => ({
      government: 'uk',
      name,
      countryCode,
      score: parseScore(details),
      hasRegionalWarning: details.alert_status.some((status) => status.endsWith('_to_parts')),
      publishedAt,
      url,
      content: { sections, missions: [] },
    })),
    unmappedEntries: [],
  };
}
