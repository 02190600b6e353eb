import { isDeepStrictEqual } from 'node:util';
import { sql, type Transaction } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import { ImportError } from '../../imports/import-error.js';
import { loadSsoSettings, replaceSsoSettings } from '../sso/settings.js';
import type { OrganisationRecord } from './organisation-schema.js';

async function listStoredRecords(database: Database): Promise<OrganisationRecord[]> {
  const ssoByOrgId = await loadSsoSettings(database);
  const organisations = await database
    .selectFrom('organisations')
    .select([
      'id',
      'slug',
      'name',
      'subscriptionActive',
      'entitlements',
      'assistancePhone',
      'locateUrl',
    ])
    .execute();
  return organisations.map(({ id, ...fields }) => ({ ...fields, sso: ssoByOrgId.get(id) ?? null }));
}

function listConflicts(
  records: OrganisationRecord[],
  storedRecords: OrganisationRecord[],
): string[] {
  const lastIndexBySlug = new Map(records.map(({ slug }, index) => [slug, index]));
  const ownerByDomain = new Map(
    storedRecords
      .filter(({ slug }) => !lastIndexBySlug.has(slug))
      .flatMap(({ slug, sso }) => (sso?.domains ?? []).map((domain) => [domain, slug])),
  );

  const errors: string[] = [];
  for (const [index, { slug, sso }] of records.entries()) {
    if (lastIndexBySlug.get(slug) !== index) {
      errors.push(`Item ${index + 1}, field slug: "${slug}" appears more than once`);
    }
    for (const domain of sso?.domains ?? []) {
      const owner = ownerByDomain.get(domain);
      if (owner)
        errors.push(`Item ${index + 1}, field sso.domains: ${domain} belongs to "${owner}"`);
      else ownerByDomain.set(domain, slug);
    }
  }
  return errors;
}

async function saveOrganisation(
  database: Database,
  { sso, ...fields }: OrganisationRecord,
): Promise<void> {
  const values = { ...fields, ssoEnabled: sso !== null };
  const { id } = await database
    .insertInto('organisations')
    .values(values)
    .onConflict((conflict) => conflict.column('slug').doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();
  await replaceSsoSettings(database, id, sso);
}

/** Creates or replaces each organisation by its slug. Other organisations are unchanged. */
export async function importOrganisations(
  transaction: Transaction<Tables>,
  records: OrganisationRecord[],
) {
  // Keeps a concurrent import from claiming a domain between the check and the write.
  await sql`lock table sso_domains in exclusive mode`.execute(transaction);
  const storedRecords = await listStoredRecords(transaction);
  const errors = listConflicts(records, storedRecords);
  if (errors.length > 0) throw new ImportError(errors);

  const storedBySlug = new Map(storedRecords.map((record) => [record.slug, record]));
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const record of records) {
    const stored = storedBySlug.get(record.slug);
    if (isDeepStrictEqual(stored, record)) {
      counts.unchanged += 1;
    } else {
      await saveOrganisation(transaction, record);
      counts[stored ? 'updated' : 'created'] += 1;
    }
  }
  return counts;
}
