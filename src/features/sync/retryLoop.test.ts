import { createFakeClock } from '@test/fakeClock';
import { expect, it, vi } from 'vitest';
import { createRetryLoop } from './retryLoop';

it('doubles the delay up to two minutes and stops once finished', async () => {
  const clock = createFakeClock();
  const startMs = clock.getMonotonicMs();
  const attemptTimesSec = [];
  createRetryLoop(clock, async () => {
    if (attemptTimesSec.push((clock.getMonotonicMs() - startMs) / 1000) < 10)
      throw new Error('offline');
    return 'finished';
  })();
  await clock.advance(3_600_000);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 63, 127, 247, 367]);
});

it('merges the requests made during an attempt into one further attempt', async () => {
  const clock = createFakeClock();
  const attempt = vi.fn(async () => 'finished');
  const requestAttempt = createRetryLoop(clock, attempt);
  for (let index = 0; index < 5; index++) requestAttempt();
  await clock.advance(60_000);

  expect(attempt).toHaveBeenCalledTimes(2);
});
