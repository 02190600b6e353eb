import * as v from 'valibot';
import type { Database } from '../../database/connection.js';
import { isValidIssuer } from './issuer.js';
import { normalizeDomain } from './providers.js';

const credentialSchema = v.pipe(
  v.string('must be a string'),
  v.trim(),
  v.nonEmpty('must not be empty'),
);

const domainSchema = v.pipe(
  v.string(),
  v.transform(normalizeDomain),
  v.regex(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/, 'must be a domain such as example.com'),
);

export const ssoSettingsSchema = v.strictObject({
  issuer: v.pipe(
    v.string(),
    v.trim(),
    v.check(isValidIssuer, 'must be an https URL without /.well-known/ (http only on loopback)'),
  ),
  clientId: credentialSchema,
  clientSecret: v.nullish(credentialSchema, null),
  domains: v.pipe(
    v.array(domainSchema),
    v.nonEmpty('must not be empty'),
    v.transform((domains) => [...new Set(domains)].sort()),
  ),
});

export type SsoSettings = v.InferOutput<typeof ssoSettingsSchema>;

/** Returns every organisation's settings by its id. */
export async function loadSsoSettings(database: Database): Promise<Map<string, SsoSettings>> {
  const providers = await database
    .selectFrom('ssoProviders')
    .innerJoin('ssoDomains', 'ssoDomains.orgId', 'ssoProviders.orgId')
    .selectAll('ssoProviders')
    .select(({ fn }) => fn.agg<string[]>('array_agg', ['ssoDomains.domain']).as('domains'))
    .groupBy('ssoProviders.orgId')
    .execute();
  return new Map(
    providers.map(({ orgId, domains, ...provider }) => [
      orgId,
      { ...provider, domains: domains.sort() },
    ]),
  );
}

/** Replaces the organisation's provider and domains. Null turns single sign-on off. */
export async function replaceSsoSettings(
  database: Database,
  orgId: string,
  settings: SsoSettings | null,
): Promise<void> {
  await database.deleteFrom('ssoProviders').where('orgId', '=', orgId).execute();
  if (!settings) return;

  const { domains, issuer, clientId, clientSecret } = settings;
  await database
    .insertInto('ssoProviders')
    .values({ orgId, issuer, clientId, clientSecret })
    .execute();
  await database
    .insertInto('ssoDomains')
    .values(domains.map((domain) => ({ domain, orgId })))
    // One import may move a domain from an organisation that it has not reached yet.
    .onConflict((conflict) => conflict.column('domain').doUpdateSet({ orgId }))
    .execute();
}
