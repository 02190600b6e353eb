import { feature } from '@rapideditor/country-coder';
import { max as maxDate } from 'date-fns/max';
import * as v from 'valibot';
import { readJsonFile } from '../../../imports/json-file.js';
import { escapeMarkdown } from '../../destinations/markdown.js';
import { convertHtml } from '../html.js';
import { flattenHeadings, formatTopics } from '../topics.js';
import { isoTimeSchema } from './schemas.js';
import type { AdvisoryFile, ParsedAdvisory, UnmappedEntry } from './types.js';

/** The pages whose address has no ISO alpha-3 code, or that cover more than that country. */
const COUNTRY_CODES_BY_PAGE_ID = new Map([
  ['xgz', ['PS']],
  ['xwb', ['PS']],
  ['xks', ['XK']],
  ['xqx', ['BQ']],
  ['tonga', ['TO']],
  ['french-west-indies', ['BL', 'GP', 'MF', 'MQ']],
  ['dnk', ['DK', 'FO']],
]);

const PAGE_ID = /(?<=\/destination\.)[a-z]{3}(?=\.html)|(?<=\/)[a-z-]+(?=-travel-advisory\.html)/;
const TITLE = /^(.+?)(?: Travel Advisory)? [-–] Level ([1-4])\b/;
const REGIONAL_WARNINGS = [
  { score: 3, pattern: /level 3|reconsider travel\W+(to|within)\b/i },
  { score: 4, pattern: /level 4|do not travel\W+(to|within)\b/i },
];

const itemSchema = v.object({
  Title: v.string(),
  Link: v.pipe(v.string(), v.url(), v.startsWith('https://')),
  Summary: v.string(),
  Updated: isoTimeSchema,
});
const fileSchema = v.pipe(v.array(itemSchema), v.nonEmpty('is empty'));

interface Page {
  name: string;
  countryCodes: string[];
  score: number;
  publishedAt: string;
  url: string;
  body: string;
}

/** `Category` is not used: it looks like an ISO code, but CH is China and GB is Gabon. */
function findCountryCodes(url: string): string[] | undefined {
  const pageId = PAGE_ID.exec(url)?.[0] ?? '';
  const isoCode = pageId.length === 3 && feature(pageId)?.properties.iso1A2;
  return COUNTRY_CODES_BY_PAGE_ID.get(pageId) ?? (isoCode ? [isoCode] : undefined);
}

function parseItem(item: v.InferOutput<typeof itemSchema>): Page | UnmappedEntry {
  const [, name, level] = TITLE.exec(item.Title) ?? [];
  if (!name) return { name: item.Title, reason: 'its Title has no level' };
  const countryCodes = findCountryCodes(item.Link);
  if (!countryCodes) return { name, reason: 'its Link names no known country' };

  // The first words of the opening sentence stand outside its paragraph.
  const html = item.Summary.replace(/^([^<]+)<p>/, '<p>$1 ');
  const body = flattenHeadings(convertHtml(html, { pageUrl: item.Link }));
  return {
    name,
    countryCodes,
    score: Number(level),
    publishedAt: item.Updated,
    url: item.Link,
    body,
  };
}

/** Of a country's several pages, such as Gaza and the West Bank, the mildest gives its score. */
function mergePages(countryCode: string, allPages: Page[]): ParsedAdvisory {
  const coveringPages = allPages.filter(({ countryCodes }) => countryCodes.includes(countryCode));
  const ownPages = coveringPages.filter(({ countryCodes }) => countryCodes.length === 1);
  const pages = ownPages.length > 0 ? ownPages : coveringPages;

  const { name, score, url } = pages.reduce((mildest, page) =>
    page.score < mildest.score ? page : mildest,
  );
  const hasRegionalWarning = pages.some(
    (page) =>
      page.score > score ||
      REGIONAL_WARNINGS.some((warning) => warning.score > score && warning.pattern.test(page.body)),
  );
  const topics = pages
    .filter(({ body }) => body)
    .map((page) => ({ title: `Advisory for ${escapeMarkdown(page.name)}`, body: page.body }));
  return {
    government: 'us',
    name,
    countryCode,
    score,
    hasRegionalWarning,
    publishedAt: maxDate(pages.map((page) => page.publishedAt)).toISOString(),
    url,
    content: { sections: { govAdvice: formatTopics(topics, 'us') }, missions: [] },
  };
}

/** Reads the list of all advisories. */
export async function readUsFile(path: string): Promise<AdvisoryFile> {
  const items = await readJsonFile(path, fileSchema);
  const results = items.map(parseItem);
  const pages = results.filter((result) => 'score' in result);
  const countryCodes = [...new Set(pages.flatMap((page) => page.countryCodes))];
  return {
    generatedAt: maxDate(items.map((item) => item.Updated)).toISOString(),
    advisories: countryCodes.map((countryCode) => mergePages(countryCode, pages)),
    unmappedEntries: results.filter((result) => 'reason' in result),
  };
}
