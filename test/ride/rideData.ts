import { randomUUID } from 'node:crypto';
import type { RideProgram } from '@/domain/player/rideProgram';
import type { RideHeader, Sample } from '@/domain/ride/ride';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import type { Segment } from '@/domain/workout/workout';

export function createSegment(fields: Partial<Segment> = {}): Segment {
  const { startPct = 80 } = fields;
  return {
    index: 0,
    durationSec: 600,
    startPct,
    endPct: startPct,
    cadenceTarget: null,
    label: 'Work',
    role: 'work',
    isFreeRide: false,
    ...fields,
  };
}

export function createProgram(...segmentFields: Partial<Segment>[]): RideProgram {
  const segments = segmentFields.map((fields, index) => createSegment({ ...fields, index }));
  const durationSec = segments.reduce((sum, segment) => sum + segment.durationSec, 0);
  return {
    mode: 'workout',
    id: 'test',
    name: 'Test workout',
    description: '',
    category: 'z2',
    durationSec,
    segments,
  };
}

/** Each block is a number of seconds and the readings of each of them. */
export function createSamples(...blocks: [number, Partial<Sample>][]): Sample[] {
  const missingReadings = {
    powerW: null,
    hr: null,
    cadence: null,
    speedMs: null,
    targetPowerW: null,
  };
  return blocks
    .flatMap(([durationSec, readings]) => Array.from({ length: durationSec }, () => readings))
    .map((readings, t) => ({ t, ...missingReadings, ...readings }));
}

export function createHeader(fields: Partial<RideHeader> = {}): RideHeader {
  const { startedAt = '2026-01-05T12:00:00.000Z' } = fields;
  return {
    id: randomUUID(),
    source: 'app',
    workoutId: null,
    workoutName: 'Test ride',
    workoutCategory: null,
    plannedDurationSec: null,
    startedAt,
    localDate: startedAt.slice(0, 10),
    durationSec: 0,
    distanceM: 0,
    ftpW: 250,
    difficultyPct: 100,
    effortRating: null,
    pauses: [],
    laps: [],
    ...fields,
  };
}

export function createSummary(samples: Sample[], fields: Partial<RideHeader> = {}) {
  return summarizeRide(createHeader({ durationSec: samples.length, ...fields }), samples, {
    maxHr: 190,
  });
}
