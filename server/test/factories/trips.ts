import { importTrips } from '../../src/features/trips/import-trips.js';
import type { TripRow } from '../../src/features/trips/trip-row.js';
import type { TestServer } from '../server.js';
import { createTestOrganisation, createTestUser } from './accounts.js';

const ORGANISATION_SLUG = 'example';

const FLIGHT_ROW = {
  email: 'traveller@example.com',
  tripReference: 'EA-1042',
  title: 'Supplier visits',
  type: 'flight',
  from: 'LHR',
  to: 'NBO',
  startAt: '2027-03-12 10:05',
  endAt: '2027-03-12 21:50',
};

/** Creates the organisation and user that `importTestTrips` imports for by default. */
export async function createTripOwner(server: TestServer) {
  const organisation = await createTestOrganisation(server, { slug: ORGANISATION_SLUG });
  return createTestUser(server, { orgId: organisation.id, email: FLIGHT_ROW.email });
}

/** Imports a London to Nairobi flight for each of `overrides`, numbered from row 2. */
export function importTestTrips(
  { database }: Pick<TestServer, 'database'>,
  overrides: Partial<TripRow>[] = [{}],
  organisationSlug = ORGANISATION_SLUG,
) {
  const rows = overrides.map((row, index) => ({ ...FLIGHT_ROW, rowNumber: index + 2, ...row }));
  return database
    .transaction()
    .execute((transaction) => importTrips(transaction, rows, { organisationSlug }));
}
