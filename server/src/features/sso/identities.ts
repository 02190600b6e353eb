import type { Database } from '../../database/connection.js';
import { normalizeEmail } from '../accounts/users.js';
import type { SsoIdentity } from './oidc-client.js';

function findLinkedUser(database: Database, orgId: string, { issuer, subject }: SsoIdentity) {
  return database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['users.id', 'organisations.subscriptionActive'])
    .where('users.orgId', '=', orgId)
    .where('users.active', '=', true)
    .where('users.ssoIssuer', '=', issuer)
    .where('users.ssoSubject', '=', subject)
    .executeTakeFirst();
}

/**
 * Finds the organisation's active user for `identity`: by e-mail address the first time, then by
 * issuer and subject. Another subject with a linked user's address gets no access.
 */
export async function findOrLinkUser(database: Database, orgId: string, identity: SsoIdentity) {
  const linkedUser = await findLinkedUser(database, orgId, identity);
  if (linkedUser || !identity.email) return linkedUser;

  await database
    .updateTable('users')
    .set({ ssoIssuer: identity.issuer, ssoSubject: identity.subject })
    .where('orgId', '=', orgId)
    .where('active', '=', true)
    .where('email', '=', normalizeEmail(identity.email))
    .where('ssoIssuer', 'is distinct from', identity.issuer)
    .execute();
  return findLinkedUser(database, orgId, identity);
}
