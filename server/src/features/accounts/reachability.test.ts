import { describe, expect, it } from 'vitest';
import { createTestOrganisation, createTestUser } from '../../../test/factories/accounts.js';
import { registerTestDevice } from '../../../test/factories/alerts.js';
import { createTestProfile } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { NewProfile } from '../../http/generated/types.gen.js';
import { buildReachabilityReport } from './reachability.js';

const server = await startTestServer();
const email = 'traveller@example.com';
const countryArea = { areaType: 'country', countryCode: 'KE' } as const;

async function createMember(overrides: Parameters<typeof createTestUser>[1] = {}) {
  const organisation = await createTestOrganisation(server, { slug: 'example' });
  return createTestUser(server, { orgId: organisation.id, email, ...overrides });
}

async function createMemberWithDevice(profile: Partial<NewProfile>) {
  const user = await createMember();
  await registerTestDevice(user);
  await createTestProfile(user, profile);
}

async function listReportRows(): Promise<string[]> {
  return (await buildReachabilityReport(server.database, 'example')).split('\n').slice(1);
}

describe('buildReachabilityReport', () => {
  it('omits a user with a device and an enabled profile', async () => {
    await createMemberWithDevice(countryArea);

    expect(await listReportRows()).toEqual([]);
  });

  it("omits deactivated users and other organisations' users", async () => {
    await createMember({ active: false });
    await createTestUser(server);

    expect(await listReportRows()).toEqual([]);
  });

  it('gives every reason that applies', async () => {
    await createMember({ name: 'Demo Traveller', pushEnabled: false });

    expect(await listReportRows()).toEqual([
      `${email},Demo Traveller,"no registered device, push turned off, no enabled alert profile"`,
    ]);
  });

  it.each([
    ['no enabled alert profile', { ...countryArea, enabled: false }],
    ['no stored location', { areaType: 'current_location', radiusKm: 50 }],
  ] as const)('reports "%s" for a profile that cannot match', async (expectedReason, profile) => {
    await createMemberWithDevice(profile);

    expect(await listReportRows()).toEqual([`${email},,${expectedReason}`]);
  });

  it('reports an inactive subscription', async () => {
    await createMemberWithDevice(countryArea);
    await server.database.updateTable('organisations').set({ subscriptionActive: false }).execute();

    expect(await listReportRows()).toEqual([`${email},,subscription inactive`]);
  });

  it('escapes a name that a spreadsheet would run as a formula', async () => {
    await createMember({ name: '=1+1' });

    const [row] = await listReportRows();

    expect(row).toContain(`,"'=1+1",`);
  });
});
