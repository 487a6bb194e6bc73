import { expect, it } from 'vitest';
import { createContinuousTime } from './continuousTime';

/** The result advances both clocks and returns the continuous time. */
function createDevice() {
  let [uptimeMs, epochMs] = [0, Date.UTC(2027, 0, 1)];
  const getContinuousMs = createContinuousTime(
    () => uptimeMs,
    () => epochMs,
  );
  return ({ uptimeDeltaMs = 0, epochDeltaMs }) => {
    uptimeMs += uptimeDeltaMs;
    epochMs += epochDeltaMs;
    return getContinuousMs();
  };
}

it('counts the sleep between Bluetooth notifications', () => {
  const advanceClocks = createDevice();
  const readings = [1, 2, 3].map(() => advanceClocks({ uptimeDeltaMs: 300, epochDeltaMs: 1000 }));
  expect(readings).toEqual([1000, 2000, 3000]);
});

it.each([-3_600_000, 60_000])('ignores a system time change of %i ms', (epochDeltaMs) => {
  const advanceClocks = createDevice();
  expect(advanceClocks({ uptimeDeltaMs: 1000, epochDeltaMs })).toBe(1000);
  expect(advanceClocks({ epochDeltaMs: 5000 })).toBe(6000);
});

it('does not accumulate jitter', () => {
  const advanceClocks = createDevice();
  const readings = [3, -3, 3, -3, 3].map((epochDeltaMs) => advanceClocks({ epochDeltaMs }));
  expect(readings).toEqual([3, 3, 3, 3, 3]);
});
