import { createTestUser } from '../../server/test/factories/accounts.js';
import { createTestProfile } from '../../server/test/factories/profiles.js';
import { swipeElement } from '../support/swipe.js';
import { failRequests, holdRequests } from './faults.js';
import { expect, PERMISSIONS_GRANTED, test } from './fixtures.js';

const TRAVELLER = 'traveller@example.com';

test('profile list', async ({ launchDemo, phone, page, captureScreen }) => {
  await launchDemo(TRAVELLER, PERMISSIONS_GRANTED);
  await phone.openMenuItem('Alert Profiles');
  await expect(phone.getText(/^Last location: Nairobi/)).toBeVisible();
  await captureScreen('profiles');

  await phone.changeSettings({ locationPermission: 'denied' });
  await expect(phone.getText('Location off')).toBeVisible();
  await swipeElement(phone.getButton(/^Edit Kenya/), { x: -140 });
  await captureScreen('profiles-location-off');

  await phone.getButton('Delete Kenya').click();
  await captureScreen('profiles-delete');
  await phone.getButton('Cancel').click();

  await phone.setAirplaneMode(true);
  await expect(phone.getText(/^Offline — last updated/)).toBeVisible();
  await page.getByRole('switch', { name: 'Kenya' }).click();
  await captureScreen('profiles-offline');
});

test('profile list states', async ({ server, phone, page, captureScreen }) => {
  const traveller = await createTestUser(server);
  const restoreRequests = await failRequests(page, /^\/profiles$/);
  const releaseRequests = await holdRequests(page, /^\/profiles$/);
  await phone.launch({ token: traveller.token, ...PERMISSIONS_GRANTED });
  await phone.openMenuItem('Alert Profiles');
  await captureScreen('profiles-loading');

  releaseRequests();
  await expect(phone.getText("Couldn't load this")).toBeVisible();
  await captureScreen('profiles-error');

  await restoreRequests();
  await phone.getButton('Retry').click();
  await expect(phone.getText('No alert profiles yet')).toBeVisible();
  await captureScreen('profiles-empty');
});

test('profile limit', async ({ server, phone, captureScreen }) => {
  const traveller = await createTestUser(server);
  const name = 'Mining sites and supplier visits, autumn';
  for (let index = 0; index < 20; index++) {
    await createTestProfile(traveller, {
      name,
      areaType: 'country',
      countryCode: 'CD',
      minThreat: 5,
    });
  }
  await phone.launch({ token: traveller.token, ...PERMISSIONS_GRANTED });
  await phone.openMenuItem('Alert Profiles');
  await expect(phone.getText('20 of 20')).toBeVisible();
  await captureScreen('profiles-limit');

  await phone
    .getButton(/^Edit Mining/)
    .first()
    .click();
  await expect(phone.getText(/^Would have sent/)).toBeVisible();
  await captureScreen('profile-editor-country');

  await phone.setAirplaneMode(true);
  await expect(phone.getText(/^Connection required/)).toBeVisible();
  await captureScreen('profile-editor-offline');
});

test('profile editor', async ({ launchDemo, phone, page, captureScreen }) => {
  await launchDemo(TRAVELLER, { notificationPermission: 'granted' });
  await phone.openMenuItem('Alert Profiles');
  await phone.getButton('New profile').click();
  await captureScreen('profile-editor-location-off');

  await phone.changeSettings(PERMISSIONS_GRANTED);
  await expect(phone.getText(/^Would have sent/)).toBeVisible();
  await captureScreen('profile-editor-location');

  await phone.getTab('Point on map').click();
  await phone.getButton('Save').click();
  await captureScreen('profile-editor-errors');

  await phone.getField('Name').fill('Port office');
  await phone.getButton('Choose a city').click();
  await page.getByLabel('Search cities').fill('Mombasa');
  await phone.getButton(/^Mombasa/).click();
  await expect(phone.getText(/^Would have sent/)).toBeVisible();
  await captureScreen('profile-editor');
});
