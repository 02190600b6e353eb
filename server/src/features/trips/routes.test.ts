import { describe, expect, it } from 'vitest';
import { createTestOrganisation, createTestUser } from '../../../test/factories/accounts.js';
import { createTripOwner, importTestTrips } from '../../../test/factories/trips.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();

describe('GET /trips', () => {
  it('returns each segment with its cities and UTC times', async () => {
    const user = await createTripOwner(server);
    await importTestTrips(server, [{ from: 'LHR', to: 'NBO', endAt: '2027-03-12 21:50' }]);

    const { body } = await user.api.get('/trips');

    expect(body.items[0].segments).toMatchObject([
      {
        type: 'flight',
        fromText: 'LHR',
        toText: 'NBO',
        endAt: '2027-03-12T18:50:00.000Z',
        originCity: { name: 'London' },
        city: { name: 'Nairobi', countryCode: 'KE', timeZone: 'Africa/Nairobi' },
      },
    ]);
  });

  it('sorts trips by start date', async () => {
    const user = await createTripOwner(server);
    await importTestTrips(server, [
      { tripReference: 'A', startAt: '2027-03-12 10:00' },
      { tripReference: 'B', startAt: '2027-03-11 10:00' },
    ]);

    const { body } = await user.api.get('/trips');

    expect(body.items).toMatchObject([{ startDate: '2027-03-11' }, { startDate: '2027-03-12' }]);
  });

  it("does not return a colleague's trips", async () => {
    const { orgId } = await createTripOwner(server);
    const colleague = await createTestUser(server, { orgId });
    await importTestTrips(server);

    const { body } = await colleague.api.get('/trips');

    expect(body.items).toEqual([]);
  });

  it('returns not_entitled without the tracking entitlement', async () => {
    const entitlements = { assistance: true, tracking: false, deviceLocate: true };
    const organisation = await createTestOrganisation(server, { entitlements });
    const user = await createTestUser(server, { orgId: organisation.id });

    const { body } = await user.api.get('/trips');

    expect(body).toMatchObject({ status: 403, code: 'not_entitled' });
  });
});
