import { createPlayerDriver } from '@test/ride/playerDriver';
import { createProgram } from '@test/ride/rideData';
import { expect, it } from 'vitest';
import { selectRideHeader, selectTargetPower } from './selectors';
import { getSegmentRemainingSec, getTotalDurationSec } from './timeline';

const PROGRAM = createProgram(
  { durationSec: 100, startPct: 40, endPct: 80 },
  { durationSec: 60, startPct: 90 },
  { durationSec: 100, startPct: 60, endPct: 40 },
);

function getPosition({ state }) {
  return {
    index: state.timeline.lapSegment.index,
    remainingSec: getSegmentRemainingSec(state.timeline, state.elapsedSec),
    targetPowerW: selectTargetPower(state),
    totalSec: getTotalDurationSec(state.timeline),
  };
}

it('interpolates ramps per second and finishes at the end of the last segment', () => {
  const player = createPlayerDriver(PROGRAM);
  player.passSeconds(300);
  expect([0, 1, 99, 100, 159, 160].map((t) => player.samples[t].targetPowerW)).toEqual([
    100, 101, 199, 225, 225, 150,
  ]);
  expect(player.state).toMatchObject({ finishReason: 'completed', elapsedSec: 260 });
  expect(selectRideHeader(player.state).laps.map(({ durationSec }) => durationSec)).toEqual([
    100, 60, 100,
  ]);
});

it('undoes two skips, back to the second and target that were left', () => {
  const player = createPlayerDriver(PROGRAM);
  player.passSeconds(30);
  player.sendInput({ type: 'skip' });
  player.sendInput({ type: 'skip' }, 2000);
  expect(getPosition(player)).toEqual({
    index: 2,
    remainingSec: 100,
    targetPowerW: 150,
    totalSec: 132,
  });
  player.sendInput({ type: 'step_back' });
  expect(getPosition(player)).toMatchObject({ index: 1, remainingSec: 58 });
  player.sendInput({ type: 'step_back' });
  expect(getPosition(player)).toEqual({
    index: 0,
    remainingSec: 70,
    targetPowerW: 130,
    totalSec: 262,
  });
});

it('repeats a segment from its start once it has been ridden to its end', () => {
  const player = createPlayerDriver(PROGRAM);
  player.sendInput({ type: 'skip' }, 30_000);
  player.sendInput({ type: 'step_back' });
  player.sendInput({ type: 'step_back' }, 75_000);
  expect(getPosition(player)).toMatchObject({ index: 0, remainingSec: 100, targetPowerW: 100 });
});

it('finishes when the last segment is skipped, and can be reopened there', () => {
  const player = createPlayerDriver(PROGRAM);
  player.sendInput({ type: 'skip' }, 170_000);
  expect(player.state.finishReason).toBe('rider');
  player.sendInput({ type: 'reopen' }, 8000);
  player.sendInput({ type: 'resume' }, 2000);
  expect(getPosition(player)).toMatchObject({ index: 2, remainingSec: 90 });
  expect(player.state.pauses).toEqual([{ t: 170, durationSec: 10 }]);
});

it('extends the last segment from an earlier one', () => {
  const player = createPlayerDriver(PROGRAM);
  player.sendInput({ type: 'extend' });
  expect(getPosition(player)).toMatchObject({ remainingSec: 100, totalSec: 560 });
});

it('extends a ramp in progress without a jump of the target or a lap that looks skipped', () => {
  const player = createPlayerDriver(PROGRAM);
  player.sendInput({ type: 'extend' }, 210_000);
  expect(getPosition(player)).toEqual({
    index: 2,
    remainingSec: 350,
    targetPowerW: 125,
    totalSec: 560,
  });
  player.passSeconds(350);
  const { laps } = selectRideHeader(player.state);
  expect(laps.map(({ durationSec }) => durationSec)).toEqual(
    laps.map(({ segment }) => segment.durationSec),
  );
});
