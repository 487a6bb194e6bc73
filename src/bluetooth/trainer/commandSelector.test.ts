import { describe, expect, it } from 'vitest';
import { FTMS_RESULTS } from '@test/bluetooth/fakeTrainer';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

const NO_LOAD = '11 00 00 00 00 00 00';
const FLAT_ROAD = '11 00 00 00 00 28 33';

describe('releasing the load', () => {
  it('simulates no load, and no resend restores the target', async () => {
    const { trainer, requestMode, requestTarget } = await createTrainerFixture();
    await requestTarget(300);
    expect(await requestMode({ kind: 'released' }, 30_000)).toEqual([NO_LOAD]);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
    expect(await requestTarget(300)).toEqual(['05 2C 01']);
  });

  it('discards a queued target, also when the ride has just ended', async () => {
    const { deviceManager, requestMode, requestTarget } = await createTrainerFixture();
    await requestTarget(300, 0);
    await requestTarget(400, 0);
    deviceManager.setRideActive(false);
    expect(await requestMode({ kind: 'released' }, 30_000)).toEqual([NO_LOAD]);
  });

  it('simulates a flat road when ERG is turned off', async () => {
    const { requestMode, requestTarget } = await createTrainerFixture();
    await requestTarget(300);
    expect(await requestMode({ kind: 'flat_road' }, 30_000)).toEqual([FLAT_ROAD]);
  });

  it.each([
    ['has only resistance', { targetFeatures: 0x0004 }, ['04 0A 00']],
    [
      'takes a one-byte resistance',
      { targetFeatures: 0x000c, resistanceByteCount: 1 },
      ['04 0A 00', '04 0A'],
    ],
    [
      'has only power',
      { targetFeatures: 0x0008, powerRange: { minW: 25, maxW: 800 } },
      ['05 19 00'],
    ],
    [
      'has no Feature characteristic and rejects the rest',
      { targetFeatures: null, unsupportedOpcodes: [0x11, 0x04] },
      [NO_LOAD, '04 0A 00', '04 0A', '05 00 00'],
    ],
  ])('falls back on a trainer that %s', async (_description, quirks, expectedWrites) => {
    const { requestMode, requestTarget } = await createTrainerFixture(quirks);
    await requestTarget(300);
    expect(await requestMode({ kind: 'released' }, 30_000)).toEqual(expectedWrites);
    await requestTarget(300);
    expect(await requestMode({ kind: 'released' })).toEqual(expectedWrites.slice(-1));
  });

  it('falls back after a procedure fails twice, and gives the fallback its own retry', async () => {
    const { trainer, requestMode } = await createTrainerFixture();
    trainer.forcedResults = Array(3).fill(FTMS_RESULTS.failed);
    expect(await requestMode({ kind: 'released' }, 3000)).toEqual([
      NO_LOAD,
      NO_LOAD,
      '04 0A 00',
      '04 0A 00',
    ]);
  });

  it('falls back when the trainer answers everything but the simulation', async () => {
    const { trainer, requestMode, requestTarget } = await createTrainerFixture({
      unansweredOpcodes: [0x11],
    });
    await requestTarget(300);
    await requestMode({ kind: 'released' }, 12_000);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
  });

  it('releases a trainer that has stopped sending indications', async () => {
    const { trainer, requestMode, requestTarget, getDeviceState } = await createTrainerFixture();
    trainer.quirks.sendsIndications = false;
    await requestTarget(300, 30_000);
    expect(getDeviceState().ergStatus).toBe('unresponsive');
    expect(await requestMode({ kind: 'released' }, 12_000)).toContain(NO_LOAD);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
  });

  it('releases a trainer that refuses a repeated handshake', async () => {
    const { rider, requestMode, requestTarget } = await createTrainerFixture({
      refusesRepeatedControl: true,
    });
    rider.scriptPower([150]);
    expect(await requestTarget(300, 20_500)).toContain('00');
    expect(await requestMode({ kind: 'released' })).toEqual([NO_LOAD]);
  });

  it('reconnects to release a trainer when a write never settles', async () => {
    const { trainer, requestMode, requestTarget } = await createTrainerFixture();
    await requestTarget(300);
    trainer.writeDelaysMs = [3_600_000];
    await requestMode({ kind: 'released' }, 12_000);
    expect(trainer).toMatchObject({ appliedMode: { kind: 'released' }, connectionCount: 2 });
  });

  it('releases a trainer before forgetting it', async () => {
    const { trainer, deviceManager, clock, requestTarget } = await createTrainerFixture();
    await requestTarget(300);
    deviceManager.forgetDevice('trainer');
    await clock.advance(100);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
    expect(trainer.isConnected).toBe(false);
  });
});

describe('a trainer without ERG', () => {
  it('is recognised from its features before any target', async () => {
    const { getDeviceState, requestTarget } = await createTrainerFixture({
      targetFeatures: 0x0004,
    });
    expect(getDeviceState().ergStatus).toBe('unsupported');
    expect(getDeviceState().devices[0].capabilities).not.toContain('erg');
    expect(await requestTarget(225, 60_000)).toEqual([]);
  });

  it('is recognised from a rejected target, and gets a flat road', async () => {
    const { getDeviceState, requestTarget } = await createTrainerFixture({
      unsupportedOpcodes: [0x05],
    });
    expect(await requestTarget(225)).toEqual(['05 E1 00', FLAT_ROAD]);
    expect(getDeviceState().ergStatus).toBe('unsupported');
  });

  it('is recognised when every target is an invalid parameter', async () => {
    const { getDeviceState, requestTarget } = await createTrainerFixture({
      acceptedPowerRange: { minW: 1, maxW: 0 },
    });
    expect((await requestTarget(225, 5000)).length).toBeLessThan(10);
    expect(getDeviceState().ergStatus).toBe('unsupported');
  });
});
