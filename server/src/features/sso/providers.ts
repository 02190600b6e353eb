import { domainToASCII } from 'node:url';
import type { Database, Tables } from '../../database/connection.js';

export type SsoProvider = Tables['ssoProviders'];

/** Returns the lower-case ASCII domain of a domain or e-mail address, or '' if it is invalid. */
export function normalizeDomain(domainOrEmail: string): string {
  return domainToASCII(domainOrEmail.slice(domainOrEmail.lastIndexOf('@') + 1).trim());
}

export function findProviderByDomain(database: Database, domainOrEmail: string) {
  return database
    .selectFrom('ssoDomains')
    .innerJoin('ssoProviders', 'ssoProviders.orgId', 'ssoDomains.orgId')
    .selectAll('ssoProviders')
    .where('ssoDomains.domain', '=', normalizeDomain(domainOrEmail))
    .executeTakeFirst();
}

export function findProviderByOrganisation(database: Database, orgId: string) {
  return database
    .selectFrom('ssoProviders')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
}

/** Returns the user's own domain, or another of the organisation's if the user is external. */
export async function getSignInDomain(
  database: Database,
  user: { orgId: string; email: string },
): Promise<string> {
  const { domain } = await database
    .selectFrom('ssoDomains')
    .select('domain')
    .where('orgId', '=', user.orgId)
    .orderBy((builder) => builder('domain', '=', normalizeDomain(user.email)), 'desc')
    .orderBy('domain')
    .executeTakeFirstOrThrow();
  return domain;
}
