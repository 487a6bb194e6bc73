import { randomUUID } from 'node:crypto';
import type { RideHeader } from '@/domain/ride/ride';
import type { RideRecording, SampleColumns } from '@/domain/ride/sampleColumns';

type Reading = number | null | ((t: number) => number | null);

export interface RideOptions
  extends Partial<RideHeader>, Partial<Record<keyof SampleColumns, Reading>> {
  /** A manual entry has no samples. */
  isManual?: boolean;
}

/** Defaults to one hour at 200 W with an FTP of 250 W (TSS 64), from 06:00 UTC on `localDate`. */
export function createRideRecording(options: RideOptions = {}): RideRecording {
  const {
    powerW = 200,
    hr = 140,
    cadence = 90,
    speedMs = 9,
    targetPowerW = null,
    isManual,
    ...header
  } = options;
  const { durationSec = 3600, localDate = header.startedAt?.slice(0, 10) ?? '2027-01-05' } = header;
  const createColumn = (reading: Reading) =>
    Array.from({ length: isManual ? 0 : durationSec }, (_, t) =>
      typeof reading === 'function' ? reading(t) : reading,
    );
  const samples = {
    powerW: createColumn(powerW),
    hr: createColumn(hr),
    cadence: createColumn(cadence),
    speedMs: createColumn(speedMs),
    targetPowerW: createColumn(targetPowerW),
  };
  return {
    samples,
    header: {
      id: randomUUID(),
      source: isManual ? 'imported' : 'app',
      workoutId: null,
      workoutName: 'Test ride',
      workoutCategory: null,
      plannedDurationSec: null,
      startedAt: `${localDate}T06:00:00.000Z`,
      localDate,
      durationSec,
      distanceM: samples.speedMs.reduce<number>((distanceM, speed) => distanceM + (speed ?? 0), 0),
      ftpW: 250,
      difficultyPct: 100,
      effortRating: null,
      pauses: [],
      laps: [],
      ...header,
    },
  };
}
