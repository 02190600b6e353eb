import type { TaskList } from 'graphile-worker';
import type { WorkerContext } from './context.js';
import { matchRecipients } from './features/alerts/fan-out.js';
import { BELOW_EXTREME_FLAG } from './features/alerts/priority.js';
import { storeAlerts } from './features/alerts/store.js';
import { createPasswordResetTasks } from './features/password-reset/tasks.js';
import { sendPushBatch } from './features/push/send.js';
import type { WorkerPoolOptions } from './jobs/workers.js';

/** Each outside service has its own pool, so that a slow one delays nothing else. */
export function defineWorkerPools(context: WorkerContext): WorkerPoolOptions[] {
  const alertTasks: TaskList = {
    matchRecipients: (key) => matchRecipients(context.database, key),
    storeAlerts: (batch) => storeAlerts(context, batch),
  };
  const iosTasks: TaskList = { sendIosPushes: (batch) => sendPushBatch(context, batch) };
  const androidTasks: TaskList = { sendAndroidPushes: (batch) => sendPushBatch(context, batch) };

  return [
    { tasks: alertTasks, concurrency: 2 },
    { tasks: iosTasks, concurrency: 4 },
    { tasks: androidTasks, concurrency: 4 },
    // Reserved for level 5, in case every other push worker is waiting for a timeout.
    {
      tasks: { ...iosTasks, ...androidTasks },
      concurrency: 2,
      forbiddenFlags: [BELOW_EXTREME_FLAG],
    },
    { tasks: createPasswordResetTasks(context), concurrency: 4 },
  ];
}
