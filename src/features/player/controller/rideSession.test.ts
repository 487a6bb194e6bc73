import { encodePowerMeasurement } from '@test/bluetooth/frames';
import { createProgram } from '@test/ride/rideData';
import { startRideFixture } from '@test/ride/rideFixture';
import { describe, expect, it } from 'vitest';

const listTargets = (trainer, fromIndex = 0) =>
  trainer.writes.slice(fromIndex).flatMap(({ targetPowerW }) => targetPowerW ?? []);

function recordEvents(controller, eventName) {
  const values = [];
  controller.events.on(eventName, (value) => values.push(value));
  return values;
}

describe('trainer control', () => {
  it('writes the next target at the exact segment boundary, after a countdown', async () => {
    const program = createProgram({ durationSec: 15 }, { startPct: 90 });
    const { clock, controller, trainer } = await startRideFixture({ program });
    const countdown = recordEvents(controller, 'countdown');
    const startMs = clock.getMonotonicMs();
    await clock.advance(16_000);
    expect(trainer.writes.at(-1)).toMatchObject({ hex: '05 E1 00', timestampMs: startMs + 15_000 });
    expect(countdown).toEqual([3, 2, 1, 0]);
  });

  it.each(['pauseRide', 'finishRide', 'discardRide'])(
    '%s releases the load, and no resend restores it',
    async (command) => {
      const { clock, controller, trainer } = await startRideFixture();
      await clock.advance(5000);
      const writeCount = trainer.writes.length;
      controller[command]();
      await clock.advance(30_000);
      expect(trainer.appliedMode).toEqual({ kind: 'released' });
      expect(listTargets(trainer, writeCount)).toEqual([]);
    },
  );

  it('releases the load in a stall, and ramps it back when cadence returns', async () => {
    const { clock, rider, trainer, getRide } = await startRideFixture();
    await clock.advance(10_000);
    rider.setCadence(35);
    await clock.advance(8000);
    expect([getRide().isLoadReleased, trainer.appliedMode.kind]).toEqual([true, 'released']);

    const writeCount = trainer.writes.length;
    rider.setCadence(85);
    await clock.advance(12_000);
    expect(listTargets(trainer, writeCount)).toEqual([100, 120, 140, 160, 180, 200]);
    expect(getRide().isLoadReleased).toBe(false);
  });

  it('releases the load in a stall that follows a long time below the target', async () => {
    const { clock, rider, trainer, getDeviceState } = await startRideFixture();
    rider.scriptPower([165]);
    await clock.advance(40_000);
    expect(getDeviceState().ergStatus).toBe('ignored');
    rider.scriptPower([90]);
    rider.setCadence(35);
    await clock.advance(5000);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
  });

  it('ends five fast difficulty taps at the newest target, behind a slow handshake', async () => {
    const { clock, controller, trainer } = await startRideFixture({
      trainerQuirks: { indicationDelayMs: 1100 },
    });
    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      controller.changeDifficulty(1);
      await clock.advance(100);
    }
    await clock.advance(4000);
    expect([listTargets(trainer), trainer.overlapCount]).toEqual([[250], 0]);
  });

  it('pauses when the trainer drops, and restores the target within 3 s of its return', async () => {
    const { clock, trainer, getRide } = await startRideFixture({
      deviceTypes: ['trainer', 'power'],
    });
    await clock.advance(5000);
    trainer.setInRange(false);
    trainer.appliedMode = null;
    await clock.advance(120_000);
    expect(getRide()).toMatchObject({ pauseReason: 'trainer_drop', elapsedSec: 5 });
    trainer.setInRange(true);
    await clock.advance(3000);
    expect([getRide().status, trainer.targetPowerW]).toEqual(['riding', 200]);
  });

  it('carries on with targets only, and takes over a trainer that returns later', async () => {
    const { clock, controller, trainer, getRide } = await startRideFixture();
    trainer.setInRange(false);
    await clock.advance(1000);
    controller.resumeRide();
    controller.changeDifficulty(1);
    await clock.advance(60_000);
    expect(getRide()).toMatchObject({
      status: 'riding',
      isTargetsOnly: true,
      elapsedSec: 60,
      powerW: null,
    });
    trainer.setInRange(true);
    await clock.advance(3000);
    expect([getRide().isTargetsOnly, trainer.targetPowerW]).toEqual([false, 210]);
  });
});

describe('power matching', () => {
  async function rideWithMeter(calibratePower, isPowerMatching = true) {
    const fixture = await startRideFixture({ deviceTypes: ['trainer', 'power'], isPowerMatching });
    fixture.powerMeter.calibratePower = calibratePower;
    await fixture.clock.advance(90_000);
    const writeCount = fixture.trainer.writes.length;
    await fixture.clock.advance(120_000);
    return { ...fixture, settledTargets: listTargets(fixture.trainer, writeCount) };
  }

  it('converges without oscillation on a noisy meter that reads 24 W high', async () => {
    const { settledTargets, getRide } = await rideWithMeter((powerW) => powerW + 24);
    expect(Math.min(...settledTargets)).toBeGreaterThanOrEqual(173);
    expect(Math.max(...settledTargets)).toBeLessThanOrEqual(179);
    expect(getRide().targetPowerW).toBe(200);
    expect(getRide().powerW).toBeCloseTo(200, -1);
  });

  it('stops at 15 % with a meter that reads half', async () => {
    const { settledTargets } = await rideWithMeter((powerW) => Math.round(powerW / 2));
    expect(new Set(settledTargets)).toEqual(new Set([230]));
  });

  it('does nothing while it is off', async () => {
    const { settledTargets } = await rideWithMeter((powerW) => powerW + 24, false);
    expect(new Set(settledTargets)).toEqual(new Set([200]));
  });

  it('keeps its correction while the meter is silent', async () => {
    const { clock, powerMeter, trainer } = await rideWithMeter((powerW) => powerW + 24);
    powerMeter.setInRange(false);
    await clock.advance(120_000);
    expect(trainer.targetPowerW).toBeCloseTo(176, -1);
  });
});

describe('live metrics', () => {
  it('keeps power through split frames, and reports one drop after 5 s without it', async () => {
    const { clock, controller, trainer, getRide } = await startRideFixture({
      trainerQuirks: { splitsFrames: true },
    });
    const droppedMetrics = recordEvents(controller, 'sensorDropped');
    await clock.advance(20_000);
    expect(
      Math.min(
        ...getRide()
          .samples.slice(1)
          .map(({ powerW }) => powerW),
      ),
    ).toBeGreaterThan(100);

    trainer.isStreaming = false;
    for (let index = 0; index < 15; index += 1) {
      trainer.sendMeasurement({ speedMs: 9, cadence: 90 });
      await clock.advance(1000);
    }
    expect(getRide()).toMatchObject({ status: 'riding', powerW: null, cadence: 90 });
    expect(droppedMetrics).toEqual(['powerW']);
  });

  it('records power and crank cadence from a meter alone', async () => {
    const { clock, getRide } = await startRideFixture({ deviceTypes: ['power'] });
    await clock.advance(3000);
    expect(getRide()).toMatchObject({ isTargetsOnly: true, cadence: 90 });
    expect(getRide().samples.at(-1)).toMatchObject({ powerW: expect.any(Number), cadence: 90 });
  });

  it('publishes a notification at once if it changes power, otherwise with the next second', async () => {
    const { clock, controller, trainer, getRide } = await startRideFixture();
    trainer.isStreaming = false;
    const publishedPowersW = [];
    controller.store.subscribe(({ powerW }) => publishedPowersW.push(powerW));
    for (const powerW of [200, 200, 230]) trainer.sendMeasurement({ powerW });
    trainer.sendMeasurement({ cadence: 70 });
    expect(publishedPowersW).toEqual([200, 210]);
    await clock.advance(1000);
    expect(getRide().cadence).toBe(70);
  });

  it('updates a tile within the notification, also while paused', async () => {
    const { clock, controller, trainer, getRide } = await startRideFixture();
    trainer.isStreaming = false;
    controller.pauseRide();
    trainer.sendMeasurement({ powerW: 0 });
    expect(getRide().powerW).toBe(0);
    await clock.advance(5000);
    expect(getRide().powerW).toBeNull();
  });

  it('neither pauses nor releases on frozen crank data, and averages 3 s at 4 Hz', async () => {
    const { clock, powerMeter, trainer, getRide } = await startRideFixture({
      deviceTypes: ['trainer', 'power'],
    });
    powerMeter.isStreaming = false;
    for (let index = 0; index < 120; index += 1) {
      await clock.advance(250);
      powerMeter.notify(
        0x2a63,
        encodePowerMeasurement(index < 117 ? 140 : 260, {
          revolutionCount: 7,
          lastRevolutionMs: 0,
        }),
      );
    }
    expect(getRide()).toMatchObject({
      status: 'riding',
      elapsedSec: 30,
      powerW: 170,
      isLoadReleased: false,
    });
    expect(trainer.targetPowerW).toBe(200);
  });

  it('keeps the segment average, TSS and work current', async () => {
    const program = createProgram({ durationSec: 72 }, {});
    const { clock, rider, getRide } = await startRideFixture({ program });
    rider.scriptPower([250]);
    await clock.advance(71_000);
    expect(getRide()).toMatchObject({
      segmentAvgPowerW: 250,
      workKj: 18,
      tss: expect.closeTo(2, 0),
    });
    rider.scriptPower([180]);
    await clock.advance(11_000);
    expect(getRide().segmentAvgPowerW).toBe(180);
  });
});

it('advances on notifications while timers are suspended, and records no second twice', async () => {
  const program = createProgram(
    { durationSec: 120 },
    { durationSec: 120, startPct: 100 },
    { startPct: 60 },
  );
  const { clock, repository, trainer, getRide } = await startRideFixture({ program });
  clock.suspendTimers();
  await clock.advance(300_000);
  expect([...new Set(listTargets(trainer))]).toEqual([200, 250, 150]);

  for (let index = 0; index < 50; index += 1) trainer.sendMeasurement({ powerW: 150 });
  clock.resumeTimers();
  await clock.advance(2000);
  expect(getRide().samples.map(({ t }) => t)).toEqual([...new Array(302).keys()]);
  expect((await repository.findUnfinishedRide()).samples).toEqual(getRide().samples);
});

describe('a gap between events', () => {
  it('releases the load at the reading that reveals the gap, while timers are suspended', async () => {
    const { clock, trainer, getRide } = await startRideFixture();
    await clock.advance(5000);
    clock.suspendTimers();
    trainer.isStreaming = false;
    await clock.advance(30_000);
    trainer.sendMeasurement({ powerW: 0 });
    await clock.advance(1000);
    expect([getRide().pauseReason, trainer.appliedMode.kind]).toEqual(['auto', 'released']);
  });

  it('pauses a ride without devices once it exceeds maxTimerDelayMs', async () => {
    const { clock, getRide } = await startRideFixture({ deviceTypes: [] });
    clock.maxTimerDelayMs = 60_000;
    clock.suspendTimers();
    await clock.advance(90_000);
    clock.resumeTimers();
    await clock.advance(0);
    expect(getRide()).toMatchObject({ elapsedSec: 0, pauseReason: 'manual' });
  });
});
