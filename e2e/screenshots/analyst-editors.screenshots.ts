import { insertKenyaRecipients } from '../../server/test/factories/alerts.js';
import { editTestContent } from '../../server/test/factories/destinations.js';
import { publishTestIncident, updateTestIncident } from '../../server/test/factories/incidents.js';
import {
  createTestAnalyst,
  fillNewIncident,
  openConsole,
  publishForm,
} from '../support/analyst.js';
import { test } from './fixtures.js';

test('incident form', async ({ server, phone, captureScreen }) => {
  const analyst = await createTestAnalyst(server);
  await insertKenyaRecipients(server, 342);
  await openConsole(phone, analyst);
  await phone.getButton('New incident').click();
  await phone.getButton('Preview and publish').click();
  await captureScreen('analyst-form-errors');

  await phone.getButton('Close form').click();
  await fillNewIncident(phone);
  await phone.getButton(/^Occurred at/).scrollIntoViewIfNeeded();
  await captureScreen('analyst-form-location');

  await phone.getField('Title').scrollIntoViewIfNeeded();
  await phone.getButton('Preview and publish').click();
  await phone.getButton('Publish').waitFor();
  await captureScreen('analyst-preview');

  await phone.getButton('Back').click();
  await publishTestIncident(analyst, { title: 'Smoke over the Industrial Area' });
  await phone.getButton('Country: Kenya').click();
  await phone.getButton(/^Afghanistan/).click();
  await phone.getButton('Preview and publish').click();
  await phone.getButton('Publish').waitFor();
  await captureScreen('analyst-preview-warnings');
});

test('incident conflict', async ({ server, phone, captureScreen }) => {
  const analyst = await createTestAnalyst(server);
  const incident = await publishTestIncident(analyst);
  await openConsole(phone, analyst);
  await phone.getButton(`Update ${incident.title}`).click();
  await phone.getField('Advice').fill('Avoid the centre until 18:00.');
  await updateTestIncident(analyst, incident, {
    threatLevel: 5,
    advice: 'Stay indoors.',
    updateNote: 'Police are using tear gas.',
  });
  await publishForm(phone);
  await phone.getButton('Use theirs: Advice').waitFor();
  await captureScreen('analyst-conflict');
});

test('content editor', async ({ server, phone, captureScreen }) => {
  const analyst = await createTestAnalyst(server);
  await editTestContent(analyst, { countryCode: 'CD', riskLevel: 2 });
  await server.database
    .updateTable('countries')
    .set({ raisedAdvisoryLevel: 5 })
    .where('code', '=', 'CD')
    .execute();
  await openConsole(phone, analyst);
  await phone.getTab('Content').click();
  await phone.getText('Raised advisories').waitFor();
  await captureScreen('analyst-reviews');

  await phone.getButton(/^Democratic Republic/).click();
  await phone.getText('Keep this level').waitFor();
  await captureScreen('analyst-content');

  await phone.getButton(/^Business and social etiquette/).click();
  await phone.getText('Confirm as reviewed').scrollIntoViewIfNeeded();
  await captureScreen('analyst-section-preview');

  await phone.getTab('Edit').click();
  await phone.getField('Business and social etiquette').scrollIntoViewIfNeeded();
  await captureScreen('analyst-section-edit');
});
