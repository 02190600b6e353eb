import { setTimeout as sleep } from 'node:timers/promises';
import { isFuture } from 'date-fns/isFuture';
import type { WorkerContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { findLatestRevision, type PublishedRevision } from '../alerts/revisions.js';
import { attemptPush, logFailures, type PushAttempt } from './attempts.js';
import { enqueuePushBatch, type PushBatch } from './batches.js';
import { insertDeliveries, listPendingDeliveries } from './deliveries.js';
import { deleteUnregisteredDevices } from './devices.js';
import type { PushResult } from './gateway.js';
import { getPushDeadline, planRetries } from './retry-policy.js';
import { buildPushText } from './text.js';

const DEADLINE_EXCEEDED: PushResult = { status: 'rejected', reason: 'DeadlineExceeded' };
const SAVE_TIMEOUT_MS = 60_000;
const SAVE_RETRY_DELAY_MS = 250;

async function attemptPushes(
  { database, pushGateway }: WorkerContext,
  batch: PushBatch,
  published: PublishedRevision,
): Promise<PushAttempt[]> {
  const deliveries = await listPendingDeliveries(database, batch);
  if (!isFuture(getPushDeadline(published.publishedAt))) {
    return deliveries.map(({ deviceId, userId }) => ({
      deviceId,
      userId,
      result: DEADLINE_EXCEEDED,
    }));
  }

  const { incidentId, revision, threatLevel, platform } = batch;
  const { title, body } = buildPushText(published);
  return Promise.all(
    deliveries.map(({ deviceId, token, userId, alertId }) => {
      const data = { alertId, incidentId, userId, revision, status: published.status, threatLevel };
      return attemptPush(pushGateway, deviceId, { token, platform, title, body, data });
    }),
  );
}

async function saveAttempts(
  database: Database,
  batch: PushBatch,
  attempts: PushAttempt[],
  deadline: Date,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await insertDeliveries(transaction, batch, attempts);
    await deleteUnregisteredDevices(transaction, attempts);
    for (const { userIds, runAt } of planRetries(attempts, batch.retryCount, deadline)) {
      const retryBatch = { ...batch, userIds, retryCount: batch.retryCount + 1 };
      await enqueuePushBatch(transaction, retryBatch, runAt);
    }
  });
}

/** Outlasts a database restart. Failing the job instead would send its accepted pushes again. */
async function retrySave(save: () => Promise<void>): Promise<void> {
  const endTime = Date.now() + SAVE_TIMEOUT_MS;
  for (;;) {
    try {
      return await save();
    } catch (error) {
      if (Date.now() > endTime) throw error;
      await sleep(SAVE_RETRY_DELAY_MS);
    }
  }
}

export async function sendPushBatch(context: WorkerContext, batch: PushBatch): Promise<void> {
  const { database, logger, metrics } = context;
  const latest = await findLatestRevision(database, batch.incidentId);
  // A newer revision pushes to every earlier recipient.
  if (latest?.revision !== batch.revision) return;

  const attempts = await attemptPushes(context, batch, latest);
  const deadline = getPushDeadline(latest.publishedAt);
  await retrySave(() => saveAttempts(database, batch, attempts, deadline));

  metrics.recordPushAttempts(batch.platform, attempts, latest.publishedAt);
  logFailures(logger, attempts, { incidentId: batch.incidentId, platform: batch.platform });
}
