import { expect, it } from 'vitest';
import { createTestOrganisation, createTestUser } from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
const contacts = { assistancePhone: '+442079460000', locateUrl: 'https://locate.example.com' };

it('returns the assistance number and tracking address to an entitled user', async () => {
  const organisation = await createTestOrganisation(server, contacts);
  const user = await createTestUser(server, { orgId: organisation.id });

  const response = await user.api.get('/me');

  expect(response.body.organisation).toMatchObject(contacts);
});

it('withholds the assistance number and tracking address without their entitlements', async () => {
  const entitlements = { assistance: false, tracking: true, deviceLocate: false };
  const organisation = await createTestOrganisation(server, { ...contacts, entitlements });
  const user = await createTestUser(server, { orgId: organisation.id });

  const response = await user.api.get('/me');

  expect(response.body.organisation).toMatchObject({ assistancePhone: null, locateUrl: null });
});

it('stores the push setting', async () => {
  const user = await createTestUser(server);

  await user.api.patch('/me').send({ pushEnabled: false });

  expect((await user.api.get('/me')).body.user.pushEnabled).toBe(false);
});
