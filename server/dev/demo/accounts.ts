import demoAccounts from '../../../dev/demo-data/accounts.json' with { type: 'json' };
import type { Database } from '../../src/database/connection.js';
import { importOrganisations } from '../../src/features/accounts/import-organisations.js';
import { getOrganisationBySlug } from '../../src/features/accounts/organisations.js';
import { hashPassword } from '../../src/features/auth/passwords.js';
import type { Role } from '../../src/http/generated/types.gen.js';

export interface SsoClient {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export async function seedDemoOrganisations(
  database: Database,
  { issuer, clientId, clientSecret }: SsoClient,
): Promise<void> {
  const records = demoAccounts.organisations.map(
    ({ slug, name, subscriptionActive, entitlements, assistancePhone, locateUrl, ssoDomain }) => ({
      slug,
      name,
      subscriptionActive,
      entitlements,
      assistancePhone,
      locateUrl,
      sso: ssoDomain ? { domains: [ssoDomain], issuer, clientId, clientSecret } : null,
    }),
  );
  await database.transaction().execute((transaction) => importOrganisations(transaction, records));
}

export async function seedDemoUsers(database: Database): Promise<void> {
  const demoPasswordHash = await hashPassword(demoAccounts.password);
  for (const { slug, ssoDomain, users } of demoAccounts.organisations) {
    const { id: orgId } = await getOrganisationBySlug(database, slug);
    const passwordHash = ssoDomain ? null : demoPasswordHash;
    await database
      .insertInto('users')
      .values(
        users.map(({ email, name, role }) => ({
          email,
          name,
          role: role as Role,
          orgId,
          passwordHash,
        })),
      )
      .execute();
  }
}
