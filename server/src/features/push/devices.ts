import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { DeviceRegistration } from '../../http/generated/types.gen.js';
import type { PushAttempt } from './attempts.js';

export const MAX_DEVICE_COUNT = 10;

/** Gives the token to the session's user. Past the limit, that user's oldest device is removed. */
export async function registerDevice(
  database: Database,
  { id: sessionId, userId }: { id: string; userId: string },
  { token, platform }: DeviceRegistration,
): Promise<void> {
  const registration = { platform, userId, sessionId, registeredAt: sql<string>`now()` };
  await database
    .insertInto('devices')
    .values({ token, ...registration })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();

  // This follows the commit, so the last of several concurrent requests sees every device.
  const excessDeviceIds = database
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .orderBy('id')
    .offset(MAX_DEVICE_COUNT);
  await database.deleteFrom('devices').where('id', 'in', excessDeviceIds).execute();
}

export function listDevices(database: Database, userId: string) {
  return database
    .selectFrom('devices')
    .select(['id as deviceId', 'token', 'platform'])
    .where('userId', '=', userId)
    .execute();
}

export function groupUsersByPlatform(database: Database, userIds: string[]) {
  return database
    .selectFrom('devices')
    .select(['platform', sql<string[]>`json_agg(distinct user_id)`.as('userIds')])
    .where('userId', '=', sql<string>`any(${userIds})`)
    .groupBy('platform')
    .execute();
}

export async function deleteDevice(
  database: Database,
  userId: string,
  token: string,
): Promise<void> {
  await database
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('token', '=', token)
    .execute();
}

export async function deleteSessionDevices(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

/** Deletes each device that its provider reported as unregistered, unless it has registered since. */
export async function deleteUnregisteredDevices(
  database: Database,
  attempts: PushAttempt[],
): Promise<void> {
  const reports = attempts.flatMap(({ deviceId, result }) =>
    result.status === 'unregistered' ? { deviceId, unregisteredAt: result.unregisteredAt } : [],
  );
  if (reports.length === 0) return;

  await sql`
    delete from devices
    using unnest(
      ${reports.map((report) => report.deviceId)}::uuid[],
      ${reports.map((report) => report.unregisteredAt)}::timestamptz[]
    ) as reports (device_id, unregistered_at)
    where devices.id = device_id and registered_at <= unregistered_at`.execute(database);
}
