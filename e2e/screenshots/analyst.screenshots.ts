import { insertKenyaRecipients } from '../../server/test/factories/alerts.js';
import {
  backdateTestIncident,
  createTestDraft,
  publishTestIncident,
} from '../../server/test/factories/incidents.js';
import { MOMBASA } from '../../server/test/factories/profiles.js';
import { createTestAnalyst } from '../support/analyst.js';
import { failRequests, holdRequests } from './faults.js';
import { test } from './fixtures.js';

test('analyst lists', async ({ launchDemo, server, phone, captureScreen }) => {
  const analyst = await createTestAnalyst(server);
  await insertKenyaRecipients(server, 1284);
  await publishTestIncident(analyst, { title: 'Fuel depot fire near the port', ...MOMBASA });
  await server.waitUntilIdle();
  await launchDemo('analyst@example.com');
  await phone.openMenuItem('Analyst Console');
  await phone.getButton('Review').waitFor();
  await captureScreen('analyst-live');

  await phone
    .getButton(/^Close /)
    .first()
    .click();
  await captureScreen('analyst-close');
  await phone.getButton('Close sheet').click();

  const overdueDraft = await createTestDraft(analyst, {
    title:
      'Gunfire reported near the international airport and along the main road into the city centre',
    lat: -4.32,
    lon: 15.31,
    countryCode: 'CD',
  });
  await backdateTestIncident(server, overdueDraft, 1);
  await phone.getTab(/^Drafts/).click();
  await phone.getText('overdue').waitFor();
  await captureScreen('analyst-drafts');

  await phone.getTab('Closed').click();
  await phone
    .getButton(/alerted$/)
    .first()
    .click();
  await captureScreen('analyst-closed');
});

test('analyst list states', async ({ page, server, phone, captureScreen }) => {
  await phone.launch({ token: (await createTestAnalyst(server)).token });
  const releaseRequests = await holdRequests(page, /^\/analyst\/incidents/);
  await phone.openMenuItem('Analyst Console');
  await captureScreen('analyst-loading');

  releaseRequests();
  await phone.getText('No live incidents').waitFor();
  await captureScreen('analyst-empty');

  await failRequests(page, /^\/analyst\/incidents/);
  await phone.getTab('Closed').click();
  await phone.getButton('Retry').waitFor();
  await captureScreen('analyst-error');

  await phone.setAirplaneMode(true);
  await phone.getText('Connection required').waitFor();
  await captureScreen('analyst-offline');
});
