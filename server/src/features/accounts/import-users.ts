import { isDeepStrictEqual } from 'node:util';
import { sql, type Transaction } from 'kysely';
import * as v from 'valibot';
import type { Database, Tables } from '../../database/connection.js';
import type { CsvRow } from '../../imports/csv-file.js';
import { formatCellError, ImportError } from '../../imports/import-error.js';
import { booleanCellSchema, createTextSchema } from '../../imports/value-schemas.js';
import { revokeUserAccess } from '../auth/revocation.js';
import { enqueueInvitations } from '../password-reset/mail-queue.js';
import { getOrganisationBySlug } from './organisations.js';
import { emailSchema } from './users.js';

export const userRowSchema = v.object({
  email: emailSchema,
  name: v.optional(createTextSchema(200)),
  active: v.optional(booleanCellSchema),
});

export type UserRow = CsvRow<typeof userRowSchema>;

interface UserRecord {
  orgId: string;
  email: string;
  name: string | null;
  active: boolean;
}

async function loadStoredUsers(
  database: Database,
  emails: string[],
): Promise<Map<string, UserRecord>> {
  const users = await database
    .selectFrom('users')
    .select(['orgId', 'email', 'name', 'active'])
    .where('email', '=', sql<string>`any(${emails})`)
    .execute();
  return new Map(users.map((user) => [user.email, user]));
}

/** Applies each row to its stored user. An empty cell keeps the stored value. */
function mergeRows(
  rows: UserRow[],
  storedByEmail: Map<string, UserRecord>,
  orgId: string,
): UserRecord[] {
  const mergedByEmail = new Map<string, { rowNumber: number; user: UserRecord }>();
  const errors: string[] = [];
  for (const { rowNumber, email, name, active } of rows) {
    const stored = storedByEmail.get(email) ?? { orgId, name: null, active: true };
    const user = { orgId, email, name: name || stored.name, active: active ?? stored.active };
    const duplicate = mergedByEmail.get(email);
    if (stored.orgId !== orgId) {
      errors.push(formatCellError(rowNumber, 'email', `${email} belongs to another organisation`));
    } else if (duplicate && !isDeepStrictEqual(duplicate.user, user)) {
      const message = `${email} has different values in row ${duplicate.rowNumber}`;
      errors.push(formatCellError(rowNumber, 'email', message));
    } else {
      mergedByEmail.set(email, { rowNumber, user });
    }
  }
  if (errors.length > 0) throw new ImportError(errors);
  return [...mergedByEmail.values()].map(({ user }) => user);
}

/** Passes `users` as one JSON parameter, because a statement takes at most 65,535 parameters. */
function buildRecordSet(users: UserRecord[]) {
  return sql`json_to_recordset(${JSON.stringify(users)})
    as imported("orgId" uuid, email text, name text, active boolean)`;
}

async function insertUsers(database: Database, users: UserRecord[]): Promise<void> {
  await sql`
    insert into users (org_id, email, name, active)
    select "orgId", email, name, active from ${buildRecordSet(users)}`.execute(database);
}

async function updateUsers(database: Database, users: UserRecord[]): Promise<void> {
  const { rows } = await sql<{ id: string; active: boolean }>`
    update users set name = imported.name, active = imported.active
    from ${buildRecordSet(users)}
    where users.email = imported.email
    returning users.id, users.active`.execute(database);

  const inactiveUserIds = rows.filter(({ active }) => !active).map(({ id }) => id);
  await revokeUserAccess(database, inactiveUserIds);
  // A user who returns may have a new account at the identity provider.
  await database
    .updateTable('users')
    .set({ ssoIssuer: null, ssoSubject: null, invitedAt: null })
    .where('id', '=', sql<string>`any(${inactiveUserIds})`)
    .execute();
}

/** Invites the active users who have no password, linked identity or earlier invitation. */
async function inviteUsers(database: Database, emails: string[]): Promise<number> {
  const users = await database
    .updateTable('users')
    .set({ invitedAt: sql`now()` })
    .where('email', '=', sql<string>`any(${emails})`)
    .where('active', '=', true)
    .where('passwordHash', 'is', null)
    .where('ssoSubject', 'is', null)
    .where('invitedAt', 'is', null)
    .returning('email')
    .execute();
  const invitedEmails = users.map(({ email }) => email);
  await enqueueInvitations(database, invitedEmails);
  return invitedEmails.length;
}

/** Creates or updates each user by e-mail address. Users who are not in `rows` are unchanged. */
export async function importUsers(
  transaction: Transaction<Tables>,
  rows: UserRow[],
  options: { organisationSlug: string; invite?: boolean },
) {
  const organisation = await getOrganisationBySlug(transaction, options.organisationSlug);
  const emails = rows.map(({ email }) => email);
  const storedByEmail = await loadStoredUsers(transaction, emails);
  const users = mergeRows(rows, storedByEmail, organisation.id);

  const newUsers = users.filter(({ email }) => !storedByEmail.has(email));
  const changedUsers = users.filter((user) => {
    const stored = storedByEmail.get(user.email);
    return stored && !isDeepStrictEqual(stored, user);
  });
  await insertUsers(transaction, newUsers);
  await updateUsers(transaction, changedUsers);

  return {
    created: newUsers.length,
    updated: changedUsers.length,
    unchanged: users.length - newUsers.length - changedUsers.length,
    invited: options.invite ? await inviteUsers(transaction, emails) : 0,
  };
}
