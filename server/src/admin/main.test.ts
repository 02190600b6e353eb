import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runAdminCommand } from '../../test/admin-command.js';
import { createTemporaryDatabase } from '../../test/database.js';
import { createTestOrganisation, createTestUser } from '../../test/factories/accounts.js';
import { createTripOwner } from '../../test/factories/trips.js';
import { startTestServer } from '../../test/server.js';
import { writeTemporaryFile } from '../../test/temporary-file.js';
import { findUserByEmail } from '../features/accounts/users.js';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
const email = 'traveller@example.com';

function runAdmin(args: string[], input?: string) {
  return runAdminCommand(server.config.DATABASE_URL, args, input);
}

function getSamplePath(fileName: string): string {
  return fileURLToPath(new URL(`../../../docs/samples/${fileName}`, import.meta.url));
}

async function createEmptyDatabase(): Promise<string> {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

describe('the import commands', () => {
  const userArgs = ['import-users', getSamplePath('users.csv'), '--organisation', 'example'];

  it('import the sample files of the documentation', async () => {
    const results = [
      await runAdmin(['import-organisations', getSamplePath('organisations.json')]),
      await runAdmin([...userArgs, '--invite']),
      await runAdmin(['import-trips', getSamplePath('trips.csv'), '--organisation', 'example']),
    ];

    expect(results.map(({ stdout }) => stdout)).toEqual([
      'Organisations: 2 created, 0 updated, 0 unchanged.',
      'Users: 3 created, 0 updated, 0 unchanged, 2 invited.',
      'Trips: 2 created, 0 updated, 0 unchanged, 0 cancelled.',
    ]);
  });

  it('print the result and save nothing with --dry-run', async () => {
    await createTestOrganisation(server, { slug: 'example' });

    const { stdout } = await runAdmin([...userArgs, '--dry-run']);

    expect(stdout).toContain('3 created');
    expect(await findUserByEmail(server.database, email)).toBeUndefined();
  });

  it('read an ambiguous date in the order of --date-order', async () => {
    const user = await createTripOwner(server);
    const path = await writeTemporaryFile(
      `email,trip_reference,title,type,from,to,start_at,end_at
      ${email},A,Audit,hotel,,Nairobi,03/04/2027,05/04/2027`,
    );

    await runAdmin(['import-trips', path, '--organisation', 'example', '--date-order', 'dmy']);

    expect((await user.api.get('/trips')).body.items).toMatchObject([{ startDate: '2027-04-03' }]);
  });
});

describe('set-password', () => {
  it('takes the password from standard input without its line ending', async () => {
    await createTestUser(server, { email });

    await runAdmin(['set-password', email], 'twelve-chars\r\n');

    const login = await server.api.post('/auth/login').send({ email, password: 'twelve-chars' });
    expect(login.status).toBe(200);
  });

  it('refuses a short password', async () => {
    await createTestUser(server, { email });

    const { stderr } = await runAdmin(['set-password', email], 'eleven-char');

    expect(stderr).toBe('The password must have at least 12 characters');
  });
});

describe('set-role', () => {
  it('changes the role of a signed-in user', async () => {
    const user = await createTestUser(server, { email });

    await runAdmin(['set-role', email, 'analyst']);

    expect((await user.api.get('/me')).body.user.role).toBe('analyst');
  });
});

describe('report-reachability', () => {
  it('prints nothing but CSV', async () => {
    await createTestOrganisation(server, { slug: 'example' });

    const { stdout } = await runAdmin(['report-reachability', '--organisation', 'example']);

    expect(stdout).toBe('email,name,reason');
  });
});

describe('migrate', () => {
  it('applies each migration once', async () => {
    const url = await createEmptyDatabase();

    const firstRun = await runAdminCommand(url, ['migrate']);
    const secondRun = await runAdminCommand(url, ['migrate']);

    expect(firstRun.stdout).toContain('Applied 001-accounts.sql');
    expect(secondRun.stdout).toBe('The database is up to date.');
  });
});

describe('a failed command', () => {
  it.each([
    ['Cannot read missing.json: the file does not exist', ['import-organisations', 'missing.json']],
    ['No organisation has the slug "none"', ['report-reachability', '--organisation', 'none']],
    [`No user has the e-mail address "${email}"`, ['set-role', email, 'analyst']],
  ])('exits with only the message: %s', async (expectedMessage, args) => {
    const result = await runAdmin(args);

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expectedMessage });
  });

  it('says how to migrate an unmigrated database', async () => {
    const url = await createEmptyDatabase();

    const { stderr } = await runAdminCommand(url, ['set-role', email, 'analyst']);

    expect(stderr).toBe('The database has pending migrations. Run: npm run migrate');
  });

  it('says in one line why it cannot connect to the database', async () => {
    const { url, drop } = await createTemporaryDatabase();
    await drop();

    const { stderr } = await runAdminCommand(url, ['migrate']);

    expect(stderr).toMatch(/^Cannot connect to the database at DATABASE_URL: .+$/);
  });
});
