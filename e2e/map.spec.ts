import { createTestUser } from '../server/test/factories/accounts.js';
import { publishTestIncident } from '../server/test/factories/incidents.js';
import { createTestProfile } from '../server/test/factories/profiles.js';
import { createTestAnalyst } from './support/analyst.js';
import { expect, test } from './support/fixtures.js';
import { swipeElement } from './support/swipe.js';

test('acceptance 10: shows pins with no user dot, and "Location off", when location is denied', async ({
  server,
  phone,
  page,
}) => {
  const traveller = await createTestUser(server);
  await createTestProfile(traveller, { areaType: 'current_location' });
  await publishTestIncident(await createTestAnalyst(server));
  await phone.launch({
    token: traveller.token,
    locationPermission: 'denied',
    notificationPermission: 'granted',
  });

  await phone.openMenuItem('Map');

  await expect(phone.getButton(/^Pin: Protest blocks roads/)).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Your location' })).toHaveCount(0);

  await phone.openMenuItem('Alert Profiles');

  await expect(phone.getText(/^Location off$/)).toBeVisible();
});

test('opens an incident by zooming into its cluster', async ({ server, phone }) => {
  const analyst = await createTestAnalyst(server);
  await publishTestIncident(analyst);
  await publishTestIncident(analyst, { title: 'Flooding', advice: 'Use the bypass.', lon: 36.93 });
  await phone.launch({ token: (await createTestUser(server)).token });
  await phone.openMenuItem('Map');

  await phone.getButton(/^Group of 2 incidents/).click();
  await phone.getButton(/^Pin: Flooding/).click();

  await expect(phone.getText('Use the bypass.')).toBeVisible();
});

test('expands the incident list when it is dragged up', async ({ server, phone }) => {
  await publishTestIncident(await createTestAnalyst(server));
  await phone.launch({ token: (await createTestUser(server)).token });
  await phone.openMenuItem('Map');
  const sheetHeader = phone.getButton('1 incident in view');

  await swipeElement(sheetHeader, { y: -400 });

  await expect(sheetHeader).toHaveAttribute('aria-expanded', 'true');
});
