import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import {
  createHeadUnitFile,
  createRecords,
  createTimerEvent,
  STARTED_AT,
} from '@test/formats/headUnitFile';
import { convertToColumns, rideRecordingSchema } from '../ride/sampleColumns';
import { findBundledWorkout } from '../workout/library';
import { FileError } from './fileError';
import { MAX_RIDE_FILE_BYTES } from './fileLimits';
import { encodeFitWorkout } from './fit/fitWorkout';
import { createImportedRide } from './importedRide';
import { parseRideFile } from './rideFile';

const IMPORT_CONTEXT = { id: crypto.randomUUID(), ftpW: 250, timeZone: 'America/Los_Angeles' };
const RIDE_BYTES = createHeadUnitFile([
  ...createRecords(0, 20, { power: 200, heart_rate: 140, cadence: 90, speed: 8 }),
  createTimerEvent(20, 'stop_all'),
  createTimerEvent(25, 'start'),
  ...createRecords(25, 45, { power: 300, enhanced_speed: 10 }),
]);

async function parsePowers(messages) {
  const { samples, pauses } = await parseRideFile(createHeadUnitFile(messages));
  return { powersW: samples.map(({ powerW }) => powerW), pauses };
}

function createFileOfEmptyRecords() {
  const bytes = Buffer.alloc(20_000_000);
  const recordDefinition = [0x40, 0, 0, 20, 0, 0];
  bytes.set([...RIDE_BYTES.subarray(0, 14), ...recordDefinition]);
  bytes.writeUInt32LE(bytes.length - 16, 4);
  return bytes;
}

describe('parseRideFile', () => {
  it('returns one sample per timer second, and the pauses', async () => {
    const ride = await parseRideFile(RIDE_BYTES);
    expect(ride).toMatchObject({
      startedAt: STARTED_AT,
      distanceM: 360,
      pauses: [{ t: 20, durationSec: 5 }],
    });
    expect(ride.samples).toHaveLength(40);
    expect(ride.samples.slice(19, 21)).toEqual([
      { t: 19, powerW: 200, hr: 140, cadence: 90, speedMs: 8, targetPowerW: null },
      { t: 20, powerW: 300, hr: null, cadence: null, speedMs: 10, targetPowerW: null },
    ]);
  });

  it.each([
    ['gzip', gzipSync(RIDE_BYTES)],
    ['gzip in ZIP', zipSync({ 'activities/1.fit.gz': gzipSync(RIDE_BYTES) })],
    [
      'ZIP',
      zipSync({
        'notes.txt': new Uint8Array(3),
        '1_ACTIVITY.FIT': RIDE_BYTES,
        '__MACOSX/._1.fit': new Uint8Array(3),
      }),
    ],
  ])('unpacks %s', async (_, bytes) => {
    expect(await parseRideFile(bytes)).toEqual(await parseRideFile(RIDE_BYTES));
  });

  it('drops records written while the timer was stopped', async () => {
    const messages = [
      ...createRecords(0, 3),
      createTimerEvent(2, 'stop'),
      ...createRecords(3, 10, { power: 0 }),
      createTimerEvent(10, 'start'),
      ...createRecords(10, 12),
    ];
    expect(await parsePowers(messages)).toEqual({
      powersW: Array(5).fill(200),
      pauses: [{ t: 3, durationSec: 7 }],
    });
  });

  it('repeats the readings of smart recording', async () => {
    const messages = [...createRecords(0, 16, { power: 100 }, 8), ...createRecords(16, 17)];
    expect(await parsePowers(messages)).toEqual({
      powersW: [...Array(16).fill(100), 200],
      pauses: [],
    });
  });

  it('leaves a dropout of a 1 Hz recording without readings', async () => {
    const { powersW } = await parsePowers([
      ...createRecords(0, 10, { power: 900 }),
      ...createRecords(18, 28),
    ]);
    expect(powersW.slice(9, 19)).toEqual([900, ...Array(8).fill(null), 200]);
  });

  it('treats a long gap without timer events as a pause', async () => {
    const { powersW, pauses } = await parsePowers([
      ...createRecords(0, 10),
      ...createRecords(610, 620),
    ]);
    expect(powersW).toHaveLength(20);
    expect(pauses).toEqual([{ t: 10, durationSec: 600 }]);
  });

  it('sorts records and merges those of the same second', async () => {
    const messages = [
      [1, 'record', { power: 210 }],
      [0, 'record', { power: 200 }],
      [0, 'record', { heart_rate: 130 }],
    ];
    const { samples } = await parseRideFile(createHeadUnitFile(messages));
    expect(samples).toMatchObject([
      { powerW: 200, hr: 130 },
      { powerW: 210, hr: null },
    ]);
  });

  it('keeps coasting zeros, but not spikes or the zeros of an absent sensor', async () => {
    const messages = [0, 250, 9000].map((power, index) => [
      index,
      'record',
      { power, cadence: 0, heart_rate: 0 },
    ]);
    const { samples } = await parseRideFile(createHeadUnitFile(messages));
    expect(samples).toMatchObject(
      [0, 250, null].map((powerW) => ({ powerW, cadence: null, hr: null })),
    );
  });

  it('takes the bike leg of a multisport file', async () => {
    const messages = [
      ...createRecords(0, 60),
      [
        20,
        'session',
        { sport: 'swimming', start_time: 0, total_elapsed_time: 20, total_distance: 25 },
      ],
      [
        50,
        'session',
        { sport: 'cycling', start_time: 20, total_elapsed_time: 30, total_distance: 300 },
      ],
    ];
    const ride = await parseRideFile(createHeadUnitFile(messages, 'running'));
    expect(ride).toMatchObject({
      startedAt: '2027-01-05T06:00:20.000Z',
      distanceM: 300,
      samples: { length: 30 },
    });
  });

  it('reads a ride whose unit wrote no session', async () => {
    const bytes = createHeadUnitFile(
      [[0, 'sport', { sport: 'cycling' }], ...createRecords(0, 10)],
      null,
    );
    expect((await parseRideFile(bytes)).samples).toHaveLength(10);
  });

  it.each([
    ['a run', () => createHeadUnitFile(createRecords(0, 5), 'running'), /“running”/],
    ['a workout', () => encodeFitWorkout(findBundledWorkout('easy-spin-30'), 0), /“workout”/],
    ['an activity without records', () => createHeadUnitFile([]), /no recorded riding/],
    ['an empty file', () => new Uint8Array(), /empty/],
    ['GPX', () => Buffer.from('<?xml version="1.0"?><gpx></gpx>'), /not a FIT file/],
    ['a truncated file', () => RIDE_BYTES.slice(0, -20), /damaged/],
    ['a wrong checksum', () => RIDE_BYTES.with(200, RIDE_BYTES[200] ^ 1), /damaged/],
    ['truncated gzip', () => gzipSync(RIDE_BYTES).subarray(0, 100), /damaged/],
    [
      'a ZIP of two rides',
      () => zipSync({ 'a.fit': RIDE_BYTES, 'b.fit.gz': RIDE_BYTES }),
      /several/,
    ],
    ['a ZIP without a ride', () => zipSync({ 'a.gpx': RIDE_BYTES }), /no FIT file/],
    ['20 million one-byte messages', createFileOfEmptyRecords, /500,000/],
    ['an oversized file', () => new Uint8Array(MAX_RIDE_FILE_BYTES + 1), /25 MB/],
    [
      'gzip that inflates to 2.5 GB',
      () => Buffer.concat(Array(2500).fill(gzipSync(new Uint8Array(1_000_000)))),
      /25 MB/,
    ],
    [
      'a ride over 24 hours',
      () => createHeadUnitFile(createRecords(0, 86_500, { power: 1 }, 30)),
      /24 hours/,
    ],
  ])('refuses %s with the cause', async (_, createBytes, expectedMessage) => {
    await expect(parseRideFile(createBytes())).rejects.toMatchObject({
      name: 'FileError',
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('turns a mutated file with a valid checksum into a valid ride or a FileError', async () => {
    const mutation = fc.tuple(fc.integer({ min: 14, max: RIDE_BYTES.length - 3 }), fc.nat(255));
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 5 }),
      async (mutations) => {
        const bytes = Buffer.from(RIDE_BYTES);
        for (const [offset, value] of mutations) bytes[offset] = value;
        bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
        try {
          const { header, samples } = createImportedRide(
            await parseRideFile(bytes),
            IMPORT_CONTEXT,
          );
          rideRecordingSchema.parse({ header, samples: convertToColumns(samples) });
        } catch (error) {
          expect(error).toBeInstanceOf(FileError);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe('createImportedRide', () => {
  it('dates the ride in the time zone of the rider', async () => {
    const { header } = createImportedRide(await parseRideFile(RIDE_BYTES), IMPORT_CONTEXT);
    expect(header).toMatchObject({
      source: 'imported',
      workoutName: 'Outdoor ride',
      localDate: '2027-01-04',
      durationSec: 40,
    });
  });
});
