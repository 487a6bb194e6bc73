import type { Clock } from '@/domain/clock';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Returns a function that runs `attempt` now, or after the attempt in progress. An attempt that
 * rejects or resolves to `unfinished` is repeated with exponential backoff.
 */
export function createRetryLoop(
  clock: Clock,
  attempt: () => Promise<'finished' | 'unfinished'>,
): () => void {
  let isRunning = false;
  let isRequested = false;
  let retryCount = 0;
  let cancelRetry: (() => void) | undefined;

  async function runAttempts() {
    isRunning = true;
    let outcome;
    do {
      isRequested = false;
      outcome = await attempt().catch(() => 'unfinished');
    } while (isRequested);
    isRunning = false;

    if (outcome === 'finished') return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
    cancelRetry = clock.scheduleTimeout(() => void runAttempts(), delayMs);
  }

  return () => {
    cancelRetry?.();
    retryCount = 0;
    isRequested = true;
    if (!isRunning) void runAttempts();
  };
}
