import { failRequests, holdRequests } from './faults.js';
import { expect, PERMISSIONS_GRANTED, test } from './fixtures.js';

const TRAVELLER = 'traveller@example.com';

test('map content', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo(TRAVELLER, PERMISSIONS_GRANTED);
  await phone.openMenuItem('Map');
  await expect(phone.getButton(/\d+ incidents in view/)).toBeVisible();
  await captureScreen('map');

  await phone.getButton('Map legend').click();
  await captureScreen('map-legend');
  await phone.getButton('Close sheet').click();

  await phone.getButton(/^Pin: Armed attack/).click();
  await phone.getButton('Show on map').click();
  await captureScreen('map-incident');
});

test('map without location', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo(TRAVELLER, { ...PERMISSIONS_GRANTED, locationPermission: 'denied' });
  await phone.openMenuItem('Map');
  const sheetHeader = phone.getButton(/\d+ incidents in view/);
  await expect(sheetHeader).toBeVisible();
  await captureScreen('map-location-denied');

  await sheetHeader.click();
  await captureScreen('map-list');
  await sheetHeader.click();

  await phone.setAirplaneMode(true);
  await expect(phone.getText(/^Offline — last updated/)).toBeVisible();
  await captureScreen('map-offline');

  await phone.getTab('30d').click();
  await expect(phone.getText('Not available offline')).toBeVisible();
  await captureScreen('map-not-available-offline');
});

test('map without incidents', async ({ launchDemo, server, phone, page, captureScreen }) => {
  await server.database.deleteFrom('incidents').execute();
  await launchDemo(TRAVELLER, { ...PERMISSIONS_GRANTED, position: 'none' });
  const restoreRequests = await failRequests(page, /^\/incidents$/);
  const releaseRequests = await holdRequests(page, /^\/incidents$/);
  await phone.openMenuItem('Map');
  await captureScreen('map-loading');

  releaseRequests();
  await expect(phone.getText("Couldn't load incidents")).toBeVisible();
  await captureScreen('map-error');

  await restoreRequests();
  await phone.getButton('Retry').click();
  await expect(phone.getText('No incidents in view')).toBeVisible();
  await captureScreen('map-empty');
});
