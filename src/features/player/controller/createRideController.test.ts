import { createProgram } from '@test/ride/rideData';
import { relaunchApp, startRideFixture } from '@test/ride/rideFixture';
import { describe, expect, it } from 'vitest';
import { MS_PER_DAY } from '@/domain/calendar';
import { FREE_RIDE_PROGRAM } from '@/domain/player/rideProgram';
import { needsBackgroundExecution } from './rideController';

const program = createProgram({ durationSec: 60 }, { durationSec: 60, startPct: 100 });

describe('recovery', () => {
  it('continues a killed ride at the same second, segment and difficulty', async () => {
    const first = await startRideFixture({ program, deviceTypes: ['trainer', 'hr'] });
    await first.clock.advance(20_000);
    first.controller.skipSegment();
    first.controller.changeDifficulty(-1);
    await first.clock.advance(10_900);

    const { clock, controller, repository, trainer, getRide } = await relaunchApp(first, 89_100);
    expect(getRide()).toMatchObject({
      status: 'idle',
      interruptedRide: { summary: { durationSec: 30 } },
    });
    controller.recoverRide();
    await clock.advance(10_000);
    expect(getRide()).toMatchObject({
      pauseReason: 'interrupted',
      difficultyPct: 95,
      segmentRemainingSec: 50,
      samples: first.getRide().samples,
      tss: first.getRide().tss,
      segmentAvgPowerW: first.getRide().segmentAvgPowerW,
      hr: expect.any(Number),
    });
    controller.resumeRide();
    await clock.advance(1000);
    expect(trainer.targetPowerW).toBe(238);

    await clock.advance(60_000);
    const { id } = getRide().summary;
    await controller.saveRide();
    expect((await repository.getRide(id)).ride).toMatchObject({
      durationSec: 80,
      pauses: [{ t: 30, durationSec: 100 }],
    });
    expect(await repository.findUnfinishedRide()).toBeNull();
  });

  it('releases the trainer at the next launch, before the ride is recovered', async () => {
    const first = await startRideFixture();
    await first.clock.advance(5000);
    const { clock, trainer } = await relaunchApp(first);
    await clock.advance(1000);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
  });

  it('returns to the Summary of a finished ride, with its rating', async () => {
    const first = await startRideFixture({ program });
    await first.clock.advance(125_000);
    first.controller.setEffortRating('hard');
    await first.clock.advance(0);
    const { controller, getRide } = await relaunchApp(first);
    controller.recoverRide();
    expect(getRide()).toMatchObject({
      status: 'finished',
      summary: { ...first.getRide().summary, effortRating: 'hard' },
    });
  });

  it.each(['saveRide', 'discardRide'])('offers nothing after %s', async (command) => {
    const first = await startRideFixture();
    await first.clock.advance(5000);
    await Promise.all([first.controller[command](), first.controller[command]()]);
    await first.clock.advance(5000);
    const { repository, getRide } = await relaunchApp(first);
    expect(getRide().interruptedRide).toBeNull();
    expect((await repository.listRides()).rides).toHaveLength(command === 'saveRide' ? 1 : 0);
  });

  it('keeps a ride over which another was started', async () => {
    const { clock, controller, getRide } = await startRideFixture({ program: FREE_RIDE_PROGRAM });
    await clock.advance(30_000);
    controller.startRide({ program, ftpW: 250, isPowerMatching: false });
    await clock.advance(5000);
    await controller.saveRide();
    await controller.findInterruptedRide();
    expect(getRide().interruptedRide.summary).toMatchObject({
      workoutName: 'Free ride',
      durationSec: 30,
    });
  });
});

describe('failing storage', () => {
  it('is reported, and every second is written when it recovers', async () => {
    const { clock, controller, repository, storage, getRide } = await startRideFixture({
      deviceTypes: [],
    });
    storage.isFailing = true;
    await clock.advance(40_000);
    controller.pauseRide();
    await clock.advance(5000);
    expect(getRide().hasStorageFailure).toBe(true);

    storage.isFailing = false;
    await clock.advance(2000);
    expect(getRide().hasStorageFailure).toBe(false);
    expect((await repository.findUnfinishedRide()).samples).toHaveLength(40);
  });

  it('keeps the app running until a finished ride is written', async () => {
    const { clock, controller, storage, getRide } = await startRideFixture();
    storage.isFailing = true;
    await clock.advance(5000);
    controller.finishRide();
    expect(needsBackgroundExecution(getRide())).toBe(true);
    storage.isFailing = false;
    await clock.advance(2000);
    expect(needsBackgroundExecution(getRide())).toBe(false);
  });

  it('keeps the ride after a failed save, so that saving can be tried again', async () => {
    const { clock, controller, repository, storage, getRide } = await startRideFixture();
    storage.isFailing = true;
    await clock.advance(20_000);
    await expect(controller.saveRide()).rejects.toThrow();
    expect(getRide().status).toBe('finished');

    storage.isFailing = false;
    await controller.saveRide();
    await clock.advance(5000);
    expect((await repository.listRides()).rides).toMatchObject([{ durationSec: 20 }]);
    expect(await repository.findUnfinishedRide()).toBeNull();
  });
});

it('is unaffected by a change of the system clock', async () => {
  const { clock, getRide } = await startRideFixture({ program });
  const startedAt = new Date(clock.getEpochMs()).toISOString();
  await clock.advance(60_000);
  clock.setEpochMs(clock.getEpochMs() - 3 * MS_PER_DAY);
  await clock.advance(60_000);
  expect(getRide().summary).toMatchObject({ startedAt, durationSec: 120, pauses: [] });
});
