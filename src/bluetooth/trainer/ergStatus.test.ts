import { describe, expect, it } from 'vitest';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

describe('ergStatus', () => {
  it.each([
    ['unresponsive', 'sendsIndications', false],
    ['refused', 'refusesControl', true],
    ['ignored', 'ignoresTargets', true],
  ])(
    'is %s while %s is %s, with bounded writes and uninterrupted readings',
    async (expectedStatus, quirk, value) => {
      const fixture = await createTrainerFixture({ [quirk]: value });
      const { trainer, requestTarget, getDeviceState } = fixture;
      const readings = fixture.recordReadings();
      expect((await requestTarget(300, 120_000)).length).toBeLessThan(40);
      expect(getDeviceState().ergStatus).toBe(expectedStatus);
      expect(readings).toHaveLength(120);

      trainer.quirks[quirk] = !value;
      await requestTarget(280, 30_000);
      expect(getDeviceState().ergStatus).toBe('ready');
      expect(trainer).toMatchObject({ targetPowerW: 280, overlapCount: 0 });
    },
  );

  it('is refused when another app takes control in mid-ride and keeps it', async () => {
    const { trainer, requestTarget, getDeviceState } = await createTrainerFixture();
    await requestTarget(200);
    trainer.quirks.refusesControl = true;
    trainer.revokeControl({ isAnnounced: true });
    await requestTarget(200, 12_000);
    expect(getDeviceState().ergStatus).toBe('refused');
  });

  it.each([
    ['the lag after short sprints', 90, [700, 100]],
    ['a stalling rider', 35, [300]],
    ['a rider who has stopped', 0, [300]],
  ])('does not mistake %s for ignored targets', async (_description, cadence, targetsW) => {
    const { trainer, rider, requestTarget, getDeviceState } = await createTrainerFixture();
    rider.setCadence(cadence);
    for (let index = 0; index < 40; index += 1)
      await requestTarget(targetsW[index % targetsW.length], 10_000);
    expect(getDeviceState().ergStatus).toBe('ready');
    expect(trainer.writes.filter(({ hex }) => hex === '00')).toHaveLength(1);
  });

  it('judges the trainer by its own power when a meter reads half of it', async () => {
    const { powerMeter, pairDevices, requestTarget, getDeviceState } = await createTrainerFixture();
    powerMeter.calibratePower = (powerW) => powerW / 2;
    await pairDevices('power');
    await requestTarget(300, 60_000);
    expect(getDeviceState().ergStatus).toBe('ready');
  });
});
