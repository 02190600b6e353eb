import { createTestUser } from '../../server/test/factories/accounts.js';
import { publishTestIncident, updateTestIncident } from '../../server/test/factories/incidents.js';
import { createTestProfile } from '../../server/test/factories/profiles.js';
import { createTestAnalyst } from '../support/analyst.js';
import { failRequests, holdRequests } from './faults.js';
import { expect, test } from './fixtures.js';

const INCIDENT_PATH = /^\/incidents\/[0-9a-f-]{36}$/;

test('alerts and an incident', async ({ launchDemo, phone, captureScreen }) => {
  await launchDemo('traveller@example.com', { locationPermission: 'granted' });
  await phone.openMenuItem('Alerts');
  await expect(phone.getTab('All')).toBeVisible();
  await captureScreen('alerts');

  await phone.getButton(/Protest blocks roads/).click();
  await expect(phone.getText(/Matched your profile/)).toBeVisible();
  await captureScreen('incident');
  await phone.getText(/First reported/).evaluate((element) => element.scrollIntoView());
  await captureScreen('incident-updates');

  await phone.getButton('Go back').click();
  await phone.setAirplaneMode(true);
  await phone.getTab(/^Unread/).click();
  await expect(phone.getText(/^Offline — /)).toBeVisible();
  await captureScreen('alerts-unread-offline');
  await phone
    .getButton(/^Unread\. /)
    .first()
    .click();
  await captureScreen('incident-offline');
});

test('alerts with no content', async ({ server, page, phone, captureScreen }) => {
  const traveller = await createTestUser(server);
  const restoreRequests = await failRequests(page, /^\/alerts$/);
  const releaseRequests = await holdRequests(page, /^\/alerts$/);
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await phone.openMenuItem('Alerts');
  await captureScreen('alerts-loading');

  releaseRequests();
  await expect(phone.getButton('Retry')).toBeEnabled();
  await captureScreen('alerts-error');

  await restoreRequests();
  await phone.getButton('Retry').click();
  await expect(phone.getButton('Create alert profile')).toBeVisible();
  await captureScreen('alerts-no-profiles');

  await createTestProfile(traveller);
  await phone.changeSettings({});
  await expect(phone.getText('No alerts yet')).toBeVisible();
  await captureScreen('alerts-empty');
});

test('an alert with the longest text', async ({ server, phone, captureScreen }) => {
  const traveller = await createTestUser(server);
  const analyst = await createTestAnalyst(server);
  const kinshasa = { lat: -4.3217, lon: 15.3126 };
  const profile = await createTestProfile(traveller, {
    ...kinshasa,
    name: 'Kinshasa office and the road to N’djili',
  });
  await phone.launch({ token: traveller.token });
  await phone.openMenuItem('Alerts');
  await expect(phone.getText('No alerts yet')).toBeVisible();

  await publishTestIncident(analyst, {
    ...kinshasa,
    countryCode: 'CD',
    threatLevel: 5,
    title:
      'Heavy gunfire reported near government buildings as security forces close the river crossing',
  });
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await captureScreen('alerts-toast');

  await expect(phone.getButton('Dismiss')).toBeHidden();
  await phone.getTab(/^Unread/).click();
  await phone.getButton(/^Unread\. /).click();
  await captureScreen('incident-long-text');
  await phone.getButton('Go back').click();
  await captureScreen('alerts-no-unread');

  await traveller.api.delete(`/profiles/${profile.id}`).expect(204);
  await phone.getTab('All').click();
  await phone.changeSettings({});
  await expect(phone.getButton('Create alert profile')).toBeVisible();
  await captureScreen('alerts-no-profiles-with-history');
});

test('an incident with no content', async ({ launchDemo, page, phone, captureScreen }) => {
  await launchDemo('new@example.com', { locationPermission: 'granted' });
  await failRequests(page, INCIDENT_PATH);
  const releaseRequests = await holdRequests(page, INCIDENT_PATH);
  await phone.getButton(/Protest blocks roads/).click();
  await captureScreen('incident-loading');

  releaseRequests();
  await expect(phone.getButton('Retry')).toBeEnabled();
  await captureScreen('incident-error');
});

for (const closureReason of ['resolved', 'retracted'] as const) {
  test(`a ${closureReason} incident`, async ({ server, phone, captureScreen }) => {
    const traveller = await createTestUser(server);
    const analyst = await createTestAnalyst(server);
    await createTestProfile(traveller);
    const incident = await publishTestIncident(analyst);
    await server.waitUntilIdle();
    const updateNote = 'All roads around Parliament are open.';
    await updateTestIncident(analyst, incident, { status: 'closed', closureReason, updateNote });

    await phone.launch({ token: traveller.token });
    await phone.openMenuItem('Alerts');
    await phone.getButton(/^Unread\. /).click();
    await expect(phone.getText('Earlier advice')).toBeVisible();
    await captureScreen(`incident-${closureReason}`);
  });
}
