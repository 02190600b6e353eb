import { failRequests, holdRequests } from './faults.js';
import { expect, PERMISSIONS_GRANTED, test } from './fixtures.js';

const HOME_DATA_PATH = /^\/(countries|incidents\/nearby)$/;

test('home with content', async ({ launchDemo, page, phone, captureScreen }) => {
  await launchDemo('traveller@example.com', PERMISSIONS_GRANTED);
  await expect(phone.getText(/km away/).first()).toBeVisible();
  await captureScreen('home');

  await phone.changeSettings({ position: 'none' });
  await expect(phone.getText('Location unavailable')).toBeVisible();
  await captureScreen('home-stale-location');

  await phone.changeSettings({ position: '-1.286,36.817' });
  await phone.setAirplaneMode(true);
  await page.reload();
  await expect(phone.getText('Offline — last updated')).toBeVisible();
  await captureScreen('home-offline');
});

test('home while loading and failing', async ({ launchDemo, page, phone, captureScreen }) => {
  await failRequests(page, HOME_DATA_PATH);
  const releaseRequests = await holdRequests(page, HOME_DATA_PATH);
  await launchDemo('traveller@example.com', PERMISSIONS_GRANTED);
  await expect(phone.getText(/^Nairobi, /)).toBeVisible();
  await captureScreen('home-loading');

  releaseRequests();
  await expect(phone.getText("Couldn't load the local risk")).toBeVisible();
  await captureScreen('home-error');
});

test('home with no entitlement or location', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('basic@example.com');
  await expect(phone.getButton('Use my location')).toBeVisible();
  await captureScreen('home-location-not-asked');

  await phone.changeSettings({ locationPermission: 'denied' });
  await expect(phone.getButton('Allow location')).toBeVisible();
  await captureScreen('home-location-denied');

  await phone.changeSettings({ locationPermission: 'granted', position: 'none' });
  await expect(phone.getText('Location unavailable')).toBeVisible();
  await captureScreen('home-location-unavailable');
});

test('home at sea', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('new@example.com', { ...PERMISSIONS_GRANTED, position: '-20,-20' });
  await expect(phone.getText('Nothing reported nearby')).toBeVisible();
  await captureScreen('home-at-sea');
});

test('home with the longest text', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('no-number@example.com', { ...PERMISSIONS_GRANTED, position: '-4.4,15.3' });
  await expect(phone.getButton(/^Country risk/)).toBeVisible();
  await captureScreen('home-longest-text');
});
