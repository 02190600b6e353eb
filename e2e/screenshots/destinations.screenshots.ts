import type { Page } from '@playwright/test';
import { openDestination } from '../support/destinations.js';
import { failRequests, holdRequests } from './faults.js';
import { test } from './fixtures.js';

const LIST_PATH = /^\/(countries|cities)$/;
const PAGE_PATH = /^\/(countries|cities)\/.+/;

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('destination list states', async ({ page, launchDemo, phone, captureScreen }) => {
  await failRequests(page, LIST_PATH);
  const releaseRequests = await holdRequests(page, LIST_PATH);
  await launchDemo('traveller@example.com');
  await phone.openMenuItem('Destinations');
  await captureScreen('destinations-loading');

  releaseRequests();
  await phone.getButton('Retry').waitFor();
  await captureScreen('destinations-error');
});

test('sources and privacy', async ({ page, launchDemo, phone, captureScreen }) => {
  await launchDemo('traveller@example.com');
  await phone.openMenuItem('Settings');
  await phone.getButton(/^Sources and privacy/).click();
  await captureScreen('sources-and-privacy');
  await scrollToHeading(page, 'Data credits');
  await captureScreen('sources-and-privacy-credits');
});

test.describe(() => {
  test.beforeEach(async ({ launchDemo, phone }) => {
    await launchDemo('traveller@example.com');
    await phone.openMenuItem('Destinations');
    await phone.getText('On your trips').waitFor();
  });

  test('destination search', async ({ page, phone, captureScreen }) => {
    await captureScreen('destinations');
    await phone.getField('Search countries and cities').fill('con');
    await captureScreen('destinations-search');
    await page.getByRole('radio', { name: 'Africa' }).click();
    await phone.getField('Search countries and cities').fill('Bombay');
    await captureScreen('destinations-empty');
  });

  test('country tabs', async ({ phone, captureScreen }) => {
    await openDestination(phone, 'Kenya');
    await phone.getTab('Security').waitFor();
    await captureScreen('country');
    for (const tab of ['Advice', 'Warden', 'Embassy', 'Etiquette', 'Vaccines', 'Security']) {
      await phone.getTab(tab).click();
      await captureScreen(`country-${tab.toLowerCase()}`);
    }
  });

  test('country overview', async ({ server, phone, captureScreen }) => {
    await openDestination(phone, 'Kenya');
    await phone.getButton(/active incidents/).click();
    await captureScreen('country-incidents');

    await phone.getButton('Go back').click();
    await openDestination(phone, 'China');
    await phone.getButton(/^All \d+ cities/).click();
    await captureScreen('country-cities');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Go back').click();
    await server.database
      .updateTable('countries')
      .set({ riskLevel: 4, raisedAdvisoryLevel: 5 })
      .where('code', '=', 'CD')
      .execute();
    await openDestination(phone, 'Democratic Republic of the Congo');
    await phone.getTab('Security').waitFor();
    await captureScreen('country-raised-advisory');
  });

  test('city page', async ({ page, phone, captureScreen }) => {
    await openDestination(phone, 'Nairobi');
    await phone.getText('Local time').waitFor();
    await captureScreen('city');
    await phone.getButton('Seeking help').click();
    await scrollToHeading(page, 'Emergency numbers');
    await captureScreen('city-seeking-help');

    await phone.getButton('Go back').click();
    await openDestination(phone, 'Maiduguri');
    await phone.getText('Local time').waitFor();
    await phone.setAirplaneMode(true);
    await phone.getText(/^Offline/).waitFor();
    await captureScreen('city-offline');
  });

  test('destination page states', async ({ page, phone, captureScreen }) => {
    await failRequests(page, PAGE_PATH);
    const releaseRequests = await holdRequests(page, PAGE_PATH);
    await openDestination(phone, 'Japan');
    await captureScreen('country-loading');

    releaseRequests();
    await phone.getButton('Retry').waitFor();
    await captureScreen('country-error');

    await phone.setAirplaneMode(true);
    await phone.getText('Not available offline').waitFor();
    await captureScreen('country-not-available-offline');

    await phone.getButton('Go back').click();
    await phone.getButton('Clear text').click();
    await captureScreen('destinations-offline');
  });
});
