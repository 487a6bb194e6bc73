import { describe, expect, it } from 'vitest';
import { FTMS_RESULTS } from '@test/bluetooth/fakeTrainer';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';
import { createDeviceFixture } from '@test/bluetooth/deviceFixture';

describe('handshake', () => {
  it('requests control, starts, and sends no command before a mode is requested', async () => {
    const { trainer, getDeviceState } = await createTrainerFixture();
    expect(trainer.writes.map(({ hex }) => hex)).toEqual(['00', '07']);
    expect(getDeviceState()).toMatchObject({
      ergStatus: 'ready',
      powerRange: { minW: 0, maxW: 2000 },
    });
  });

  it('holds the first target until late indications and a slow control grant', async () => {
    const { trainer, deviceManager, clock, pairDevices, getDeviceState } = createDeviceFixture({
      trainerQuirks: { controlGrantDelayMs: 1100 },
    });
    trainer.subscriptionDelayMs = 750;
    deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 225 });
    await pairDevices('trainer');
    expect(getDeviceState().ergStatus).toBe('pending');
    await clock.advance(2000);
    expect(trainer.writes.map(({ hex }) => hex).join()).toMatch(/^(00,)+07,05 E1 00$/);
    expect(trainer).toMatchObject({ targetPowerW: 225, overlapCount: 0 });
  });

  it('adapts its timeout to a trainer that takes more than 3 s to answer', async () => {
    const { trainer, requestTarget } = await createTrainerFixture({ indicationDelayMs: 3600 });
    await requestTarget(225, 16_000);
    expect(trainer.targetPowerW).toBe(225);
  });

  it('is not restarted by a control-lost status that its own request causes', async () => {
    const { requestTarget } = await createTrainerFixture({ broadcastsControlLoss: true });
    expect(await requestTarget(225)).toEqual(['05 E1 00']);
  });

  it('enables indications again when the first subscription fails', async () => {
    const { trainer, pairDevices, getDeviceState } = createDeviceFixture();
    trainer.failingSubscriptionUuids.add(0x2ad9);
    await pairDevices('trainer');
    expect(getDeviceState().ergStatus).toBe('ready');
  });

  it.each(['HAMMER 4821', 'ICSE Bike'])('resets %s before it sends a target', async (name) => {
    const { trainer, requestTarget } = await createTrainerFixture({ name, requiresReset: true });
    await requestTarget(225);
    expect(trainer.writes.map(({ hex }) => hex)).toEqual(['00', '01', '00', '07', '05 E1 00']);
    expect(trainer.targetPowerW).toBe(225);
  });

  it('keeps data flowing through a pause on a trainer that sends zeros when stopped', async () => {
    const fixture = await createTrainerFixture({ requiresStart: true });
    const readings = fixture.recordReadings();
    await fixture.requestTarget(200, 3000);
    await fixture.requestMode({ kind: 'released' }, 3000);
    await fixture.requestTarget(200, 3000);
    expect(readings.filter(({ measurement }) => measurement.powerW > 0)).toHaveLength(9);
  });

  it('restarts a trainer that was stopped from its console, at the next command', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    trainer.stopFromConsole();
    expect(await requestTarget(225)).toEqual(['00', '07', '05 E1 00']);
  });
});

describe('targets', () => {
  it('writes a new target before requestTrainerMode returns', async () => {
    const { trainer, deviceManager } = await createTrainerFixture();
    deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 225 });
    expect(trainer.writes.at(-1).hex).toBe('05 E1 00');
  });

  it('replaces queued targets with the newest', async () => {
    const { trainer, clock, requestTarget } = await createTrainerFixture();
    trainer.quirks.indicationDelayMs = 1000;
    for (const targetPowerW of [210, 220, 230, 240, 250]) await requestTarget(targetPowerW, 100);
    await clock.advance(2000);
    expect(trainer.writes.flatMap(({ targetPowerW }) => targetPowerW ?? [])).toEqual([210, 250]);
    expect(trainer).toMatchObject({ targetPowerW: 250, overlapCount: 0 });
  });

  it('resends an unchanged target every 10 s and at no other time', async () => {
    const { requestTarget } = await createTrainerFixture();
    await requestTarget(225, 100);
    expect(await requestTarget(225, 9800)).toEqual([]);
    expect(await requestTarget(225, 20_500)).toEqual(['05 E1 00', '05 E1 00', '05 E1 00']);
  });

  it('keeps the resend interval at 10 s when indications are slow', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    trainer.quirks.indicationDelayMs = 2000;
    expect(await requestTarget(225, 60_500)).toHaveLength(7);
  });

  it.each([
    [null, 1010, 1010],
    [{ minW: 0, maxW: 800 }, 1010, 800],
    [{ minW: 50, maxW: 800 }, 30, 50],
  ])(
    'with the range %j, turns a request for %i W into %i W',
    async (powerRange, requestedW, expectedW) => {
      const { trainer, requestTarget } = await createTrainerFixture({ powerRange });
      expect(await requestTarget(requestedW)).toHaveLength(1);
      expect(trainer.targetPowerW).toBe(expectedW);
    },
  );

  it('learns an unreported range from invalid-parameter results', async () => {
    const acceptedPowerRange = { minW: 50, maxW: 800 };
    const { trainer, requestTarget, getDeviceState } = await createTrainerFixture({
      powerRange: null,
      acceptedPowerRange,
    });
    await requestTarget(1010);
    expect(trainer.targetPowerW).toBe(800);
    await requestTarget(10);
    expect(trainer.targetPowerW).toBe(50);
    expect(getDeviceState().ergStatus).toBe('ready');
  });

  it.each([
    [1, 1000],
    [3, 11_000],
  ])(
    'after %i spurious invalid-parameter results, holds the target within %i ms',
    async (resultCount, durationMs) => {
      const { trainer, requestTarget } = await createTrainerFixture();
      trainer.forcedResults = Array(resultCount).fill(FTMS_RESULTS.invalidParameter);
      await requestTarget(236, durationMs);
      expect(trainer.targetPowerW).toBe(236);
    },
  );

  it('rounds to the reported increment once the trainer rejects a finer target', async () => {
    const { trainer, requestTarget } = await createTrainerFixture({ powerIncrementW: 5 });
    await requestTarget(113);
    expect(trainer.targetPowerW).toBe(115);
    expect(await requestTarget(226)).toEqual(['05 E1 00']);
  });

  it('retries a failed target once, then repeats the handshake', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    trainer.forcedResults = [FTMS_RESULTS.failed, FTMS_RESULTS.failed];
    expect(await requestTarget(225, 3000)).toEqual([
      '05 E1 00',
      '05 E1 00',
      '00',
      '07',
      '05 E1 00',
    ]);
  });

  it('restores the previous target when the indication of a newer one is lost', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    await requestTarget(200);
    trainer.lostIndicationCount = 1;
    await requestTarget(400);
    await requestTarget(200, 3000);
    expect(trainer.targetPowerW).toBe(200);
  });

  it('starts no procedure while a write waits behind other GATT operations', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    trainer.writeDelaysMs = [4000, 750];
    expect(await requestTarget(225, 6000)).toEqual(['05 E1 00']);
  });

  it('ignores an indication for another opcode and a truncated status', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    await requestTarget(200, 10);
    trainer.notify(0x2ad9, [0x80, 0x07, 0x01]);
    trainer.notify(0x2ada, [0x08]);
    trainer.notify(0x2ada, []);
    expect(await requestTarget(225)).toEqual(['05 E1 00']);
    expect(trainer.overlapCount).toBe(0);
  });

  it('runs timeouts and resends on notifications while timers are suspended', async () => {
    const { trainer, clock, requestTarget } = await createTrainerFixture();
    clock.suspendTimers();
    trainer.lostIndicationCount = 1;
    await requestTarget(200);
    expect((await requestTarget(225, 300_000)).length).toBeGreaterThan(25);
    expect(trainer.targetPowerW).toBe(225);
    clock.resumeTimers();
    expect((await requestTarget(225, 100)).length).toBeLessThanOrEqual(1);
  });
});

describe('lost control', () => {
  it('repeats the handshake at once when the loss is announced', async () => {
    const { trainer, clock, requestTarget } = await createTrainerFixture();
    await requestTarget(225);
    trainer.revokeControl({ isAnnounced: true });
    await clock.advance(200);
    expect(trainer.writes.slice(3).map(({ hex }) => hex)).toEqual(['00', '07', '05 E1 00']);
  });

  it('discovers an unannounced loss at the next resend', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    await requestTarget(225);
    trainer.revokeControl({ isAnnounced: false });
    expect(await requestTarget(225, 10_000)).toEqual(['05 E1 00', '00', '07', '05 E1 00']);
  });

  it('recovers a trainer that goes on acknowledging targets without control', async () => {
    const { trainer, requestTarget, getDeviceState } = await createTrainerFixture({
      acknowledgesWithoutControl: true,
    });
    await requestTarget(150);
    trainer.revokeControl({ isAnnounced: false });
    await requestTarget(300, 17_000);
    expect(trainer.targetPowerW).toBe(300);
    expect(getDeviceState().ergStatus).toBe('ready');
  });

  it('leaves control with another app while no ride is active', async () => {
    const { trainer, clock, deviceManager, requestTarget } = await createTrainerFixture();
    deviceManager.setRideActive(false);
    trainer.revokeControl({ isAnnounced: true });
    await clock.advance(60_000);
    expect(trainer.hasControl).toBe(false);
    expect(await requestTarget(225)).toEqual(['00', '07', '05 E1 00']);
  });
});
