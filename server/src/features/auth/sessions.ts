import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { prepareQuery, type ParameterFactory } from '../../database/prepared-query.js';
import type { SignInMethod } from '../../database/tables/accounts.js';
import { deleteSessionLocation } from '../locations/queries.js';
import { deleteSessionDevices } from '../push/devices.js';
import { generateToken, hashToken } from './tokens.js';

const SESSION_LIFETIME_DAYS = 30;

function computeExpiry(): string {
  return addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  method: SignInMethod,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, method, expiresAt: computeExpiry() })
    .execute();
  return token;
}

/** Selects the unexpired sessions of active users, joined to their users and organisations. */
export function selectLiveSessions(database: Database) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .where('sessions.expiresAt', '>', sql<string>`now()`)
    .where('users.active', '=', true);
}

const queryLiveSession = prepareQuery(
  (database, parameter: ParameterFactory<{ tokenHash: string }>) =>
    selectLiveSessions(database)
      .select([
        'sessions.id',
        'sessions.userId',
        'sessions.method',
        'sessions.expiresAt',
        'users.email',
        'users.name as userName',
        'users.role',
        'users.pushEnabled',
        'users.orgId',
        'organisations.name as organisationName',
        'organisations.subscriptionActive',
        'organisations.entitlements',
        'organisations.assistancePhone',
        'organisations.locateUrl',
      ])
      .where('sessions.tokenHash', '=', parameter('tokenHash')),
);

export function findLiveSession(database: Database, token: string) {
  return queryLiveSession(database, { tokenHash: hashToken(token) });
}

export type LiveSession = NonNullable<Awaited<ReturnType<typeof findLiveSession>>>;

/** Slides a password session's expiry, at most once a day. An SSO user returns to the provider. */
export async function extendSession(database: Database, session: LiveSession): Promise<void> {
  const isDue = isBefore(session.expiresAt, addDays(new Date(), SESSION_LIFETIME_DAYS - 1));
  if (session.method !== 'password' || !isDue) return;
  await database
    .updateTable('sessions')
    .set({ expiresAt: computeExpiry() })
    .where('id', '=', session.id)
    .execute();
}

/** Deletes a session with the devices it registered and the location it uploaded. */
export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('tokenHash', '=', hashToken(token))
      .forUpdate()
      .executeTakeFirst();
    if (!session) return;

    await deleteSessionDevices(transaction, session.id);
    await deleteSessionLocation(transaction, session.id);
    await transaction.deleteFrom('sessions').where('id', '=', session.id).execute();
  });
}
