import type { Database } from '../../database/connection.js';

export async function deleteSessionLocation(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('lastLocations').where('sessionId', '=', sessionId).execute();
}
