import { hash, verify } from '@node-rs/argon2';
import type { Transaction } from 'kysely';
import type { Tables } from '../../database/connection.js';
import { revokeUserAccess } from './revocation.js';

export const MIN_PASSWORD_LENGTH = 12;

/** Counts code points, so an emoji is one character. */
export function isPasswordLongEnough(password: string): boolean {
  return [...password].length >= MIN_PASSWORD_LENGTH;
}

/** Uses argon2id with the library's default cost, which is OWASP's recommendation. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Sets the password and signs the user out everywhere. */
export async function replacePassword(
  transaction: Transaction<Tables>,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await revokeUserAccess(transaction, [userId]);
}
