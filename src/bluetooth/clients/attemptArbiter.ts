import type { ConnectOptions } from '../bleClient';

export type AttemptArbiter = ReturnType<typeof createAttemptArbiter>;

/**
 * On Android, direct connection attempts and scan starts share one queue, so an attempt for an
 * absent device blocks the others until it times out. Passive (`autoConnect`) attempts do not
 * block, but are slow. A low-priority attempt is therefore direct only while nothing else waits.
 */
export function createAttemptArbiter() {
  /** The cancel functions of the pending low-priority attempts. */
  const directAttempts = new Set<() => void>();
  const passiveAttempts = new Set<() => void>();
  let reservationCount = 0;
  const isQueueFree = () => reservationCount === 0 && directAttempts.size === 0;

  /** Cancels the direct low-priority attempt, and keeps new ones passive until the result is called. */
  function reserveQueue(): () => void {
    reservationCount += 1;
    for (const cancelAttempt of directAttempts) cancelAttempt();
    return () => (reservationCount -= 1);
  }

  function registerAttempt(attempts: Set<() => void>, cancelAttempt: () => void) {
    attempts.add(cancelAttempt);
    return () => attempts.delete(cancelAttempt);
  }

  return {
    reserveQueue,
    async runAttempt(
      priority: ConnectOptions['priority'],
      startAttempt: (isPassive: boolean) => Promise<unknown>,
      cancelAttempt: () => void,
    ): Promise<void> {
      const isPassive = priority === 'low' && !isQueueFree();
      const finishAttempt =
        priority === 'high'
          ? reserveQueue()
          : registerAttempt(isPassive ? passiveAttempts : directAttempts, cancelAttempt);
      await startAttempt(isPassive).finally(finishAttempt);
      // The caller repeats a cancelled attempt, which can then be direct.
      if (isQueueFree()) for (const cancelPassiveAttempt of passiveAttempts) cancelPassiveAttempt();
    },
  };
}
