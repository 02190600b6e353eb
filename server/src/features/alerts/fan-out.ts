import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { enqueueJob, enqueueJobsFromQuery } from '../../jobs/queue.js';
import { getPriorityOptions } from './priority.js';
import { selectEarlierRecipients, selectRecipients } from './recipients.js';
import { findRevision, type RevisionKey } from './revisions.js';

export interface RecipientBatch {
  incidentId: string;
  userIds: string[];
  /** The matching profile of the user at the same index, if there is one. */
  profileIds: (string | null)[];
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      matchRecipients: RevisionKey;
      storeAlerts: RecipientBatch;
    }
  }
}

const BATCH_SIZE = 500;

/** Call this in the transaction that inserts the incident_revisions row. */
export async function enqueueFanOut(
  transaction: Database,
  { id, revision, threatLevel }: { id: string; revision: number; threatLevel: number },
): Promise<void> {
  const options = getPriorityOptions(threatLevel);
  await enqueueJob(transaction, 'matchRecipients', { incidentId: id, revision }, options);
}

/**
 * Splits a revision's recipients into `storeAlerts` jobs. A superseded revision is matched too,
 * because its successor may cover another area or be a closure.
 */
export async function matchRecipients(database: Database, key: RevisionKey): Promise<void> {
  const revision = await findRevision(database, key);
  if (!revision) return;

  const recipients =
    revision.status === 'closed'
      ? selectEarlierRecipients(database, key.incidentId)
      : selectRecipients(database, { ...revision, id: key.incidentId });
  const batches = sql<{ payload: RecipientBatch }>`(
    select json_build_object(
      'incidentId', ${key.incidentId}::uuid,
      'userIds', array_agg(user_id),
      'profileIds', array_agg(profile_id)
    ) as payload
    from (
      select *, (row_number() over (order by user_id) - 1) / ${BATCH_SIZE} as batch_index
      from ${recipients} as recipients
    ) as numbered_recipients
    group by batch_index
  )`;
  const options = getPriorityOptions(revision.threatLevel);
  await enqueueJobsFromQuery(database, 'storeAlerts', batches, options);
}
