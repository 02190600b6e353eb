import { seedDemoData } from '../server/dev/demo/seed.js';
import { createDemoToken } from './support/demo.js';
import { expect, test } from './support/fixtures.js';

test('downloads no body again on a repeat start with nothing new', async ({
  page,
  server,
  phone,
}) => {
  await seedDemoData(server.database, server.identityProvider);
  const token = await createDemoToken(server, 'traveller@example.com');
  await phone.launch({ token, locationPermission: 'granted', notificationPermission: 'granted' });
  await expect(phone.getText('Flooding slows airport traffic')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const downloadedPaths = new Set<string>();
  page.on('response', (response) => {
    const { port, pathname } = new URL(response.url());
    if (Number(port) === server.port && response.status() === 200) downloadedPaths.add(pathname);
  });

  await page.reload();
  await expect(phone.getText('Alerts are on')).toBeVisible();
  await page.waitForLoadState('networkidle');

  expect([...downloadedPaths]).toEqual(['/health']);
});
