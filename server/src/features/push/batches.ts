import type { Database } from '../../database/connection.js';
import type { DevicePlatform } from '../../http/generated/types.gen.js';
import { enqueueJob } from '../../jobs/queue.js';
import { getPriorityOptions } from '../alerts/priority.js';
import type { PublishedRevision, RevisionKey } from '../alerts/revisions.js';
import { groupUsersByPlatform } from './devices.js';

export interface PushBatch extends RevisionKey {
  threatLevel: number;
  platform: DevicePlatform;
  userIds: string[];
  retryCount: number;
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      sendIosPushes: PushBatch;
      sendAndroidPushes: PushBatch;
    }
  }
}

const TASK_NAME_BY_PLATFORM = { ios: 'sendIosPushes', android: 'sendAndroidPushes' } as const;

export async function enqueuePushBatch(
  database: Database,
  batch: PushBatch,
  runAt?: Date,
): Promise<void> {
  const options = { ...getPriorityOptions(batch.threatLevel), runAt };
  await enqueueJob(database, TASK_NAME_BY_PLATFORM[batch.platform], batch, options);
}

/** Enqueues one batch for each platform on which any of the users has a device. */
export async function enqueuePushes(
  database: Database,
  { incidentId, revision, threatLevel }: PublishedRevision,
  userIds: string[],
): Promise<void> {
  for (const group of await groupUsersByPlatform(database, userIds)) {
    await enqueuePushBatch(database, {
      incidentId,
      revision,
      threatLevel,
      ...group,
      retryCount: 0,
    });
  }
}
