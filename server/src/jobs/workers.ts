import { EventEmitter } from 'node:events';
import {
  Logger as QueueLogger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { connectDatabase } from '../database/connection.js';
import { HEARTBEAT_INTERVAL_MS, unlockAbandonedJobs, writeHeartbeats } from './heartbeat.js';
import { startPeriodicTask } from './periodic-task.js';

export interface WorkerPoolOptions {
  tasks: TaskList;
  concurrency: number;
  forbiddenFlags?: string[];
}

/** A new job is announced by NOTIFY. Polling finds retries as they become due. */
const POLL_INTERVAL_MS = 500;
const QUERY_CONNECTION_COUNT = 2;

/** Drops graphile-worker's log metadata, which contains job payloads. */
function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    if (level === 'warning') logger.warn(message);
  });
}

/**
 * Starts a pool that stops when it fails to fetch, complete or fail a job. Such an error can leave
 * a job locked with nothing running it, and only a stopped pool's jobs are unlocked.
 */
function startWorkerPool(options: WorkerPoolOptions, pool: pg.Pool, logger: Logger) {
  const events: WorkerEvents = new EventEmitter();
  const workerPool = runTaskList(
    {
      concurrency: options.concurrency,
      forbiddenFlags: options.forbiddenFlags,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      logger: createQueueLogger(logger),
      events,
      // With batching, a failure to complete or fail a job stops the pool instead of the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    options.tasks,
    pool,
  );
  let isRunning = true;

  async function stopPool(): Promise<void> {
    if (isRunning) await Promise.allSettled([workerPool.gracefulShutdown()]);
  }

  workerPool.promise.catch((error: unknown) => logger.warn({ err: error }, 'Worker pool failed'));
  events.once('pool:gracefulShutdown', () => (isRunning = false));
  events.once('worker:getJob:error', () => setImmediate(() => void stopPool()));
  return { id: workerPool.id, options, isRunning: () => isRunning, stop: stopPool };
}

/** Runs the worker pools, replaces any that stop, and recovers the jobs of killed processes. */
export function startWorkers(
  databaseUrl: string,
  logger: Logger,
  poolOptions: WorkerPoolOptions[],
) {
  // Each worker pool holds a connection for LISTEN, so they cannot share the tasks' connections.
  const connectionCount = poolOptions.length + QUERY_CONNECTION_COUNT;
  const { database, pool } = connectDatabase(databaseUrl, logger, connectionCount);
  let workerPools = poolOptions.map((options) => startWorkerPool(options, pool, logger));
  let isStopping = false;
  const hasFailed = (workerPool: { isRunning(): boolean }) =>
    !isStopping && !workerPool.isRunning();

  const heartbeat = startPeriodicTask(
    { name: 'heartbeat', intervalMs: HEARTBEAT_INTERVAL_MS, logger },
    async () => {
      const liveIds = workerPools
        .filter((workerPool) => !hasFailed(workerPool))
        .map(({ id }) => id);
      // This throws during an outage, so a pool is replaced only once the database answers.
      await writeHeartbeats(database, liveIds);
      workerPools = workerPools.map((workerPool) =>
        hasFailed(workerPool) ? startWorkerPool(workerPool.options, pool, logger) : workerPool,
      );
      await unlockAbandonedJobs(database);
    },
  );

  return {
    /** Waits for the running jobs, with the heartbeat still protecting their locks. */
    async stop() {
      isStopping = true;
      await Promise.all(workerPools.map(({ stop }) => stop()));
      await heartbeat.stop();
      await pool.end();
    },
  };
}
