import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { generateToken, hashToken } from '../auth/tokens.js';

/** Returns the token for a link. Earlier links stay valid, so a stranger's request cannot cancel one. */
export async function createResetToken(
  database: Database,
  userId: string,
  lifetime: Duration,
): Promise<string> {
  const token = generateToken();
  const expiresAt = add(new Date(), lifetime).toISOString();
  await database
    .insertInto('resetTokens')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

/** Finds the user whose password `token` may set now. */
export function findResetTokenUser(database: Database, token: string) {
  return database
    .selectFrom('resetTokens')
    .innerJoin('users', 'users.id', 'resetTokens.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['users.id', 'users.email'])
    .where('resetTokens.tokenHash', '=', hashToken(token))
    .where('resetTokens.expiresAt', '>', sql<string>`now()`)
    .where('users.active', '=', true)
    .where('organisations.ssoEnabled', '=', false)
    .executeTakeFirst();
}

/** Deletes all of the user's tokens. Returns false if a concurrent request has done so first. */
export async function consumeResetTokens(database: Database, userId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('resetTokens')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredResetTokens(database: Database): Promise<void> {
  await database
    .deleteFrom('resetTokens')
    .where('expiresAt', '<=', sql<string>`now()`)
    .execute();
}
