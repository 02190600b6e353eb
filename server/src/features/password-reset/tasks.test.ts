import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startMailCatcher, type CaughtMail } from '../../../dev/mail-catcher.js';
import {
  createSsoOrganisation,
  createTestOrganisation,
  createTestUser,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';
import { waitUntilQueueEmpty } from '../../../test/wait.js';
import { importUsers } from '../accounts/import-users.js';

const onMail = vi.fn<(mail: CaughtMail) => void>();
const mailCatcher = await startMailCatcher({ onMail });
const server = await startTestServer({ SMTP_URL: mailCatcher.url });
const email = 'traveller@example.com';
const provider = { issuer: 'https://login.example.com', clientId: 'farwatch', clientSecret: null };

beforeEach(() => {
  onMail.mockReset();
});
afterAll(() => mailCatcher.stop());

function postForgot(address = email) {
  return server.api.post('/auth/forgot').send({ email: address });
}

function inviteUser(organisationSlug: string) {
  return server.database
    .transaction()
    .execute((transaction) =>
      importUsers(transaction, [{ rowNumber: 2, email }], { organisationSlug, invite: true }),
    );
}

async function waitForMails(): Promise<CaughtMail[]> {
  await waitUntilQueueEmpty(server.database);
  return onMail.mock.calls.map(([mail]) => mail);
}

function setPasswordFromMail(mail: CaughtMail | undefined) {
  const token = new URL(mail?.link ?? '').searchParams.get('token');
  return server.api.post('/auth/reset').send({ token, password: 'twelve-chars' });
}

describe('POST /auth/forgot', () => {
  it('mails the user a link that sets the password', async () => {
    await createTestUser(server, { email });

    await postForgot(' Traveller@Example.com ');

    const [mail] = await waitForMails();
    expect(mail?.recipient).toBe(email);
    expect((await setPasswordFromMail(mail)).status).toBe(204);
  });

  it('links to PUBLIC_URL in both the text and the HTML part', async () => {
    await createTestUser(server, { email });

    await postForgot();

    const [mail] = await waitForMails();
    expect(mail?.link).toContain('https://farwatch.example/auth/reset?token=');
    expect(mail?.html).toContain(`href="${mail?.link}"`);
  });

  it('gives the same answer for a known and an unknown address', async () => {
    await createTestUser(server, { email });

    const responses = [await postForgot(), await postForgot('unknown@example.com')];

    expect(responses).toMatchObject([
      { status: 202, text: '' },
      { status: 202, text: '' },
    ]);
  });

  it.each([
    ['an unknown address', {}],
    ['a deactivated user', { email, active: false }],
  ])('sends nothing to %s', async (_case, overrides) => {
    await createTestUser(server, overrides);

    await postForgot();

    expect(await waitForMails()).toEqual([]);
  });

  it('sends again after the SMTP server refuses the message', async () => {
    await createTestUser(server, { email });
    onMail.mockImplementationOnce(() => {
      throw new Error('Mailbox busy');
    });

    await postForgot();

    const [, retriedMail] = await waitForMails();
    expect((await setPasswordFromMail(retriedMail)).status).toBe(204);
  });

  it('points a user of an SSO organisation to single sign-on, with no link', async () => {
    const organisation = await createSsoOrganisation(server, provider);
    await createTestUser(server, { orgId: organisation.id, email });

    await postForgot();

    const [mail] = await waitForMails();
    expect(mail?.text).toContain('tap “Single sign-on” and enter example.com');
    expect(mail?.link).toBeUndefined();
  });

  it('returns 429 for the sixth request for one address in an hour', async () => {
    await Promise.all(Array.from({ length: 5 }, () => postForgot().expect(202)));

    const response = await postForgot();

    expect(response.status).toBe(429);
  });
});

describe('an invitation', () => {
  it('has a link that sets the first password', async () => {
    const organisation = await createTestOrganisation(server);

    await inviteUser(organisation.slug);

    const [mail] = await waitForMails();
    expect(mail?.subject).toBe('Welcome to Farwatch');
    expect((await setPasswordFromMail(mail)).status).toBe(204);
  });

  it('has no link in an SSO organisation', async () => {
    const organisation = await createSsoOrganisation(server, provider);

    await inviteUser(organisation.slug);

    expect(await waitForMails()).toMatchObject([
      { subject: 'Welcome to Farwatch', link: undefined },
    ]);
  });

  it("escapes the organisation's name in the HTML part", async () => {
    const organisation = await createTestOrganisation(server, { name: '<b>Example' });

    await inviteUser(organisation.slug);

    const [mail] = await waitForMails();
    expect(mail?.html).toContain('&#60;b&#62;Example');
  });
});
