import type { ConnectOptions } from '../bleClient';

export type AttemptArbiter = ReturnType<typeof createAttemptArbiter>;

/**
 * On Android, direct connection attempts and scan starts share one queue, so an attempt for an
 * absent device blocks the others until it times out. Passive (`autoConnect`) attempts do not
 * block, but are slow. A low-priority attempt is therefore direct only while nothing else waits.
 */
export function createAttemptArbiter() {
  const blockingAttempts = new Set<() => void>();
  let reservationCount = 0;

  /** Cancels the blocking attempts, and keeps new ones passive until the result is called. */
  function reserveQueue(): () => void {
    reservationCount += 1;
    for (const cancelAttempt of blockingAttempts) cancelAttempt();
    return () => (reservationCount -= 1);
  }

  return {
    reserveQueue,
    async runAttempt<T>(
      priority: ConnectOptions['priority'],
      startAttempt: (isPassive: boolean) => Promise<T>,
      cancelAttempt: () => void,
    ): Promise<T> {
      if (priority === 'high') {
        const releaseQueue = reserveQueue();
        return startAttempt(false).finally(releaseQueue);
      }
      if (reservationCount > 0) return startAttempt(true);
      blockingAttempts.add(cancelAttempt);
      return startAttempt(false).finally(() => blockingAttempts.delete(cancelAttempt));
    },
  };
}
