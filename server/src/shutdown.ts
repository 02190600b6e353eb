import type { Logger } from 'pino';
import { exitWithError, OperatorError } from './operator-error.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Calls `stop` on the first SIGINT or SIGTERM, and then ends the process. */
export function registerShutdownHandler(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(signal: NodeJS.Signals): void {
    // On Ctrl-C the signal arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');

    const timeoutError = new OperatorError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
