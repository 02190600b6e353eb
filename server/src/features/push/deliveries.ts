import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { selectSubscribers } from '../alerts/recipients.js';
import type { RevisionKey } from '../alerts/revisions.js';
import type { PushAttempt } from './attempts.js';
import type { PushBatch } from './batches.js';

/**
 * Lists the batch's devices that may receive a push now and have no final outcome yet.
 *
 * The table statistics predate a new incident, so the planner expects it to have almost no rows,
 * and for a join it would scan them all. Scalar subqueries keep to one index lookup per device.
 */
export function listPendingDeliveries(database: Database, batch: PushBatch) {
  const alertId = sql<string>`(
    select id from alerts where incident_id = ${batch.incidentId} and user_id = devices.user_id
  )`;
  const recordedDeviceId = sql<string | null>`(
    select device_id from push_deliveries
    where incident_id = ${batch.incidentId} and revision = ${batch.revision}
      and user_id = devices.user_id and device_id = devices.id
  )`;
  const hasEnabledProfile = sql<boolean>`exists (
    select from alert_profiles where user_id = devices.user_id and enabled
  )`;

  return selectSubscribers(database)
    .innerJoin('devices', 'devices.userId', 'users.id')
    .select(['devices.id as deviceId', 'devices.token', 'devices.userId', alertId.as('alertId')])
    .where('devices.userId', '=', sql<string>`any(${batch.userIds})`)
    .where('devices.platform', '=', batch.platform)
    .where('users.pushEnabled', '=', true)
    .where(hasEnabledProfile)
    .where(recordedDeviceId, 'is', null)
    .execute();
}

/** Records the attempts whose outcome is final. */
export async function insertDeliveries(
  database: Database,
  { incidentId, revision }: RevisionKey,
  attempts: PushAttempt[],
): Promise<void> {
  const outcomes = attempts
    .filter(({ result }) => result.status !== 'retryable')
    .map(({ userId, deviceId, result }) =>
      result.status === 'sent'
        ? { userId, deviceId, sentAt: result.sentAt }
        : { userId, deviceId, reason: result.reason },
    );
  if (outcomes.length === 0) return;

  await sql`
    insert into push_deliveries (incident_id, revision, user_id, device_id, sent_at, failure_reason)
    select ${incidentId}, ${revision}, *
    from json_to_recordset(${JSON.stringify(outcomes)})
      as outcomes("userId" uuid, "deviceId" uuid, "sentAt" timestamptz, reason text)
    on conflict do nothing`.execute(database);
}
