import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';

/**
 * Signs the users out everywhere and cancels their reset links. Sessions go before devices and
 * locations, so that a request in flight cannot add one afterwards.
 */
export async function revokeUserAccess(database: Database, userIds: string[]): Promise<void> {
  for (const table of ['resetTokens', 'sessions', 'devices', 'lastLocations'] as const) {
    await database
      .deleteFrom(table)
      .where('userId', '=', sql<string>`any(${userIds})`)
      .execute();
  }
}
