import type { Database } from '../../database/connection.js';
import { prepareQuery, type ParameterFactory } from '../../database/prepared-query.js';
import type { LocationUpload } from '../../http/generated/types.gen.js';

// A trigger on last_locations recentres the user's current-location profiles on every write.

const LOCATION_COLUMNS = ['lat', 'lon', 'capturedAt'] as const;

export function findLastLocation(database: Database, userId: string) {
  return database
    .selectFrom('lastLocations')
    .select(LOCATION_COLUMNS)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

const upsertLocation = prepareQuery(
  (database, parameter: ParameterFactory<LocationUpload & { sessionId: string }>) => {
    // Locking the session keeps an upload from outliving a concurrent sign-out.
    const sessionLocation = database
      .selectFrom('sessions')
      .select(['userId', 'id', ...LOCATION_COLUMNS.map((column) => parameter(column).as(column))])
      .where('id', '=', parameter('sessionId'))
      .forKeyShare();

    return database
      .insertInto('lastLocations')
      .columns(['userId', 'sessionId', ...LOCATION_COLUMNS])
      .expression(sessionLocation)
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({
            sessionId: parameter('sessionId'),
            lat: parameter('lat'),
            lon: parameter('lon'),
            capturedAt: parameter('capturedAt'),
          })
          .where('lastLocations.capturedAt', '<=', parameter('capturedAt')),
      )
      .returning(LOCATION_COLUMNS);
  },
);

/** Returns undefined, and writes nothing, if the stored location is newer or the session is gone. */
export function upsertSessionLocation(
  database: Database,
  sessionId: string,
  upload: LocationUpload,
) {
  return upsertLocation(database, { ...upload, sessionId });
}

export async function deleteSessionLocation(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('lastLocations').where('sessionId', '=', sessionId).execute();
}

/** Deletes the user's location if the session that uploaded it has expired and so cannot do it. */
export async function deleteOrphanedLocation(database: Database, userId: string): Promise<void> {
  const liveSessionIds = database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('expiresAt', '>', new Date().toISOString());
  await database
    .deleteFrom('lastLocations')
    .where('userId', '=', userId)
    .where((builder) => builder('sessionId', 'is', null).or('sessionId', 'not in', liveSessionIds))
    .execute();
}
