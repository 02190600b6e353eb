import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestOrganisation, createTestUser, type TestUser } from '../factories/accounts.js';
import { createTestDraft, publishTestIncident } from '../factories/incidents.js';
import { createTestProfile } from '../factories/profiles.js';
import { startTestServer } from '../server.js';
import { operations, type Operation } from './operations.js';

// These lists are independent of openapi.yaml, so that a wrong `security` entry fails a test.
const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'login',
  'requestPasswordReset',
  'getResetPage',
  'resetPassword',
  'startSso',
  'exchangeSsoCode',
];
const ANALYST_OPERATION_IDS = [
  'updateContent',
  'listContentReviews',
  'createIncident',
  'previewIncident',
  'updateIncident',
  'deleteDraft',
  'getDeliveryReport',
  'listAnalystIncidents',
  'lookUpPoint',
];

const server = await startTestServer();

/** Returns the code of a 401 or 403, or null if the request passed the access check. */
async function getRefusalCode(api: TestUser['api'], { method, path }: Operation) {
  const response = await api[method](path.replace('{id}', randomUUID()).replace('{code}', 'KE'));
  return [401, 403].includes(response.status) ? response.body.code : null;
}

describe.each(operations)('$operationId', (operation) => {
  const isPublic = PUBLIC_OPERATION_IDS.includes(operation.operationId);
  const needsAnalyst = ANALYST_OPERATION_IDS.includes(operation.operationId);
  const needsSubscription = !isPublic && operation.operationId !== 'logout';

  it(`${isPublic ? 'admits' : 'refuses'} a request with no token`, async () => {
    expect(await getRefusalCode(server.api, operation)).toBe(isPublic ? null : 'unauthenticated');
  });

  it(`${needsAnalyst ? 'refuses' : 'admits'} a traveller`, async () => {
    const traveller = await createTestUser(server);

    expect(await getRefusalCode(traveller.api, operation)).toBe(needsAnalyst ? 'forbidden' : null);
  });

  it(`${needsSubscription ? 'refuses' : 'admits'} a lapsed subscription`, async () => {
    const organisation = await createTestOrganisation(server, { subscriptionActive: false });
    const analyst = await createTestUser(server, { role: 'analyst', orgId: organisation.id });

    const code = await getRefusalCode(analyst.api, operation);

    expect(code).toBe(needsSubscription ? 'subscription_inactive' : null);
  });
});

describe('another user of the same organisation', () => {
  async function createOwnerAndColleague() {
    const owner = await createTestUser(server, { role: 'analyst' });
    const profile = await createTestProfile(owner);
    const draft = await createTestDraft(owner);
    const incident = await publishTestIncident(owner);
    await server.waitUntilIdle();
    const [alert] = (await owner.api.get('/alerts')).body.items;
    const colleague = await createTestUser(server, { orgId: owner.orgId });
    const privateIds: Record<string, string> = {
      users: owner.id,
      profiles: profile.id,
      alerts: alert.id,
      incidents: draft.id,
    };
    return { colleague, incident, privateIds };
  }

  it.each([
    ['patch', 'profiles', ''],
    ['delete', 'profiles', ''],
    ['post', 'alerts', '/read'],
    ['get', 'incidents', ''],
  ] as const)(
    "gets 404 from %s /%s/{id}%s for the owner's resource",
    async (method, collection, suffix) => {
      const { colleague, privateIds } = await createOwnerAndColleague();

      const response = await colleague.api[method](
        `/${collection}/${privateIds[collection]}${suffix}`,
      ).send({});

      expect(response.status).toBe(404);
    },
  );

  it.each(operations.filter(({ method }) => method === 'get'))(
    "sees none of the owner's data in $operationId",
    async ({ path }) => {
      const { colleague, incident, privateIds } = await createOwnerAndColleague();

      const response = await colleague.api.get(
        path.replace('{id}', incident.id).replace('{code}', 'KE'),
      );

      expect(Object.values(privateIds).filter((id) => response.text.includes(id))).toEqual([]);
    },
  );
});
