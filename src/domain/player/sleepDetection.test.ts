import { createPlayerDriver } from '@test/ride/playerDriver';
import { createProgram } from '@test/ride/rideData';
import { expect, it } from 'vitest';

const COMPUTER_TIMER_DELAY_MS = 60_000;
const TICK = { type: 'tick' };

function rideTwentySeconds(trainerStatus, measurement) {
  const player = createPlayerDriver(createProgram({}));
  player.sendInput({ type: 'trainer_status', trainerStatus });
  player.sendInput({ type: 'resume' });
  player.rideSeconds(20, measurement);
  return player;
}

it.each([
  [15, 'controlled', { powerW: 200 }],
  [3600, 'controlled', {}],
  [15, 'absent', { powerW: 200 }],
  [300, 'absent', { cadence: 90 }],
])(
  'records a sleep of %i s as a pause that pedalling ends, with the trainer %s and readings of %j',
  (sleepSec, trainerStatus, measurement) => {
    const player = rideTwentySeconds(trainerStatus, measurement);
    player.sendInputAfterGap(TICK, sleepSec * 1000, COMPUTER_TIMER_DELAY_MS);
    expect(player.state).toMatchObject({ elapsedSec: 20, pauseReason: 'auto' });
    player.sendReading({ cadence: 90 });
    expect(player.state.pauses).toEqual([{ t: 20, durationSec: sleepSec }]);
  },
);

it('records no second of a sleep whose first event is the loss of the trainer', () => {
  const player = rideTwentySeconds('controlled', { powerW: 200 });
  player.sendInputAfterGap({ type: 'trainer_status', trainerStatus: 'absent' }, 120_000);
  expect(player.state).toMatchObject({ elapsedSec: 20, pauseReason: 'trainer_drop' });
});

it('rides on with targets only in a throttled tab, and waits for Resume after a sleep', () => {
  const player = rideTwentySeconds('absent', {});
  player.sendInputAfterGap(TICK, 61_000, COMPUTER_TIMER_DELAY_MS);
  expect(player.state).toMatchObject({ elapsedSec: 81, pauseReason: null });
  player.sendInputAfterGap(TICK, 90_000, COMPUTER_TIMER_DELAY_MS);
  expect(player.state).toMatchObject({ elapsedSec: 81, pauseReason: 'manual' });
});

it.each([{}, { hr: 140 }, { powerW: 200 }, { cadence: 90 }])(
  'catches up on a suspended phone with no trainer and readings of %j',
  (measurement) => {
    const player = rideTwentySeconds('absent', measurement);
    player.sendInputAfterGap(TICK, 300_000);
    expect(player.state).toMatchObject({ elapsedSec: 320, pauseReason: null });
  },
);
