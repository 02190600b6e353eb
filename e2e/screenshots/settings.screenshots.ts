import { createTestOrganisation, createTestUser } from '../../server/test/factories/accounts.js';
import { createTestProfile } from '../../server/test/factories/profiles.js';
import { failRequests } from './faults.js';
import { expect, PERMISSIONS_GRANTED, test } from './fixtures.js';

test('settings', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('traveller@example.com', PERMISSIONS_GRANTED);
  await phone.openMenuItem('Settings');
  await expect(phone.getText(/^Last shared/)).toBeVisible();
  await captureScreen('settings');

  await phone.changeSettings({ locationPermission: 'denied', notificationPermission: 'denied' });
  await expect(phone.getText(/^Notifications are off for/)).toBeVisible();
  await captureScreen('settings-permissions-denied');

  await phone.getButton('Sign out').click();
  await captureScreen('settings-sign-out');
});

test('setting up notifications', async ({ server, page, phone, captureScreen }) => {
  const organisation = await createTestOrganisation(server, {
    name: 'Example International Engineering and Logistics Group',
  });
  const traveller = await createTestUser(server, {
    orgId: organisation.id,
    email: 'regional.operations.traveller@example.com',
  });
  await failRequests(page, /^\/push-token$/);
  await phone.launch({ token: traveller.token });
  await expect(phone.getButton('No alert profile')).toBeVisible();

  await createTestProfile(traveller);
  await phone.changeSettings({});
  await expect(phone.getButton('Allow notifications')).toBeVisible();
  await captureScreen('notification-prompt');

  await phone.getButton('Allow notifications').click();
  await phone.getButton('Phone not registered').click();
  await captureScreen('settings-not-registered');
});
