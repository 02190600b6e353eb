import { createTestUser } from '../server/test/factories/accounts.js';
import { fetchAlertPage } from '../server/test/factories/alerts.js';
import { publishTestIncident } from '../server/test/factories/incidents.js';
import { createTestProfile, MOMBASA } from '../server/test/factories/profiles.js';
import { createTestAnalyst } from './support/analyst.js';
import { expect, test } from './support/fixtures.js';
import { swipeElement } from './support/swipe.js';

test('acceptance 4: creates no alert for a profile deleted by swipe', async ({ server, phone }) => {
  const traveller = await createTestUser(server);
  const analyst = await createTestAnalyst(server);
  await createTestProfile(traveller, { name: 'Nairobi office' });
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await phone.openMenuItem('Alert Profiles');

  await swipeElement(phone.getButton(/^Edit Nairobi office/), { x: -140 });
  await phone.getButton('Delete Nairobi office').click();
  await phone.getButton('Delete').click();
  await expect.poll(async () => (await traveller.api.get('/profiles')).body.items).toEqual([]);
  await publishTestIncident(analyst);
  await server.waitUntilIdle();

  await expect(phone.getText(/^No alert profiles yet$/)).toBeVisible();
  expect((await fetchAlertPage(traveller)).items).toEqual([]);
});

test('alerts for a point profile placed on the map', async ({ server, phone, page }) => {
  const traveller = await createTestUser(server);
  const analyst = await createTestAnalyst(server);
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await phone.openMenuItem('Alert Profiles');

  await phone.getButton('New profile').click();
  await phone.getField('Name').fill('Port office');
  await phone.getTab('Point on map').click();
  await phone.getButton('Choose a city').click();
  await page.getByLabel('Search cities').fill('Mombasa');
  await phone.getButton(/^Mombasa/).click();
  // About 70 km west of the city's centre.
  await page.getByRole('group', { name: 'Map' }).click({ position: { x: 101, y: 78 } });
  await phone.getButton('Save').click();
  await expect(phone.getText('Within 50 km · near Mombasa')).toBeVisible();
  await publishTestIncident(analyst, MOMBASA);
  const incidentAtPoint = await publishTestIncident(analyst, { lat: -4.05, lon: 39.03 });
  await server.waitUntilIdle();

  expect((await fetchAlertPage(traveller)).items).toMatchObject([
    { incidentId: incidentAtPoint.id },
  ]);
});

test('recounts the past alerts when the radius grows', async ({ server, phone, page }) => {
  const traveller = await createTestUser(server);
  const analyst = await createTestAnalyst(server);
  await publishTestIncident(analyst);
  await publishTestIncident(analyst, MOMBASA);
  await createTestProfile(traveller, { name: 'Nairobi office' });
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await phone.openMenuItem('Alert Profiles');
  await phone.getButton(/^Edit Nairobi office/).click();
  await expect(phone.getText('Would have sent 1 alert in the last 30 days')).toBeVisible();

  await swipeElement(page.getByRole('slider', { name: 'Radius' }), { x: 180 });

  await expect(phone.getText('Would have sent 2 alerts in the last 30 days')).toBeVisible();
});
