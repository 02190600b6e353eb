import { hashPassword } from '../server/src/features/auth/passwords.js';
import { createTestOrganisation, createTestUser } from '../server/test/factories/accounts.js';
import { expect, test } from './support/fixtures.js';

const PASSWORD = 'a-long-test-password';

test('acceptance 8: lists Trips only once the organisation has the tracking entitlement', async ({
  page,
  server,
  phone,
}) => {
  const entitlements = { assistance: false, tracking: false, deviceLocate: false };
  const organisation = await createTestOrganisation(server, { entitlements });
  const { email, token } = await createTestUser(server, {
    orgId: organisation.id,
    passwordHash: await hashPassword(PASSWORD),
  });
  const getMenuItem = (name: string) => page.getByRole('menuitem', { name });
  await phone.launch({ token });
  await phone.getButton('Open menu').click();
  await expect(getMenuItem('Settings')).toBeVisible();
  await expect(getMenuItem('Trips')).toBeHidden();
  await getMenuItem('Settings').click();
  await phone.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await server.database
    .updateTable('organisations')
    .set({ entitlements: { ...entitlements, tracking: true } })
    .where('id', '=', organisation.id)
    .execute();
  await phone.signIn(email, PASSWORD);
  await phone.openMenuItem('Trips');

  await expect(phone.getText('No trips planned')).toBeVisible();
});
