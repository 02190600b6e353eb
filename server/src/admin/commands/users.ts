import { Argument, type Command } from 'commander';
import type { Database } from '../../database/connection.js';
import { importUsers, userRowSchema } from '../../features/accounts/import-users.js';
import { findUserByEmail, setRole } from '../../features/accounts/users.js';
import {
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
  replacePassword,
} from '../../features/auth/passwords.js';
import type { Role } from '../../http/generated/types.gen.js';
import { readCsvFile } from '../../imports/csv-file.js';
import { OperatorError } from '../../operator-error.js';
import { runWithDatabase } from '../database.js';
import {
  addImportCommand,
  formatCounts,
  runImport,
  type ImportOptions,
} from '../import-command.js';
import { readPassword } from '../password-input.js';

const ROLES: Role[] = ['traveller', 'analyst'];

interface UserImportOptions extends ImportOptions {
  organisation: string;
  invite?: boolean;
}

async function getUserByEmail(database: Database, email: string) {
  const user = await findUserByEmail(database, email);
  if (!user) throw new OperatorError(`No user has the e-mail address "${email}"`);
  return user;
}

async function importUserFile(path: string, options: UserImportOptions): Promise<void> {
  const { organisation: organisationSlug, invite } = options;
  const rows = await readCsvFile(path, userRowSchema);
  await runImport(options, async (transaction) => {
    const counts = await importUsers(transaction, rows, { organisationSlug, invite });
    return `Users: ${formatCounts(counts)}.`;
  });
}

function setUserPassword(email: string): Promise<void> {
  return runWithDatabase(async ({ database }) => {
    const user = await getUserByEmail(database, email);
    const password = await readPassword();
    if (!isPasswordLongEnough(password)) {
      throw new OperatorError(`The password must have at least ${MIN_PASSWORD_LENGTH} characters`);
    }
    await database
      .transaction()
      .execute((transaction) => replacePassword(transaction, user.id, password));
    console.log(`Set the password of ${user.email} and revoked all sessions.`);
  });
}

function setUserRole(email: string, role: Role): Promise<void> {
  return runWithDatabase(async ({ database }) => {
    const user = await getUserByEmail(database, email);
    await setRole(database, user.id, role);
    console.log(`Set the role of ${user.email} to ${role}.`);
  });
}

export function addUserCommands(program: Command): void {
  addImportCommand(program, 'import-users')
    .description('create, update or deactivate users')
    .argument('<file>', 'CSV with the column email; optional name, active')
    .requiredOption('--organisation <slug>', "the users' organisation")
    .option('--invite', 'e-mail a set-password link to each user who has not had one')
    .action(importUserFile);

  program
    .command('set-password')
    .description("set a password from standard input and revoke the user's sessions")
    .argument('<email>')
    .action(setUserPassword);

  program
    .command('set-role')
    .description("set a user's role; an analyst publishes to every organisation")
    .argument('<email>')
    .addArgument(new Argument('<role>', 'the new role').choices(ROLES))
    .action(setUserRole);
}
