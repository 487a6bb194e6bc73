import { createHeader, createSamples, createSegment } from '@test/ride/rideData';
import { expect, it } from 'vitest';
import { MAX_RIDE_DURATION_SEC } from './ride';
import { convertToColumns, convertToSamples, rideRecordingSchema } from './sampleColumns';

const samples = createSamples(
  [1, { powerW: 0, hr: 140, speedMs: 8.25 }],
  [1, { cadence: 90, targetPowerW: 200 }],
);
const columns = convertToColumns(samples);
const header = createHeader({ durationSec: 2 });
const lap = { segment: createSegment(), startT: 0, durationSec: 2 };

it('returns the same samples after a round trip through JSON', () => {
  const recording = rideRecordingSchema.parse(
    JSON.parse(JSON.stringify({ header, samples: columns })),
  );
  expect(convertToSamples(recording.samples)).toEqual(samples);
});

it.each([
  ['integers from 0 to 3000', { powerW: [200, -1] }, {}],
  ['integers from 0 to 3000', { powerW: [200, 3001] }, {}],
  ['integers from 0 to 250', { hr: [140.5, 140] }, {}],
  ['numbers from 0 to 42', { speedMs: ['8', 8] }, {}],
  ['must be an array', { hr: 'ab' }, {}],
  ['must be an array', { hr: undefined }, {}],
  ['the same length', { hr: [140] }, {}],
  ['at most 24 hours', { hr: new Array(MAX_RIDE_DURATION_SEC + 1).fill(null) }, {}],
  ['0 or header.durationSec', {}, { durationSec: 3 }],
  ['must not overlap', {}, { laps: [lap, lap] }],
])('refuses a recording with the message "%s"', (expectedMessage, columnChanges, headerChanges) => {
  const { error } = rideRecordingSchema.safeParse({
    header: { ...header, ...headerChanges },
    samples: { ...columns, ...columnChanges },
  });
  expect(error.issues[0].message).toContain(expectedMessage);
});
