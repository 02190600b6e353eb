import type { Logger } from 'pino';

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
}

/** Runs `task` in this process at each interval, unless its previous run is still in progress. */
export function startPeriodicTask(options: PeriodicTaskOptions, task: () => Promise<void>) {
  const { name, intervalMs, logger } = options;
  let currentRun: Promise<void> | undefined;

  const timer = setInterval(() => {
    currentRun ??= task()
      .catch((error: unknown) => logger.warn({ err: error, task: name }, 'Periodic task failed'))
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
