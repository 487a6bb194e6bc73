import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  appendReading,
  getLiveAverage,
  getSecondAverage,
  SENSOR_TIMEOUT_MS,
} from './readingWindow';

const createWindow = (...readings) =>
  readings.reduce((window, [timestampMs, value]) => appendReading(window, timestampMs, value), []);

it('averages 200, 210 and 220 W over 3 s to 210', () => {
  expect(getLiveAverage(createWindow([0, 999], [1000, 200], [2000, 210], [3000, 220]), 3000)).toBe(
    210,
  );
});

it('counts zeros and every reading of a burst', () => {
  expect(getLiveAverage(createWindow([0, 999], [3000, 300], [3000, 0], [3001, 0]), 3001)).toBe(100);
});

it('holds the average until no reading is newer than SENSOR_TIMEOUT_MS', () => {
  const window = createWindow([0, 100], [1000, 200]);
  expect(getLiveAverage(window, 999 + SENSOR_TIMEOUT_MS)).toBe(150);
  expect(getLiveAverage(window, 1000 + SENSOR_TIMEOUT_MS)).toBeNull();
  expect(getLiveAverage([], 0)).toBeNull();
});

it('covers exactly 3 s of readings at 1 to 8 Hz despite jitter', () => {
  const readingArbitrary = fc.record({
    value: fc.nat(1500),
    jitterPct: fc.integer({ min: -20, max: 20 }),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8 }),
      fc.array(readingArbitrary, { minLength: 30 }),
      (rateHz, readings) => {
        const timedValues = readings.map(({ value, jitterPct }, index) => [
          ((index + jitterPct / 100) * 1000) / rateHz,
          value,
        ]);
        const expectedSum = readings.slice(-3 * rateHz).reduce((sum, { value }) => sum + value, 0);
        expect(getLiveAverage(createWindow(...timedValues), timedValues.at(-1)[0])).toBe(
          Math.round(expectedSum / (3 * rateHz)),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it('records the mean of a second, bridges a late reading and leaves a dropout empty', () => {
  const window = createWindow([900, 999], [1250, 100], [1750, 200]);
  expect([2000, 3000, 4000, 5000].map((endMs) => getSecondAverage(window, endMs))).toEqual([
    150,
    200,
    200,
    null,
  ]);
});
