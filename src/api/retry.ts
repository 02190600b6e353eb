const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs `task` until it resolves, with exponential backoff. Returns the cancel function. */
export function retryUntilSuccess(task: () => Promise<void>, onFailure?: () => void): () => void {
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runAttempt(delayMs: number) {
    task().catch(() => {
      if (isCancelled) return;
      timer = setTimeout(() => runAttempt(Math.min(delayMs * 2, MAX_DELAY_MS)), delayMs);
      onFailure?.();
    });
  }

  runAttempt(INITIAL_DELAY_MS);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
