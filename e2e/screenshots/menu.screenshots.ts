import { test } from './fixtures.js';

test('side panel', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('analyst@example.com');
  await phone.getButton('Open menu').click();
  await captureScreen('menu');
});
