import type { Page } from '@playwright/test';
import { hashPassword } from '../server/src/features/auth/passwords.js';
import { createSsoOrganisation, createTestUser } from '../server/test/factories/accounts.js';
import { expect, test } from './support/fixtures.js';
import type { Phone } from './support/phone.js';

const USER = { email: 'traveller@example.com', name: 'Demo Traveller' };
const PASSWORD = 'a long test password';

const getGreeting = (page: Page) => page.getByRole('heading', { name: USER.name });

async function openProviderPage(page: Page, phone: Phone): Promise<Page> {
  await phone.getButton('Single sign-on').click();
  await phone.getField('Work e-mail or domain').fill('example.com');
  const popup = page.waitForEvent('popup');
  await phone.getButton('Continue').click();
  return popup;
}

async function signInAtProvider(providerPage: Page, email: string): Promise<void> {
  await providerPage.getByLabel('E-mail address').fill(email);
  await providerPage.getByRole('button', { name: 'Sign in' }).click();
}

test('signs in with a password', async ({ page, phone, server }) => {
  await createTestUser(server, { ...USER, passwordHash: await hashPassword(PASSWORD) });
  await phone.launch();

  await phone.signIn(USER.email, PASSWORD);

  await expect(getGreeting(page)).toBeVisible();
});

test('acceptance 11: lands on Home after single sign-on', async ({ page, phone, server }) => {
  const organisation = await createSsoOrganisation(server, server.identityProvider);
  await createTestUser(server, { ...USER, orgId: organisation.id });
  await phone.launch();

  await signInAtProvider(await openProviderPage(page, phone), USER.email);

  await expect(getGreeting(page)).toBeVisible();
});

test('refuses single sign-on for a user with no account', async ({ page, phone, server }) => {
  await createSsoOrganisation(server, server.identityProvider);
  await phone.launch();

  await signInAtProvider(await openProviderPage(page, phone), USER.email);

  await expect(phone.getText("You don't have a Farwatch account yet")).toBeVisible();
});

test('signs in with a password set through the reset e-mail', async ({ page, phone, server }) => {
  await createTestUser(server, { ...USER, passwordHash: await hashPassword('the old password') });
  await phone.launch();
  await phone.getField('E-mail address').fill(USER.email);
  await phone.getButton('Forgot password').click();
  await phone.getButton('Send reset link').click();
  await expect.poll(() => server.mails).toHaveLength(1);

  const resetPage = await page.context().newPage();
  await resetPage.goto(String(server.mails[0]?.link));
  await resetPage.getByLabel('New password').fill(PASSWORD);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await phone.getButton('Back to sign-in').click();
  await phone.signIn(USER.email, PASSWORD);

  await expect(getGreeting(page)).toBeVisible();
});
