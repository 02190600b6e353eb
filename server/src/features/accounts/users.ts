import type { Database } from '../../database/connection.js';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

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
