import type { Database } from '../../database/connection.js';
import { isPasswordLongEnough, replacePassword } from '../auth/passwords.js';
import { consumeResetTokens, findResetTokenUser } from './reset-tokens.js';

export type ResetResult =
  { status: 'invalid_reset_token' } | { status: 'weak_password' | 'password_set'; email: string };

export async function resetPassword(
  database: Database,
  token: string,
  password: string,
): Promise<ResetResult> {
  const user = await findResetTokenUser(database, token);
  if (!user) return { status: 'invalid_reset_token' };
  if (!isPasswordLongEnough(password)) return { status: 'weak_password', email: user.email };

  return database.transaction().execute(async (transaction): Promise<ResetResult> => {
    if (!(await consumeResetTokens(transaction, user.id))) return { status: 'invalid_reset_token' };
    await replacePassword(transaction, user.id, password);
    return { status: 'password_set', email: user.email };
  });
}
