import { hashPassword } from '../server/src/features/auth/passwords.js';
import { createTestUser } from '../server/test/factories/accounts.js';
import { fillNewIncident } from './support/analyst.js';
import { expect, test } from './support/fixtures.js';
import { createPhone } from './support/phone.js';

const PASSWORD = 'main-flow-password';

test('alerts a traveller to the incident that an analyst publishes', async ({
  browser,
  page,
  server,
  phone: travellerPhone,
}) => {
  test.slow();
  const passwordHash = await hashPassword(PASSWORD);
  const traveller = await createTestUser(server, { passwordHash });
  const analyst = await createTestUser(server, { passwordHash, role: 'analyst' });
  const analystPage = await browser.newPage();
  const analystPhone = createPhone(analystPage, server);

  await test.step('the traveller signs in and creates a profile', async () => {
    await travellerPhone.launch({ notificationPermission: 'granted' });
    await travellerPhone.signIn(traveller.email, PASSWORD);
    await travellerPhone.openMenuItem('Alert Profiles');
    await travellerPhone.getButton('New profile').click();
    await travellerPhone.getField('Name').fill('Supplier visits');
    await travellerPhone.getTab('Country').click();
    await travellerPhone.getButton(/^Country: /).click();
    await page.getByLabel('Search countries', { exact: true }).fill('Kenya');
    await travellerPhone.getButton(/^Kenya/).click();
    await travellerPhone.getButton('Save').click();
    await expect(travellerPhone.getButton(/^Edit Supplier visits/)).toBeVisible();
    await travellerPhone.openMenuItem('Alerts');
  });

  await test.step('the analyst signs in and publishes through the form', async () => {
    await analystPhone.launch();
    await analystPhone.signIn(analyst.email, PASSWORD);
    await analystPhone.openMenuItem('Analyst Console');
    await fillNewIncident(analystPhone);
    await analystPhone.getButton('Preview and publish').click();
    await expect(analystPhone.getText('Publish to 1 traveller?')).toBeVisible();
    await analystPhone.getButton('Publish').click();
  });

  await test.step('the traveller opens the unread alert', async () => {
    await travellerPhone.getButton(/^Unread\. Fuel depot fire/).click();
    await expect(travellerPhone.getText(/^Stay indoors and keep windows closed/)).toBeVisible();
  });

  await expect(analystPage.getByRole('img', { name: 'Read: 1' })).toBeVisible();
  await analystPage.close();
});
