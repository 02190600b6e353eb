import * as v from 'valibot';
import type { Database } from '../../database/connection.js';
import type { Role } from '../../http/generated/types.gen.js';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export const emailSchema = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.nonEmpty('is required'),
  v.maxLength(254, 'must have at most 254 characters'),
  v.rfcEmail(({ received }) => `must be an e-mail address, received ${received}`),
);

export function findUserByEmail(database: Database, email: string) {
  return database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .select([
      'organisations.name as organisationName',
      'organisations.subscriptionActive',
      'organisations.ssoEnabled',
    ])
    .where('users.email', '=', normalizeEmail(email))
    .executeTakeFirst();
}

export type UserWithOrganisation = NonNullable<Awaited<ReturnType<typeof findUserByEmail>>>;

export async function setPushEnabled(
  database: Database,
  userId: string,
  pushEnabled: boolean,
): Promise<void> {
  await database.updateTable('users').set({ pushEnabled }).where('id', '=', userId).execute();
}

export async function setRole(database: Database, userId: string, role: Role): Promise<void> {
  await database.updateTable('users').set({ role }).where('id', '=', userId).execute();
}
