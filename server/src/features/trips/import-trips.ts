import { sql, type Transaction } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import { getOrganisationBySlug } from '../accounts/organisations.js';
import { createCityFinder } from './city-finder.js';
import type { DateOrder } from './date-time-parser.js';
import { buildItineraries, type Itinerary } from './itineraries.js';
import { buildTripRecord } from './trip-records.js';
import type { TripRow } from './trip-row.js';

async function loadUserIds(database: Database, orgId: string): Promise<Map<string, string>> {
  const users = await database
    .selectFrom('users')
    .select(['email', 'id'])
    .where('orgId', '=', orgId)
    .execute();
  return new Map(users.map(({ email, id }) => [email, id]));
}

/** Writes only the trips that differ. A replaced trip keeps its id. */
async function saveTrips(database: Database, itineraries: Itinerary[]) {
  const { rows } = await sql<{ isNew: boolean }>`
    insert into trips (user_id, reference, title, start_date, end_date, active_until, segments)
    select * from json_to_recordset(${JSON.stringify(itineraries.map(buildTripRecord))}) as imported(
      "userId" uuid, reference text, title text,
      "startDate" date, "endDate" date, "activeUntil" timestamptz, segments jsonb
    )
    on conflict (user_id, reference) do update
      set title = excluded.title, start_date = excluded.start_date, end_date = excluded.end_date,
        active_until = excluded.active_until, segments = excluded.segments
      where (trips.title, trips.start_date, trips.active_until, trips.segments)
        <> (excluded.title, excluded.start_date, excluded.active_until, excluded.segments)
    -- xmax is 0 in an inserted row and not in an updated one.
    returning xmax = 0 as is_new`.execute(database);

  const created = rows.filter(({ isNew }) => isNew).length;
  return { created, updated: rows.length - created, unchanged: itineraries.length - rows.length };
}

async function deleteTrips(database: Database, itineraries: Itinerary[]): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from trips
    using json_to_recordset(${JSON.stringify(itineraries)}) as cancelled("userId" uuid, reference text)
    where trips.user_id = cancelled."userId" and trips.reference = cancelled.reference`.execute(
    database,
  );
  return Number(numAffectedRows);
}

/** Replaces each trip in `rows` by its user and reference. Other trips are unchanged. */
export async function importTrips(
  transaction: Transaction<Tables>,
  rows: TripRow[],
  { organisationSlug, dateOrder }: { organisationSlug: string; dateOrder?: DateOrder },
) {
  const organisation = await getOrganisationBySlug(transaction, organisationSlug);
  const userIdByEmail = await loadUserIds(transaction, organisation.id);
  const findCities = await createCityFinder(transaction);
  const itineraries = buildItineraries(rows, { userIdByEmail, findCities, dateOrder });

  const bookedItineraries = itineraries.filter(({ segments }) => segments.length > 0);
  const cancelledItineraries = itineraries.filter(({ segments }) => segments.length === 0);
  const savedCounts = await saveTrips(transaction, bookedItineraries);
  const cancelled = await deleteTrips(transaction, cancelledItineraries);

  const unknownDestinations = bookedItineraries
    .flatMap(({ segments }) => segments)
    .filter(({ destination }) => !destination)
    .map(({ toText }) => toText);
  return {
    counts: { ...savedCounts, cancelled },
    unknownDestinations: [...new Set(unknownDestinations)],
  };
}
