import { failRequests, holdRequests } from './faults.js';
import { test } from './fixtures.js';

const TRIPS_PATH = /^\/trips$/;

test('trip actions', async ({ page, launchDemo, phone, captureScreen }) => {
  await launchDemo('traveller@example.com', { notificationPermission: 'granted' });
  await phone.openMenuItem('Trips');
  await phone.getText('London to Nairobi').waitFor();
  await captureScreen('trips');

  await phone.getButton('Alert me').click();
  await captureScreen('trips-alert-me');
  await phone.getButton('Cancel').click();

  const releaseRequests = await holdRequests(page, /^\/cities\/.+/);
  await phone.getButton('Save for offline').last().click();
  await phone.getButton('Saving 2 of 3').evaluate((button) => button.scrollIntoView());
  await captureScreen('trips-saving');
  releaseRequests();
});

test('past trips offline', async ({ server, launchDemo, phone, captureScreen }) => {
  await server.database
    .updateTable('alertProfiles')
    .set({ name: 'Trip: France', countryCode: 'FR' })
    .where('name', '=', 'Home')
    .execute();
  await launchDemo('traveller@example.com');
  await phone.openMenuItem('Trips');
  await phone.getTab('Past').click();
  await phone.getButton('Remove trip alerts').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getText(/^Offline/).waitFor();
  await captureScreen('trips-past-offline');
});

test('trip list states', async ({ page, launchDemo, phone, captureScreen }) => {
  const restoreRequests = await failRequests(page, TRIPS_PATH);
  const releaseRequests = await holdRequests(page, TRIPS_PATH);
  await launchDemo('new@example.com');
  await phone.openMenuItem('Trips');
  await captureScreen('trips-loading');

  releaseRequests();
  await phone.getButton('Retry').waitFor();
  await captureScreen('trips-error');

  await restoreRequests();
  await phone.getButton('Retry').click();
  await phone.getText('No trips planned').waitFor();
  await captureScreen('trips-empty');
});
