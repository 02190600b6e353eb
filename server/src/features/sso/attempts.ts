import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { hashToken } from '../auth/tokens.js';

const ATTEMPT_LIFETIME_MINUTES = 10;

/** A sign-in between the redirect to the identity provider and the code exchange. */
export interface SsoAttempt {
  orgId: string;
  state: string;
  nonce: string;
  codeChallenge: string;
  redirectUri: string;
}

export async function saveSsoAttempt(
  database: Database,
  { state, ...attempt }: SsoAttempt,
): Promise<void> {
  const expiresAt = addMinutes(new Date(), ATTEMPT_LIFETIME_MINUTES).toISOString();
  await database
    .insertInto('ssoAttempts')
    .values({ ...attempt, stateHash: hashToken(state), expiresAt })
    .execute();
}

/** Deletes and returns the unexpired attempt, so that its state and nonce work once. */
export async function consumeSsoAttempt(
  database: Database,
  state: string,
): Promise<SsoAttempt | undefined> {
  const attempt = await database
    .deleteFrom('ssoAttempts')
    .where('stateHash', '=', hashToken(state))
    .where('expiresAt', '>', sql<string>`now()`)
    .returning(['orgId', 'nonce', 'codeChallenge', 'redirectUri'])
    .executeTakeFirst();
  return attempt && { ...attempt, state };
}

export async function deleteExpiredSsoAttempts(database: Database): Promise<void> {
  await database
    .deleteFrom('ssoAttempts')
    .where('expiresAt', '<=', sql<string>`now()`)
    .execute();
}
