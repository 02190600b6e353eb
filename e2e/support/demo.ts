import { createSession } from '../../server/src/features/auth/sessions.js';
import type { E2eServer } from './server.js';

export async function createDemoToken({ database }: E2eServer, email: string): Promise<string> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return createSession(database, user.id, 'password');
}
