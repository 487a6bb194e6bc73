import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reducePlayerState } from '@/domain/player/playerReducer';
import { createPlayerState } from '@/domain/player/playerState';
import { createWorkoutProgram, FREE_RIDE_PROGRAM } from '@/domain/player/rideProgram';
import { createSampleLog } from '@/domain/player/sampleLog';
import { findBundledWorkout } from '@/domain/workout/library';
import { selectLiveRide } from '../controller/liveRide';
import { createLiveProgressSelector } from './liveProgress';

const FTP_W = 200;

function createRideFixture(program = createWorkoutProgram(findBundledWorkout('easy-spin-30'))) {
  let state = createPlayerState({ program, ftpW: FTP_W }, program.segments, 0);
  const sampleLog = createSampleLog(FTP_W);
  const selectProgress = createLiveProgressSelector();

  /** Applies `input` after `delaySec` of riding. */
  return (input, delaySec = 0) => {
    const transition = reducePlayerState(state, {
      ...input,
      timestampMs: state.nowMs + delaySec * 1000,
    });
    state = transition.state;
    sampleLog.appendSamples(transition.newSamples);
    const ride = selectLiveRide(state, sampleLog);
    return { ride, ...selectProgress(ride) };
  };
}

describe('createLiveProgressSelector', () => {
  it('keeps the profile for MAX_RECENT_SAMPLE_COUNT seconds', () => {
    const applyInput = createRideFixture();
    const { profile } = applyInput({ type: 'tick' });
    const laterProgress = applyInput({ type: 'tick' }, 60);
    expect(laterProgress.profile).toBe(profile);
    expect(laterProgress.recentSamples).toHaveLength(60);
    expect(applyInput({ type: 'tick' }, 1).profile.timeline).toHaveLength(61);
  });

  it('removes the mark of a skip that a step back undoes', () => {
    const applyInput = createRideFixture();
    const { skipped } = applyInput({ type: 'skip' }, 100).profile.blocks;
    expect(skipped).toMatchObject([{ startSec: 100, endSec: 420 }]);
    const { profile } = applyInput({ type: 'step_back' }, 5);
    expect(profile.blocks.skipped).toEqual([]);
    expect(profile.timeline.map(({ t }) => t)).toEqual([...Array(100).keys()]);
  });

  it('grows the axis of a free ride and draws its manual target', () => {
    const applyInput = createRideFixture(FREE_RIDE_PROGRAM);
    expect(applyInput({ type: 'tick' }).profile.durationSec).toBe(1200);
    const { profile } = applyInput({ type: 'set_manual_target', targetPowerW: 150 }, 700);
    expect(profile.blocks.upcoming).toMatchObject([{ startSec: 700, endSec: 2400, startPct: 75 }]);
  });

  it('keeps the cursor within a second of the remaining time of the highlighted segment after any commands', () => {
    const commandArbitrary = fc.tuple(
      fc.constantFrom('tick', 'skip', 'step_back', 'extend', 'change_difficulty'),
      fc.constantFrom(0, 1, 7, 90),
    );
    const property = fc.property(
      fc.array(commandArbitrary, { minLength: 8, maxLength: 20 }),
      (commands) => {
        const applyInput = createRideFixture();
        for (const [type, delaySec] of commands) {
          const { ride, profile, recentSamples } = applyInput({ type, direction: 1 }, delaySec);
          const timeline = [...profile.timeline, ...recentSamples];
          const lagSec = profile.highlightRange[1] - timeline.length - ride.segmentRemainingSec;
          expect(lagSec).toBeOneOf([0, 1]);
          const timerSeconds = timeline.flatMap((sample) => sample?.t ?? []);
          expect(timerSeconds.filter((t, index) => t <= timerSeconds[index - 1])).toEqual([]);
        }
      },
    );
    fc.assert(property, { seed: 4, numRuns: 50 });
  });
});
