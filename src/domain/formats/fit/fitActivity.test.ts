import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import { createRideRecording } from '@test/server/rideRecording';
import { MAX_READINGS } from '../../ride/ride';
import { convertToSamples } from '../../ride/sampleColumns';
import { summarizeRide } from '../../ride/summarizeRide';
import { createWork } from '../../workout/steps';
import { parseRideFile } from '../rideFile';
import { encodeFitActivity } from './fitActivity';

async function encodeRide(options) {
  const recording = createRideRecording(options);
  const samples = convertToSamples(recording.samples);
  const bytes = encodeFitActivity(
    summarizeRide(recording.header, samples, { maxHr: null }),
    samples,
  );
  const decoded = await new FitParser({ force: false, strict: true }).parseAsync(bytes.buffer);
  return { bytes, samples, decoded };
}

describe('encodeFitActivity', () => {
  it('writes readings that a second library decodes unchanged', async () => {
    const reading = fc.record(
      {
        powerW: fc.option(fc.nat(MAX_READINGS.powerW)),
        hr: fc.option(fc.nat(MAX_READINGS.hr)),
        cadence: fc.option(fc.nat(MAX_READINGS.cadence)),
        speedMs: fc.option(fc.nat(MAX_READINGS.speedMs * 1000).map((value) => value / 1000)),
      },
      { noNullPrototype: true },
    );
    const property = fc.asyncProperty(
      fc.array(reading, { minLength: 1, size: 'medium' }),
      async (readings) => {
        const columns = Object.keys(readings[0]).map((name) => [name, (t) => readings[t][name]]);
        const { decoded } = await encodeRide({
          durationSec: readings.length,
          ...Object.fromEntries(columns),
        });
        const decodedReadings = decoded.records.map(
          ({ power = null, heart_rate = null, cadence = null, speed = null }) => ({
            powerW: power,
            hr: heart_rate,
            cadence,
            speedMs: speed,
          }),
        );
        expect(decodedReadings).toEqual(readings);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('writes a pause as timer events, outside the timer time', async () => {
    const pauses = [{ t: 600, durationSec: 300 }];
    const { bytes, samples, decoded } = await encodeRide({ durationSec: 1200, pauses });
    const [session] = decoded.sessions;
    const getOffsetSec = ({ timestamp }) => (timestamp - session.start_time) / 1000;
    expect(session).toMatchObject({ total_timer_time: 1200, total_elapsed_time: 1500 });
    expect(decoded.events.map((event) => `${event.event_type} ${getOffsetSec(event)}`)).toEqual([
      'start 0',
      'stop_all 600',
      'start 900',
      'stop_all 1500',
    ]);
    expect(decoded.records.slice(599, 601).map(getOffsetSec)).toEqual([599, 900]);
    expect(await parseRideFile(bytes)).toMatchObject({ samples, pauses, isIndoor: true });
  });

  it('writes unique timestamps and even distances that end at the distance of the ride', async () => {
    const { records } = (await encodeRide({ durationSec: 100, speedMs: 8.33, distanceM: 850 }))
      .decoded;
    expect(new Set(records.map(({ timestamp }) => timestamp.getTime())).size).toBe(100);
    expect(records.map(({ distance }) => distance)).toEqual(records.map((_, t) => 8.5 * (t + 1)));
  });

  it('writes the totals of a virtual ride', async () => {
    const { decoded } = await encodeRide({ powerW: 250 });
    expect(decoded.sessions).toMatchObject([
      {
        sport: 'cycling',
        sub_sport: 'virtual_activity',
        total_distance: 32_400,
        avg_speed: 9,
        normalized_power: 250,
        training_stress_score: 100,
        total_work: 900_000,
        num_laps: 1,
      },
    ]);
  });

  it('covers the session with laps, also past the last segment', async () => {
    const segment = { ...createWork('Work', 60, 100), index: 0 };
    const laps = [0, 60].map((startT) => ({ segment, startT, durationSec: 60 }));
    const { decoded } = await encodeRide({
      durationSec: 150,
      laps,
      powerW: (t) => (t < 60 ? 100 : 300),
    });
    expect(decoded.laps).toMatchObject([
      { total_timer_time: 60, total_distance: 540, avg_power: 100 },
      { total_timer_time: 60, avg_power: 300, start_time: decoded.laps[0].timestamp },
      { total_timer_time: 30, timestamp: decoded.sessions[0].timestamp },
    ]);
  });
});
