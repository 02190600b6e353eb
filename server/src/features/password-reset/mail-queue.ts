import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import { enqueueJob, enqueueJobsFromQuery } from '../../jobs/queue.js';
import type { MailKind } from './mail-content.js';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      sendAccountMail: { kind: MailKind; email: string };
    }
  }
}

// With the queue's exponential backoff, 9 attempts span 80 minutes and 12 span a day.
// A reset has a user waiting for it, so it overtakes a batch of invitations.
const RESET_JOB_OPTIONS = { priority: 10, maxAttempts: 9 };
const INVITATION_JOB_OPTIONS = { priority: 20, maxAttempts: 12 };

/** The job looks up `email`, so the request takes equally long with and without an account. */
export function enqueueResetMail(database: Database, email: string): Promise<void> {
  return enqueueJob(database, 'sendAccountMail', { kind: 'reset', email }, RESET_JOB_OPTIONS);
}

export function enqueueInvitations(database: Database, emails: string[]): Promise<void> {
  const payloadQuery = database.selectNoFrom(
    jsonBuildObject({
      kind: sql.lit<MailKind>('invitation'),
      email: sql<string>`unnest(${emails}::text[])`,
    }).as('payload'),
  );
  return enqueueJobsFromQuery(database, 'sendAccountMail', payloadQuery, INVITATION_JOB_OPTIONS);
}
