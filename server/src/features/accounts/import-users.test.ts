import { beforeEach, describe, expect, it } from 'vitest';
import { createTestOrganisation, createTestUser } from '../../../test/factories/accounts.js';
import { registerTestDevice } from '../../../test/factories/alerts.js';
import { uploadTestLocation } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { findLastLocation } from '../locations/queries.js';
import { importUsers, type UserRow } from './import-users.js';
import { findUserByEmail } from './users.js';

// Without workers, invitations stay in the queue.
const server = await startTestServer({ PROCESS_ROLE: 'api' });
const email = 'traveller@example.com';
let orgId: string;

beforeEach(async () => {
  orgId = (await createTestOrganisation(server, { slug: 'example' })).id;
});

function importRows(values: Omit<UserRow, 'rowNumber'>[], { invite = false } = {}) {
  const rows = values.map((row, index) => ({ ...row, rowNumber: index + 2 }));
  return server.database
    .transaction()
    .execute((transaction) =>
      importUsers(transaction, rows, { organisationSlug: 'example', invite }),
    );
}

function findUser() {
  return findUserByEmail(server.database, email);
}

describe('importUsers', () => {
  it('creates an active traveller with no password', async () => {
    await importRows([{ email, name: 'Demo Traveller' }]);

    expect(await findUser()).toMatchObject({
      orgId,
      name: 'Demo Traveller',
      active: true,
      role: 'traveller',
      passwordHash: null,
    });
  });

  it('changes nothing when the same rows are imported again', async () => {
    await importRows([{ email, name: 'Demo Traveller' }]);

    const counts = await importRows([{ email, name: 'Demo Traveller' }]);

    expect(counts).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  });

  it('keeps the role, password and session of a renamed user', async () => {
    const user = await createTestUser(server, {
      orgId,
      email,
      role: 'analyst',
      passwordHash: 'hash',
    });

    await importRows([{ email, name: 'Demo Analyst' }]);

    expect(await findUser()).toMatchObject({ role: 'analyst', passwordHash: 'hash' });
    expect((await user.api.get('/me')).body.user.name).toBe('Demo Analyst');
  });

  it('keeps the stored values for empty cells', async () => {
    await createTestUser(server, { orgId, email, name: 'Demo Leaver', active: false });

    await importRows([{ email, name: '' }]);

    expect(await findUser()).toMatchObject({ name: 'Demo Leaver', active: false });
  });

  it('leaves a user who is not in the file active', async () => {
    await createTestUser(server, { orgId, email });

    await importRows([{ email: 'other@example.com' }]);

    expect(await findUser()).toMatchObject({ active: true });
  });

  it("refuses the whole file if it has another organisation's user", async () => {
    await createTestUser(server, { email: 'other@example.org' });

    const result = importRows([{ email }, { email: 'other@example.org', active: false }]);

    await expect(result).rejects.toThrow(
      'Row 3, column email: other@example.org belongs to another organisation',
    );
    expect(await findUser()).toBeUndefined();
  });

  it('counts a repeated row once', async () => {
    const counts = await importRows([{ email }, { email }]);

    expect(counts).toMatchObject({ created: 1, unchanged: 0 });
  });

  it('refuses two rows that disagree about one user', async () => {
    const result = importRows([
      { email, active: true },
      { email, active: false },
    ]);

    await expect(result).rejects.toThrow(
      `Row 3, column email: ${email} has different values in row 2`,
    );
  });

  it('imports more values than one statement has parameters', async () => {
    const rows = Array.from({ length: 20_000 }, (_, index) => ({ email: `${index}@example.com` }));

    const counts = await importRows(rows);

    expect(counts.created).toBe(20_000);
  });
});

describe('deactivation', () => {
  it('revokes sessions, which a reactivation does not restore', async () => {
    const user = await createTestUser(server, { orgId, email });

    await importRows([{ email, active: false }]);
    await importRows([{ email, active: true }]);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('removes the devices', async () => {
    const user = await createTestUser(server, { orgId, email });
    await registerTestDevice(user);

    await importRows([{ email, active: false }]);

    expect(await server.database.selectFrom('devices').selectAll().execute()).toEqual([]);
  });

  it('removes the stored location', async () => {
    const user = await createTestUser(server, { orgId, email });
    await uploadTestLocation(user);

    await importRows([{ email, active: false }]);

    expect(await findLastLocation(server.database, user.id)).toBeUndefined();
  });

  it('unlinks the single sign-on identity', async () => {
    const identity = { ssoIssuer: 'https://login.example.com', ssoSubject: 'subject' };
    await createTestUser(server, { orgId, email, ...identity });

    await importRows([{ email, active: false }]);

    expect(await findUser()).toMatchObject({ ssoIssuer: null, ssoSubject: null });
  });
});

describe('invitations', () => {
  it('are sent only on request', async () => {
    const counts = await importRows([{ email }]);

    expect(counts.invited).toBe(0);
  });

  it('go to a user once', async () => {
    const firstCounts = await importRows([{ email }], { invite: true });
    const secondCounts = await importRows([{ email }], { invite: true });

    expect([firstCounts.invited, secondCounts.invited]).toEqual([1, 0]);
  });

  it.each([
    ['has a password', { passwordHash: 'hash' }],
    ['is deactivated', { active: false }],
  ])('skip a user who %s', async (_case, overrides) => {
    await createTestUser(server, { orgId, email, ...overrides });

    const counts = await importRows([{ email }], { invite: true });

    expect(counts.invited).toBe(0);
  });
});
