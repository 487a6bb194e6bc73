import dayjs from 'dayjs';
import { expect, it } from 'vitest';
import { rideRecordingSchema } from '@/domain/ride/sampleColumns';
import { createManualRide } from './manualRide';

const entry = { name: '', date: '2027-01-07', minutes: 90, effortRating: 'hard' } as const;

it.each([
  ['2027-01-09 08:00', '2027-01-07 10:00'],
  ['2027-01-07 08:00', '2027-01-07 06:30'],
  ['2027-01-07 00:20', '2027-01-07 00:00'],
])('creates a valid ride at %s that starts at %s', (now, expectedStart) => {
  const recording = createManualRide(entry, {
    id: crypto.randomUUID(),
    ftpW: 250,
    nowMs: dayjs(now).valueOf(),
  });
  expect(rideRecordingSchema.parse(recording).header).toMatchObject({
    workoutName: 'Outdoor ride',
    durationSec: 5400,
    localDate: '2027-01-07',
    startedAt: dayjs(expectedStart).toISOString(),
  });
});
