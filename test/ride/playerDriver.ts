import { type PlayerInput, reducePlayerState } from '@/domain/player/playerReducer';
import { createPlayerState } from '@/domain/player/playerState';
import type { RideProgram } from '@/domain/player/rideProgram';
import type { Measurement } from '@/domain/player/sensorReading';
import type { Sample } from '@/domain/ride/ride';

/** Too short to count as sleep. */
const TICK_INTERVAL_MS = 8000;

/** Feeds the reducer at FTP 250, with a controlled trainer, and collects its samples. */
export function createPlayerDriver({ description, segments, ...program }: RideProgram) {
  const setup = {
    rideId: '00000000-0000-4000-8000-000000000000',
    startedAt: '2026-01-05T12:00:00.000Z',
    localDate: '2026-01-05',
    program,
    ftpW: 250,
    isPowerMatching: false,
  };
  const driver = {
    state: createPlayerState(setup, segments, 0),
    samples: [] as Sample[],
    /** No event occurs during `gapMs`. */
    sendInputAfterGap(input: PlayerInput, gapMs: number, maxTimerDelayMs?: number) {
      const event = { ...input, timestampMs: driver.state.nowMs + gapMs };
      const { state, newSamples } = reducePlayerState(driver.state, event, maxTimerDelayMs);
      driver.state = state;
      for (const sample of newSamples) driver.samples.push(sample);
    },
    sendInput(input: PlayerInput, delayMs = 0) {
      for (let tickCount = Math.floor(delayMs / TICK_INTERVAL_MS); tickCount > 0; tickCount -= 1) {
        driver.sendInputAfterGap({ type: 'tick' }, TICK_INTERVAL_MS);
      }
      driver.sendInputAfterGap(input, delayMs % TICK_INTERVAL_MS);
    },
    passSeconds: (durationSec: number) => driver.sendInput({ type: 'tick' }, durationSec * 1000),
    sendReading(measurement: Measurement, delayMs = 0) {
      const timestampMs = driver.state.nowMs + delayMs;
      const reading = {
        timestampMs,
        deviceId: 'trainer',
        deviceType: 'trainer' as const,
        measurement,
      };
      driver.sendInput({ type: 'reading', reading }, delayMs);
    },
    /** Sends `measurement` in the middle of each second. */
    rideSeconds(durationSec: number, measurement: Measurement) {
      for (let secondIndex = 0; secondIndex < durationSec; secondIndex += 1) {
        driver.sendReading(measurement, 500);
        driver.passSeconds(0.5);
      }
    },
  };
  driver.sendInput({ type: 'trainer_status', trainerStatus: 'controlled' });
  return driver;
}
