import { sql } from 'kysely';
import type { WorkerContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { enqueuePushes } from '../push/batches.js';
import { buildPushText } from '../push/text.js';
import type { RecipientBatch } from './fan-out.js';
import { findLatestRevision, type PublishedRevision } from './revisions.js';

/** Returns the users whose alert is new or refreshed, so a repeated job notifies nobody twice. */
async function upsertAlerts(
  database: Database,
  { incidentId, revision, publishedAt }: PublishedRevision,
  { userIds, profileIds }: RecipientBatch,
): Promise<string[]> {
  // The join omits a user deleted since the match. The order prevents deadlocks between batches.
  const { rows } = await sql<{ userId: string }>`
    insert into alerts (incident_id, user_id, profile_id, revision, created_at, updated_at)
    select ${incidentId}, user_id, profile_id, ${revision}, ${publishedAt}, ${publishedAt}
    from unnest(${userIds}::uuid[], ${profileIds}::uuid[]) as recipients (user_id, profile_id)
    join users on users.id = user_id
    order by user_id
    on conflict (incident_id, user_id) do update
    set profile_id = coalesce(excluded.profile_id, alerts.profile_id),
        revision = excluded.revision,
        updated_at = excluded.updated_at,
        read_at = null
    where alerts.revision < excluded.revision
    returning user_id`.execute(database);
  return rows.map((row) => row.userId);
}

async function storeRevision(
  { database, liveChannel }: WorkerContext,
  published: PublishedRevision,
  batch: RecipientBatch,
): Promise<void> {
  const alertedUserIds = await database.transaction().execute(async (transaction) => {
    const userIds = await upsertAlerts(transaction, published, batch);
    await enqueuePushes(transaction, published, userIds);
    return userIds;
  });

  const { incidentId, revision, status, threatLevel } = published;
  const event = { incidentId, revision, status, threatLevel, ...buildPushText(published) };
  liveChannel.emitAlert(alertedUserIds, event);
}

/**
 * Brings a batch's alerts to the incident's latest revision, whichever revision matched the batch.
 * A revision published before the commit cannot see these users as earlier recipients, so the
 * check for one repeats after each commit.
 */
export async function storeAlerts(context: WorkerContext, batch: RecipientBatch): Promise<void> {
  let storedRevision = 0;
  let latest = await findLatestRevision(context.database, batch.incidentId);
  while (latest && latest.revision > storedRevision) {
    await storeRevision(context, latest, batch);
    storedRevision = latest.revision;
    latest = await findLatestRevision(context.database, batch.incidentId);
  }
}
