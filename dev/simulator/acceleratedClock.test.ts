import { expect, it } from 'vitest';
import { createFakeClock } from '@test/fakeClock';
import { createAcceleratedClock } from './acceleratedClock';

function createTickingFixture(speed) {
  const realClock = createFakeClock();
  const clock = createAcceleratedClock(realClock);
  const tickTimesMs = [];
  function recordTick() {
    tickTimesMs.push(clock.getMonotonicMs());
    clock.scheduleTimeout(recordTick, 1000);
  }
  clock.scheduleTimeout(recordTick, 1000);
  clock.setSpeed(speed);
  return { realClock, clock, tickTimesMs };
}

it('runs an hour of timers in a minute, and leaves the date alone', async () => {
  const { realClock, clock, tickTimesMs } = createTickingFixture(60);
  await realClock.advance(60_000);
  expect(tickTimesMs).toEqual(Array.from({ length: 3600 }, (_, index) => (index + 1) * 1000));
  expect(clock.getEpochMs()).toBe(realClock.getEpochMs());
});

it('changes speed without a jump, and reschedules pending timers', async () => {
  const { realClock, clock, tickTimesMs } = createTickingFixture(10);
  await realClock.advance(150);
  clock.setSpeed(1);
  expect(clock.getMonotonicMs()).toBe(1500);
  await realClock.advance(500);
  expect(tickTimesMs).toEqual([1000, 2000]);
});

it('waits for a blocked thread, so that no gap looks like a dropout', async () => {
  const { realClock, clock, tickTimesMs } = createTickingFixture(60);
  realClock.suspendTimers();
  await realClock.advance(1000);
  expect(clock.getMonotonicMs()).toBe(1000);
  realClock.resumeTimers();
  await realClock.advance(0);
  expect(tickTimesMs).toEqual([1000, 2000, 3000]);
});

it('skips a cancelled timer', async () => {
  const { realClock, clock, tickTimesMs } = createTickingFixture(1);
  clock.scheduleTimeout(expect.unreachable, 500)();
  await realClock.advance(1000);
  expect(tickTimesMs).toEqual([1000]);
});
