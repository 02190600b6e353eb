import { createTestUser } from '../server/test/factories/accounts.js';
import { fetchAlertPage } from '../server/test/factories/alerts.js';
import { publishTestIncident, updateTestIncident } from '../server/test/factories/incidents.js';
import { createTestProfile, NAIROBI } from '../server/test/factories/profiles.js';
import { createTestAnalyst } from './support/analyst.js';
import { expect, test } from './support/fixtures.js';
import type { E2eServer } from './support/server.js';

const PUSH_DEADLINE_MS = 60_000;
const POINT_20_KM_AWAY = { lat: NAIROBI.lat + 0.18, lon: NAIROBI.lon };
const UNREAD_ROW = /^Unread\. Protest blocks roads/;
const READ_ROW = /^Protest blocks roads/;

/** The traveller's profile covers level 3 and above within 50 km of Nairobi. */
async function createTravellerAndAnalyst(server: E2eServer) {
  const traveller = await createTestUser(server);
  await createTestProfile(traveller, { ...NAIROBI, radiusKm: 50, minThreat: 3 });
  return { traveller, analyst: await createTestAnalyst(server) };
}

test('acceptance 1: offers to create a profile when there is none', async ({ server, phone }) => {
  const traveller = await createTestUser(server);
  await phone.launch({ token: traveller.token });

  await phone.openMenuItem('Alerts');

  await expect(phone.getText('No alert profiles yet — create one')).toBeVisible();
  await expect(phone.getButton('Create alert profile')).toBeVisible();
});

test('acceptance 2: pushes a matching incident and lists it unread', async ({ server, phone }) => {
  const { traveller, analyst } = await createTravellerAndAnalyst(server);
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await expect(phone.getButton('Alerts are on')).toBeVisible();
  await phone.openMenuItem('Alerts');

  const incident = await publishTestIncident(analyst, { ...POINT_20_KM_AWAY, threatLevel: 4 });

  await expect
    .poll(() => server.pushGateway.sends, { timeout: PUSH_DEADLINE_MS })
    .toMatchObject([{ data: { incidentId: incident.id, userId: traveller.id } }]);
  await expect(phone.getButton(UNREAD_ROW)).toBeVisible();
});

test('acceptance 3: creates no alert below the threshold', async ({ server, phone }) => {
  const { traveller, analyst } = await createTravellerAndAnalyst(server);

  await publishTestIncident(analyst, { ...POINT_20_KM_AWAY, threatLevel: 2 });
  await server.waitUntilIdle();

  await phone.launch({ token: traveller.token });
  await phone.openMenuItem('Alerts');
  await expect(phone.getText('No alerts yet')).toBeVisible();
});

test.describe('at UTC+9', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('acceptance 5: shows 00:00 UTC as 09:00', async ({ server, phone }) => {
    const { traveller, analyst } = await createTravellerAndAnalyst(server);
    await publishTestIncident(analyst, { occurredAt: '2026-03-14T00:00:00.000Z' });
    await phone.launch({ token: traveller.token });
    await phone.openMenuItem('Alerts');

    await phone.getButton(UNREAD_ROW).click();

    await expect(phone.getText('Nairobi, Kenya · 14 Mar 09:00 (GMT+9)')).toBeVisible();
  });
});

test('acceptance 6: keeps an alert read, with its date, after a restart', async ({
  server,
  phone,
  page,
}) => {
  const { traveller, analyst } = await createTravellerAndAnalyst(server);
  await publishTestIncident(analyst, { occurredAt: '2026-03-14T09:00:00.000Z' });
  await phone.launch({ token: traveller.token });
  await phone.openMenuItem('Alerts');
  await phone.getButton(UNREAD_ROW).click();
  await expect.poll(() => fetchAlertPage(traveller)).toMatchObject({ unreadCount: 0 });

  await page.reload();
  await phone.openMenuItem('Alerts');

  await expect(phone.getButton(READ_ROW)).toContainText('14 Mar 12:00 (GMT+3)');
});

test('shows a new alert with no refresh while notifications are denied', async ({
  server,
  phone,
}) => {
  const { traveller, analyst } = await createTravellerAndAnalyst(server);
  await phone.launch({ token: traveller.token, notificationPermission: 'denied' });
  await phone.openMenuItem('Alerts');
  await expect(phone.getText('No alerts yet')).toBeVisible();

  await publishTestIncident(analyst);

  await expect(phone.getButton(/^High: Protest blocks roads/)).toBeVisible();
  await expect(phone.getButton(UNREAD_ROW)).toBeVisible();
});

test('shows an update on the open incident', async ({ server, phone }) => {
  const { traveller, analyst } = await createTravellerAndAnalyst(server);
  const incident = await publishTestIncident(analyst, { threatLevel: 4 });
  await phone.launch({ token: traveller.token });
  await phone.openMenuItem('Alerts');
  await phone.getButton(UNREAD_ROW).click();
  await expect(phone.getText('Matched your profile “Nairobi office”')).toBeVisible();

  await updateTestIncident(analyst, incident, { threatLevel: 5 });

  await expect(phone.getText('Raised from High to Extreme')).toBeVisible();
});

test('returns an idle app to Sign-in when its session is revoked', async ({ server, phone }) => {
  const { traveller } = await createTravellerAndAnalyst(server);
  await phone.launch({ token: traveller.token, notificationPermission: 'granted' });
  await expect(phone.getButton('Alerts are on')).toBeVisible();

  await traveller.api.post('/auth/logout').expect(204);

  await expect(phone.getButton('Sign in')).toBeVisible();
});
