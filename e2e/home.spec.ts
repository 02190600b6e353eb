import type { Page } from '@playwright/test';
import { createTestOrganisation, createTestUser } from '../server/test/factories/accounts.js';
import { publishTestIncident } from '../server/test/factories/incidents.js';
import { createTestAnalyst } from './support/analyst.js';
import { expect, test } from './support/fixtures.js';
import type { E2eServer } from './support/server.js';

const ASSISTANCE_PHONE = '+442079460000';
const DIAL_MESSAGE = `The phone opens tel:${ASSISTANCE_PHONE}`;
const IN_NAIROBI = { locationPermission: 'granted', position: '-1.286,36.817' } as const;

/** The preview shows a tel: link as a browser dialog. */
function recordDialogMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('dialog', (dialog) => {
    messages.push(dialog.message());
    return dialog.dismiss();
  });
  return messages;
}

async function createUserWithAssistance(server: E2eServer) {
  const organisation = await createTestOrganisation(server, { assistancePhone: ASSISTANCE_PHONE });
  return createTestUser(server, { orgId: organisation.id });
}

test("acceptance 9: dials the organisation's number in one tap", async ({
  page,
  phone,
  server,
}) => {
  const { token } = await createUserWithAssistance(server);
  const dialogMessages = recordDialogMessages(page);
  await phone.launch({ token });

  await phone.getButton('Assistance').click();

  await expect.poll(() => dialogMessages).toEqual([DIAL_MESSAGE]);
});

test('dials assistance offline after a restart', async ({ page, phone, server }) => {
  const { token } = await createUserWithAssistance(server);
  const dialogMessages = recordDialogMessages(page);
  await phone.launch({ token });
  await expect(phone.getButton('Assistance')).toBeVisible();
  await phone.setAirplaneMode(true);
  await page.reload();
  await expect(phone.getButton('Offline, alerts paused')).toBeVisible();

  await phone.getButton('Assistance').click();

  await expect.poll(() => dialogMessages).toEqual([DIAL_MESSAGE]);
});

test("opens the current country's page from the risk card", async ({ page, phone, server }) => {
  const { token } = await createTestUser(server);
  await phone.launch({ token, ...IN_NAIROBI });

  await phone.getButton(/^Country risk: Kenya/).click();

  await expect(page.getByRole('heading', { name: 'Kenya', exact: true })).toBeVisible();
});

test('lists an incident from before the arrival under Near you', async ({ phone, server }) => {
  const analyst = await createTestAnalyst(server);
  await publishTestIncident(analyst, { title: 'Road closed', lat: -1.386, lon: 36.817 });
  const { token } = await createTestUser(server);

  await phone.launch({ token, ...IN_NAIROBI });

  await expect(phone.getButton(/^Road closed/)).toContainText('11 km away');
});
