import type { Page } from '@playwright/test';
import { createTestUser } from '../server/test/factories/accounts.js';
import { createTestRecipient } from '../server/test/factories/alerts.js';
import {
  buildNewIncident,
  createTestDraft,
  publishTestIncident,
  updateTestIncident,
} from '../server/test/factories/incidents.js';
import { createTestAnalyst, fillNewIncident, openConsole, publishForm } from './support/analyst.js';
import { openDestination } from './support/destinations.js';
import { expect, test } from './support/fixtures.js';
import type { Phone } from './support/phone.js';
import type { E2eServer } from './support/server.js';

async function listPushTitles(server: E2eServer): Promise<string[]> {
  await server.waitUntilIdle();
  return server.pushGateway.sends.map(({ title }) => title);
}

async function openAlerts(phone: Phone, { token }: { token: string }): Promise<void> {
  await phone.launch({ token });
  await phone.openMenuItem('Alerts');
}

/** The next POST /incidents reaches the server, but its response does not reach the app. */
async function dropCreateResponse(page: Page, server: E2eServer): Promise<void> {
  await page.route(
    '**/incidents',
    async (route) => {
      await route.fetch();
      await server.waitUntilIdle();
      await route.abort('timedout');
    },
    { times: 1 },
  );
}

test('acceptance 12: gives a traveller no console and refuses their writes', async ({
  page,
  server,
  phone,
}) => {
  const traveller = await createTestUser(server);
  const { id, revision } = await publishTestIncident(await createTestAnalyst(server));
  await phone.launch({ token: traveller.token });

  await phone.getButton('Open menu').click();

  await expect(page.getByRole('menuitem', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('menuitem', { name: 'Analyst Console' })).toHaveCount(0);
  await traveller.api.post('/incidents').send(buildNewIncident()).expect(403);
  await traveller.api.patch(`/incidents/${id}`).send({ revision, title: 'Edited' }).expect(403);
});

test('keeps a saved draft from travellers', async ({ server, phone }) => {
  const traveller = await createTestRecipient(server);
  await openConsole(phone, await createTestAnalyst(server));
  await fillNewIncident(phone);

  await phone.getButton('Save draft').click();

  await expect(phone.getTab('Drafts (1)')).toBeVisible();
  expect(await listPushTitles(server)).toEqual([]);
  await openAlerts(phone, traveller);
  await expect(phone.getText('No alerts yet')).toBeVisible();
});

test('alerts the traveller when a draft is published', async ({ page, server, phone }) => {
  const traveller = await createTestRecipient(server);
  const analyst = await createTestAnalyst(server);
  await createTestDraft(analyst, { title: 'Earthquake', advice: '' });
  await openConsole(phone, analyst);

  await phone.getButton('Review').click();
  await phone.getField('Advice').fill('Keep away from damaged buildings.');
  await phone.getButton(/^Occurred at/).click();
  await page.getByLabel('Date and time').fill('2026-03-14T09:12');
  await phone.getButton('Done').click();
  await publishForm(phone);

  await expect(page.getByRole('img', { name: 'Pushed: 1' })).toBeVisible();
  await openAlerts(phone, traveller);
  await expect(phone.getButton(/^Unread\. Earthquake/)).toContainText('14 Mar 09:12 (GMT+3)');
});

test('shows the traveller an update with its note', async ({ server, phone }) => {
  const traveller = await createTestRecipient(server);
  const analyst = await createTestAnalyst(server);
  await publishTestIncident(analyst, { title: 'Protest' });
  await openConsole(phone, analyst);

  await phone.getButton('Update Protest').click();
  await phone.getField('Update note').fill('The crowd is moving north.');
  await publishForm(phone);

  await expect(phone.getText(/^Update 1 · /)).toBeVisible();
  expect(await listPushTitles(server)).toEqual(['High: Protest', 'Update: Protest']);
  await openAlerts(phone, traveller);
  await phone.getButton(/^Unread\. Protest.*Updated/).click();
  await expect(phone.getText('The crowd is moving north.')).toBeVisible();
});

test('shows the traveller a closure with its note', async ({ server, phone }) => {
  const traveller = await createTestRecipient(server);
  const analyst = await createTestAnalyst(server);
  await publishTestIncident(analyst, { title: 'Protest' });
  await openConsole(phone, analyst);

  await phone.getButton('Close Protest').click();
  await phone.getField('Closing note').fill('The roads have reopened.');
  await phone.getButton('Close as resolved').click();

  await expect(phone.getText('No live incidents')).toBeVisible();
  expect(await listPushTitles(server)).toEqual(['High: Protest', 'Closed: Protest']);
  await openAlerts(phone, traveller);
  await phone.getButton(/Protest.*Closed/).click();
  await expect(phone.getText('The roads have reopened.').first()).toBeVisible();
});

test('publishes once when the analyst retries after a lost response', async ({
  page,
  server,
  phone,
}) => {
  await createTestRecipient(server);
  await openConsole(phone, await createTestAnalyst(server));
  await fillNewIncident(phone);
  await dropCreateResponse(page, server);
  await publishForm(phone);
  await page
    .getByRole('dialog')
    .getByText(/try again/i)
    .waitFor();

  await phone.getButton('Publish').click();

  await expect(phone.getText('Incident published')).toBeVisible();
  expect(await listPushTitles(server)).toEqual(['High: Fuel depot fire']);
});

test('sends text edited after a lost response as an update', async ({ page, server, phone }) => {
  await createTestRecipient(server);
  await openConsole(phone, await createTestAnalyst(server));
  await fillNewIncident(phone);
  await dropCreateResponse(page, server);
  await publishForm(phone);
  await phone.getButton('Back').click();

  await phone.getField('Title').fill('Fuel depot explosion');
  await publishForm(phone);
  await phone.getText('Your earlier version was published').waitFor();
  await publishForm(phone);

  await expect(phone.getText('Update published')).toBeVisible();
  expect(await listPushTitles(server)).toEqual([
    'High: Fuel depot fire',
    'Update: Fuel depot explosion',
  ]);
});

test("keeps both analysts' edits after a conflict", async ({ server, phone }) => {
  const otherAnalyst = await createTestAnalyst(server);
  const incident = await publishTestIncident(otherAnalyst, { title: 'Protest' });
  await openConsole(phone, await createTestAnalyst(server));
  await phone.getButton('Update Protest').click();
  await phone.getField('Advice').fill('Stay indoors.');
  await updateTestIncident(otherAnalyst, incident, { threatLevel: 5 });

  await publishForm(phone);
  await phone.getText('Level 5, Extreme').waitFor();
  await publishForm(phone);

  await expect(phone.getText('Update published')).toBeVisible();
  const { body } = await otherAnalyst.api.get(`/incidents/${incident.id}`);
  expect(body).toMatchObject({ threatLevel: 5, advice: 'Stay indoors.' });
});

test('shows a content edit on Country Detail', async ({ page, server, phone }) => {
  const traveller = await createTestUser(server);
  await openConsole(phone, await createTestAnalyst(server));
  await phone.getTab('Content').click();
  await phone.getButton('Find a country or city').click();
  await openDestination(phone, 'Kenya');

  await page.getByRole('switch', { name: 'Follow government advisories' }).click();
  await page.getByRole('radio', { name: 'Level 5, Extreme' }).click();
  await phone.getButton(/^Security overview/).click();
  await phone.getTab('Edit').click();
  await phone.getField('Security overview').fill('A **curfew** is in force.');
  await phone.getButton('Publish changes').click();
  await phone.getText('Changes published').waitFor();

  await phone.launch({ token: traveller.token });
  await phone.openMenuItem('Destinations');
  await openDestination(phone, 'Kenya');
  await expect(phone.getText('A curfew is in force.')).toBeVisible();
  await expect(phone.getText('Extreme').first()).toBeVisible();
});
