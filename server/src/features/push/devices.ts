import type { Database } from '../../database/connection.js';

export async function deleteSessionDevices(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}
