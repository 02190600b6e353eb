import { createTestUser } from '../../server/test/factories/accounts.js';
import type { Phone } from './phone.js';
import type { E2eServer } from './server.js';

export function createTestAnalyst(server: E2eServer) {
  return createTestUser(server, { role: 'analyst' });
}

export async function openConsole(phone: Phone, { token }: { token: string }): Promise<void> {
  await phone.launch({ token });
  await phone.openMenuItem('Analyst Console');
}

/** Opens the form and describes "Fuel depot fire", of level 4 in Nairobi. */
export async function fillNewIncident(phone: Phone): Promise<void> {
  await phone.getButton('New incident').click();
  await phone.getField('Title').fill('Fuel depot fire');
  await phone.getText(/^High$/).click();
  await phone.getField('Facts').fill('A storage tank is burning.');
  await phone.getField('Advice').fill('Stay indoors and keep windows closed.');
  await phone.getField('Latitude').fill('-1.3051, 36.8452');
  await phone.getButton('Country: Kenya').waitFor();
}

export async function publishForm(phone: Phone): Promise<void> {
  await phone.getButton('Preview and publish').click();
  await phone.getButton('Publish').click();
}
