import { createTestUser } from '../server/test/factories/accounts.js';
import { openDestination } from './support/destinations.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ server, phone }) => {
  const { token } = await createTestUser(server);
  await phone.launch({ token });
  await phone.openMenuItem('Destinations');
});

test('acceptance 7: shows a viewed country with the offline banner after a restart in airplane mode', async ({
  page,
  phone,
}) => {
  await openDestination(phone, 'Japan');
  await phone.getText('Main threats').waitFor();

  await phone.setAirplaneMode(true);
  await page.reload();
  await phone.openMenuItem('Destinations');
  await openDestination(phone, 'Japan');

  await expect(phone.getText('Main threats')).toBeVisible();
  await expect(
    phone.getText(/^Offline — last updated \d+ \w+ \d\d:\d\d \(GMT\+3\)$/),
  ).toBeVisible();
});

test('shows "Not available offline" for a country that was never opened', async ({ phone }) => {
  await phone.getText('Albania').waitFor();
  await phone.setAirplaneMode(true);

  await openDestination(phone, 'Japan');

  await expect(phone.getText('Not available offline')).toBeVisible();
});

test('brings a tab’s section into view on a small phone', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDestination(phone, 'Democratic Republic of the Congo');
  await phone.getTab('Vaccines').click();
  await expect(phone.getText('Vaccination advice')).toBeInViewport();

  await phone.getTab('Security').click();

  await expect(phone.getButton('Create alert profile here')).not.toBeInViewport();
  await expect(phone.getText('Security overview')).toBeInViewport();
});
