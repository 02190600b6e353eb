import type { Database } from '../../database/connection.js';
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

/** Returns undefined, and writes nothing, if the stored location is newer or the session is gone. */
export function upsertSessionLocation(
  database: Database,
  sessionId: string,
  { lat, lon, capturedAt }: LocationUpload,
) {
  // Locking the session keeps an upload from outliving a concurrent sign-out.
  const sessionLocation = database
    .selectFrom('sessions')
    .select((builder) => [
      'userId',
      'id',
      builder.val(lat).as('lat'),
      builder.val(lon).as('lon'),
      builder.val(capturedAt).as('capturedAt'),
    ])
    .where('id', '=', sessionId)
    .forKeyShare();

  return database
    .insertInto('lastLocations')
    .columns(['userId', 'sessionId', ...LOCATION_COLUMNS])
    .expression(sessionLocation)
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ sessionId, lat, lon, capturedAt })
        .where('lastLocations.capturedAt', '<=', capturedAt),
    )
    .returning(LOCATION_COLUMNS)
    .executeTakeFirst();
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
