import * as v from 'valibot';
import type { Mission } from '../../../database/tables/destinations.js';
import { readJsonFile } from '../../../imports/json-file.js';
import { createTextSchema } from '../../../imports/value-schemas.js';
import { convertHtml } from '../html.js';
import { findPhoneNumbers } from '../phone-links.js';
import { formatTopics, splitTopics } from '../topics.js';
import { slugSchema, unixTimeSchema } from './schemas.js';
import type { AdvisoryFile, ParsedAdvisory } from './types.js';

const MAX_SCORE = 4;

/** Territories on another country's page, where a heading gives their own level. */
const TERRITORY_BY_COUNTRY_CODE = new Map([
  ['IL', { countryCode: 'PS', name: 'Palestine' }],
  ['MA', { countryCode: 'EH', name: 'Western Sahara' }],
]);
const SCORE_BY_HEADING = new Map([
  ['exercise a high degree of caution', 2],
  ['avoid non-essential travel', 3],
  ['avoid all travel', 4],
]);

// A regional advisory may only call for more caution, which is no warning against travel. A page
// shows which kind it is. The index does not, so the countries with the milder kind are listed.
const WARNING_PHRASE = /avoid (all|non.essential) travel/i;
const CAUTION_ONLY_COUNTRY_CODES = ['AR', 'CY', 'RS', 'UY', 'ZM'];

const html = v.nullish(v.string(), '');
const line = v.nullish(createTextSchema(1000), '');
const levelEntries = {
  'country-iso': v.string(),
  'advisory-state': v.picklist([0, 1, 2, 3]),
  'has-regional-advisory': v.picklist([0, 1]),
};
const nameEntries = { name: v.string(), 'url-slug': slugSchema };

const officeSchema = v.object(
  v.entriesFromList(
    ['type', 'city', 'country', 'country-iso', 'address', 'tel-legacy', 'email-1', 'internet'],
    line,
  ),
);

const pageSchema = v.object({
  ...levelEntries,
  eng: v.object({
    ...nameEntries,
    advisories: v.pipe(v.string(), v.nonEmpty('is empty')),
    security: html,
    health: html,
    'laws-culture': html,
    'disasters-climate': html,
    'offices-html': html,
    offices: v.nullish(v.array(officeSchema), []),
  }),
});

const indexEntrySchema = v.object({
  ...levelEntries,
  'date-published': v.object({ timestamp: unixTimeSchema }),
  eng: v.object(nameEntries),
});

const indexSchema = v.pipe(
  v.record(v.string(), indexEntrySchema),
  v.transform((entries) => Object.values(entries)),
  v.nonEmpty('is empty'),
);

const fileSchema = v.object({
  metadata: v.object({ generated: v.object({ timestamp: unixTimeSchema }) }),
  data: v.lazy((data) =>
    v.is(v.object({ 'country-iso': v.string() }), data) ? pageSchema : indexSchema,
  ),
});

type Page = v.InferOutput<typeof pageSchema>;
type IndexEntry = v.InferOutput<typeof indexEntrySchema>;

function parseLevel(entry: Page | IndexEntry, publishedAt: string): ParsedAdvisory {
  return {
    government: 'canada',
    name: entry.eng.name,
    countryCode: entry['country-iso'],
    score: entry['advisory-state'] + 1,
    hasRegionalWarning: entry['has-regional-advisory'] === 1,
    publishedAt,
    url: `https://travel.gc.ca/destinations/${entry.eng['url-slug']}`,
  };
}

function parseMissions({ eng }: Page, countryCode: string): Mission[] {
  return eng.offices.map((office) => {
    const phoneText = office['tel-legacy'];
    const phones = findPhoneNumbers(phoneText, office['country-iso']).map(({ number }) => number);
    return {
      government: 'canada',
      name: office.type,
      city: office.city,
      hostCountryName: office['country-iso'] === countryCode ? null : office.country,
      address: office.address,
      phones: phones.length === 0 && phoneText ? [phoneText] : phones,
      email: office['email-1'],
      url: office.internet.startsWith('https://') ? office.internet : '',
    };
  });
}

function parseSections({ eng, 'country-iso': countryCode }: Page, pageUrl: string) {
  const parseTopics = (sectionHtml: string, introTitle: string, phoneCountryCode?: string) =>
    splitTopics(convertHtml(sectionHtml, { pageUrl, phoneCountryCode }), introTitle);
  const securityTopics = [
    ...parseTopics(eng.security, 'Safety and security'),
    ...parseTopics(eng['disasters-climate'], 'Natural disasters and climate'),
  ];
  return {
    security: formatTopics(securityTopics, 'canada'),
    govAdvice: formatTopics(parseTopics(eng.advisories, 'Risk levels'), 'canada'),
    embassyContacts: formatTopics(
      parseTopics(eng['offices-html'], 'Getting help', countryCode),
      'canada',
    ),
    etiquette: formatTopics(parseTopics(eng['laws-culture'], 'Laws and culture'), 'canada'),
    vaccination: formatTopics(parseTopics(eng.health, 'Health'), 'canada'),
  };
}

function findTerritoryScore(govAdvice: string, territoryName: string): number | undefined {
  const heading = new RegExp(`^#+ ${territoryName} [-–] (.+?)(?: \\(Canada\\))?$`, 'im');
  return SCORE_BY_HEADING.get(heading.exec(govAdvice)?.[1]?.toLowerCase() ?? '');
}

function parsePage(page: Page, generatedAt: string): AdvisoryFile {
  const level = parseLevel(page, generatedAt);
  const sections = parseSections(page, level.url);
  level.hasRegionalWarning &&= level.score > 1 || WARNING_PHRASE.test(sections.govAdvice);
  const levels = [level];
  const territory = TERRITORY_BY_COUNTRY_CODE.get(level.countryCode);
  if (territory) {
    const score = findTerritoryScore(sections.govAdvice, territory.name) ?? level.score;
    const hasRegionalWarning = level.hasRegionalWarning && score < MAX_SCORE;
    levels.push({ ...level, ...territory, score, hasRegionalWarning });
  }
  const advisories = levels.map((advisory) => ({
    ...advisory,
    content: { sections, missions: parseMissions(page, advisory.countryCode) },
  }));
  return { generatedAt, advisories, unmappedEntries: [] };
}

function parseIndex(entries: IndexEntry[], generatedAt: string): AdvisoryFile {
  const file: AdvisoryFile = { generatedAt, advisories: [], unmappedEntries: [] };
  for (const entry of entries) {
    const level = parseLevel(entry, entry['date-published'].timestamp);
    level.hasRegionalWarning &&=
      level.score > 1 || !CAUTION_ONLY_COUNTRY_CODES.includes(level.countryCode);
    file.advisories.push(level);
    const territory = TERRITORY_BY_COUNTRY_CODE.get(level.countryCode);
    if (!territory) continue;
    if (level.hasRegionalWarning && level.score < MAX_SCORE) {
      const reason = `its own level is only in the country file for ${level.countryCode}`;
      file.unmappedEntries.push({ name: territory.name, reason });
    } else {
      file.advisories.push({ ...level, ...territory });
    }
  }
  return file;
}

/** Reads the index of all levels, or one country's file. */
export async function readCanadaFile(path: string): Promise<AdvisoryFile> {
  const { metadata, data } = await readJsonFile(path, fileSchema);
  const generatedAt = metadata.generated.timestamp;
  return Array.isArray(data) ? parseIndex(data, generatedAt) : parsePage(data, generatedAt);
}
