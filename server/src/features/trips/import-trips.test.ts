import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestOrganisation,
  createTestUser,
  type TestUser,
} from '../../../test/factories/accounts.js';
import { createTripOwner, importTestTrips } from '../../../test/factories/trips.js';
import { startTestServer } from '../../../test/server.js';
import { listTrips } from './queries.js';

const server = await startTestServer();
const flight = {};
const hotel = {
  type: 'hotel',
  from: 'Example Hotel',
  to: 'Nairobi',
  startAt: '2027-03-12 15:00',
  endAt: '2027-03-16 11:00',
};
let user: TestUser;

beforeEach(async () => {
  user = await createTripOwner(server);
});

function listUserTrips() {
  return listTrips(server.database, user.id);
}

async function listSegments() {
  return (await listUserTrips()).flatMap(({ segments }) => segments);
}

describe('importTrips', () => {
  it('joins the rows of one reference into one trip', async () => {
    await importTestTrips(server, [flight, { ...hotel, title: '' }]);

    expect(await listUserTrips()).toMatchObject([
      { title: 'Supplier visits', startDate: '2027-03-12', endDate: '2027-03-16' },
    ]);
  });

  it('changes nothing when the same rows are imported again', async () => {
    await importTestTrips(server, [flight, hotel]);

    const { counts } = await importTestTrips(server, [flight, hotel]);

    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 1, cancelled: 0 });
  });

  it('replaces the segments of a repeated reference and keeps its id', async () => {
    await importTestTrips(server, [flight, hotel]);
    const [trip] = await listUserTrips();

    await importTestTrips(server, [hotel]);

    expect(await listUserTrips()).toMatchObject([{ id: trip?.id, segments: [{ type: 'hotel' }] }]);
  });

  it('gives each colleague on one reference a trip', async () => {
    const colleague = await createTestUser(server, { orgId: user.orgId });

    const { counts } = await importTestTrips(server, [flight, { email: colleague.email }]);

    expect(counts.created).toBe(2);
  });

  it('ignores the case of the type', async () => {
    await importTestTrips(server, [{ type: 'Flight' }]);

    expect(await listSegments()).toMatchObject([{ type: 'flight' }]);
  });

  it('drops a cancelled segment', async () => {
    await importTestTrips(server, [flight, { ...hotel, cancelled: true }]);

    expect(await listSegments()).toMatchObject([{ type: 'flight' }]);
  });

  it('deletes only the trip whose rows are all cancelled', async () => {
    await importTestTrips(server, [flight, { tripReference: 'other', title: 'Other trip' }]);

    await importTestTrips(server, [{ cancelled: true, startAt: '', endAt: '' }]);

    expect(await listUserTrips()).toMatchObject([{ title: 'Other trip' }]);
  });

  it("refuses a row for another organisation's user", async () => {
    await createTestOrganisation(server, { slug: 'other' });

    const result = importTestTrips(server, [flight], 'other');

    await expect(result).rejects.toThrow(
      `Row 2, column email: ${user.email} is not a user of this organisation`,
    );
  });

  it('imports an unknown destination as a segment with no city', async () => {
    const row = { to: 'Offshore platform', endAt: '2027-03-12T21:50+03:00' };

    const { unknownDestinations } = await importTestTrips(server, [row]);

    expect(await listSegments()).toMatchObject([{ toText: row.to, cityId: null, city: null }]);
    expect(unknownDestinations).toEqual([row.to]);
  });

  it('sorts a hotel after the flight that lands later on its check-in day', async () => {
    await importTestTrips(server, [hotel, flight]);

    expect(await listSegments()).toMatchObject([{ type: 'flight' }, { type: 'hotel' }]);
  });

  it('refuses a trip with more than 200 segments', async () => {
    const result = importTestTrips(server, Array(201).fill(flight));

    await expect(result).rejects.toThrow(
      'Row 202, column trip_reference: has more than 200 segments',
    );
  });

  it.each([
    ['type: must be one of flight, hotel, rail, car', { type: 'ferry' }],
    ['title: is required', { tripReference: 'other', title: '' }],
    ['to: is required', { to: '' }],
    ['to: "Hyderabad" is ambiguous', { to: 'Hyderabad' }],
    ['start_at: "soon" is not a date and time', { startAt: 'soon' }],
    ['start_at: "12/03/2027 10:05" is an ambiguous date', { startAt: '12/03/2027 10:05' }],
    ['start_at: "46458.42" is a spreadsheet serial number', { startAt: '46458.42' }],
    ['start_at: "2027-03-12" has no time of day', { startAt: '2027-03-12' }],
    ['start_at: "2027-03-28 01:30" does not exist in London', { startAt: '2027-03-28 01:30' }],
    ['start_at: "2026-10-25 01:30" occurs twice in London', { startAt: '2026-10-25 01:30' }],
    ['end_at: "2027-03-12 21:50" is local to an unknown city', { to: 'Offshore platform' }],
    ['end_at: "2027-03-12 12:00" is before start_at', { endAt: '2027-03-12 12:00' }],
  ])('imports nothing and reports %s', async (expectedMessage, row) => {
    const result = importTestTrips(server, [hotel, row]);

    await expect(result).rejects.toThrow(`Row 3, column ${expectedMessage}`);
    expect(await listUserTrips()).toEqual([]);
  });
});

describe('the times of an imported trip', () => {
  it('are local to the origin at the start and to the destination at the end', async () => {
    await importTestTrips(server, [
      { from: 'London', to: 'Kathmandu', startAt: '2027-07-01 10:00', endAt: '2027-07-02 06:00' },
    ]);

    expect(await listSegments()).toMatchObject([
      { startAt: '2027-07-01T09:00:00.000Z', endAt: '2027-07-02T00:15:00.000Z' },
    ]);
  });

  it("follow a written offset instead of the city's", async () => {
    await importTestTrips(server, [{ endAt: '2027-03-12T21:50Z' }]);

    expect(await listSegments()).toMatchObject([{ endAt: '2027-03-12T21:50:00.000Z' }]);
  });

  it('are local to the destination for a hotel that is named like a city', async () => {
    await importTestTrips(server, [{ ...hotel, from: 'Bristol' }]);

    expect(await listSegments()).toMatchObject([
      { startAt: '2027-03-12T12:00:00.000Z', originCity: null },
    ]);
  });

  it('cover whole local days for a hotel with dates only', async () => {
    await importTestTrips(server, [{ ...hotel, startAt: '2027-03-12', endAt: '2027-03-16' }]);

    expect(await listSegments()).toMatchObject([
      { startAt: '2027-03-11T21:00:00.000Z', endAt: '2027-03-16T20:59:00.000Z' },
    ]);
  });

  it('keep a trip active to the end of its last local day, although UTC has reached the next', async () => {
    await importTestTrips(server, [
      { to: 'LAX', startAt: '2027-03-14T18:00Z', endAt: '2027-03-15T05:00Z' },
    ]);

    expect(await listUserTrips()).toMatchObject([
      { endDate: '2027-03-14', activeUntil: '2027-03-15T07:00:00.000Z' },
    ]);
  });

  it('end a day whose midnight is skipped when the clocks go forward', async () => {
    await importTestTrips(server, [{ to: 'Beirut', endAt: '2027-03-27 18:00' }]);

    expect(await listUserTrips()).toMatchObject([{ activeUntil: '2027-03-27T22:00:00.000Z' }]);
  });

  it('keep the dates in order for a flight that lands on the day before it leaves', async () => {
    await importTestTrips(server, [
      { from: 'HND', to: 'LAX', startAt: '2027-03-12 00:30', endAt: '2027-03-11 17:30' },
    ]);

    expect(await listUserTrips()).toMatchObject([
      { startDate: '2027-03-11', endDate: '2027-03-11' },
    ]);
  });
});
