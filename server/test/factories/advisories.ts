import type { Database } from '../../src/database/connection.js';
import { importAdvisories } from '../../src/features/advisories/import-advisories.js';
import { readAdvisoryFile } from '../../src/features/advisories/read-file.js';
import type { Government } from '../../src/http/generated/types.gen.js';
import { writeTemporaryFile } from '../temporary-file.js';

/** Later than every baseline advisory. */
export const PUBLISHED_AT = '2027-01-05T12:00:00.000Z';
export const EARLIER_PUBLISHED_AT = '2027-01-04T12:00:00.000Z';

interface CanadaOptions {
  code: string;
  /** Canada's `advisory-state`, from 0 to 3. */
  state?: number;
  hasRegionalAdvisory?: boolean;
  publishedAt?: string;
  eng?: Record<string, unknown>;
}

function buildCanadaTime(timestamp = PUBLISHED_AT) {
  return { timestamp: Date.parse(timestamp) / 1000, date: '2020-01-01 00:00:00' };
}

function buildCanadaEntry({ code, state = 0, hasRegionalAdvisory, eng }: CanadaOptions) {
  return {
    'country-iso': code,
    'advisory-state': state,
    'has-regional-advisory': hasRegionalAdvisory ? 1 : 0,
    eng: { name: `Destination ${code}`, 'url-slug': code.toLowerCase(), ...eng },
  };
}

export function buildCanadaIndex(...entries: CanadaOptions[]) {
  const data = Object.fromEntries(
    entries.map((entry) => [
      entry.code,
      { ...buildCanadaEntry(entry), 'date-published': buildCanadaTime(entry.publishedAt) },
    ]),
  );
  return { metadata: { generated: buildCanadaTime() }, data };
}

export function buildCanadaPage(options: CanadaOptions) {
  const eng = { advisories: '<p>Stay alert.</p>', ...options.eng };
  return {
    metadata: { generated: buildCanadaTime(options.publishedAt) },
    data: buildCanadaEntry({ ...options, eng }),
  };
}

interface UkOptions {
  slug: string;
  statuses?: string[];
  /** The HTML of each part, by its slug. */
  parts?: Record<string, string>;
}

export function buildUkPage({ slug, statuses = [], parts }: UkOptions) {
  const bodies = { 'warnings-and-insurance': '<p>Check your insurance.</p>', ...parts };
  return {
    public_updated_at: PUBLISHED_AT,
    updated_at: '2027-01-08T09:00:00+00:00',
    details: {
      country: { name: slug, slug },
      alert_status: statuses,
      parts: Object.entries(bodies).map(([partSlug, body]) => ({ slug: partSlug, body })),
    },
  };
}

export function buildUsItem(pageId: string, level: number, overrides: object = {}) {
  return {
    Title: `Destination ${pageId} - Level ${level}: Advice`,
    Link: `https://travel.state.gov/travel-advisories/destination.${pageId}.html`,
    Category: ['ZZ'],
    Summary: '<p>Keep your documents safe.</p>',
    Updated: '2027-01-04T19:00:00-05:00',
    ...overrides,
  };
}

export async function readTestAdvisoryFile(source: Government, content: unknown) {
  return readAdvisoryFile(await writeTemporaryFile(JSON.stringify(content)), source);
}

export async function importTestAdvisories(
  { database }: { database: Database },
  source: Government,
  content: unknown,
) {
  const file = await readTestAdvisoryFile(source, content);
  return database.transaction().execute((transaction) => importAdvisories(transaction, [file]));
}
