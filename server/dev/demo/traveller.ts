import { addDays } from 'date-fns/addDays';
import demoTraveller from '../../../dev/demo-data/traveller.json' with { type: 'json' };
import type { Database } from '../../src/database/connection.js';
import { createProfile } from '../../src/features/profiles/service.js';
import { importTrips } from '../../src/features/trips/import-trips.js';
import type { NewProfile } from '../../src/http/generated/types.gen.js';

function formatTime(dayOffset: number, utcClockTime: string): string {
  return `${addDays(new Date(), dayOffset).toISOString().slice(0, 10)}T${utcClockTime}:00Z`;
}

export async function seedDemoTraveller(database: Database): Promise<void> {
  const { email, profiles, trips } = demoTraveller;
  const { id: userId, slug: organisationSlug } = await database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['users.id', 'organisations.slug'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();

  for (const profile of profiles) await createProfile(database, userId, profile as NewProfile);

  const rows = trips.flatMap(({ title, segments }) =>
    segments.map((segment, index) => ({
      rowNumber: index + 1,
      email,
      tripReference: title,
      title,
      type: segment.type,
      from: segment.fromText,
      to: segment.toText,
      startAt: formatTime(segment.startDay, segment.startTime),
      endAt: formatTime(segment.endDay, segment.endTime),
    })),
  );
  await database
    .transaction()
    .execute((transaction) => importTrips(transaction, rows, { organisationSlug }));
}
