import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

const FAULTS = {
  none: () => {},
  leaveRange: ({ trainer }) => trainer.setInRange(false),
  enterRange: ({ trainer }) => trainer.setInRange(true),
  dropConnection: ({ trainer }) => trainer.dropConnection(),
  failConnection: ({ trainer }) => (trainer.connectionFailureCount = 2),
  announceLostControl: ({ trainer }) => trainer.revokeControl({ isAnnounced: true }),
  loseControl: ({ trainer }) => trainer.revokeControl({ isAnnounced: false }),
  loseIndication: ({ trainer }) => (trainer.lostIndicationCount = 1),
  delayIndications: ({ trainer }) => (trainer.quirks.indicationDelayMs = 2500),
  disableAdapter: ({ bleClient }) => bleClient.setAdapterState('off'),
  enableAdapter: ({ bleClient }) => bleClient.setAdapterState('on'),
  suspendTimers: ({ clock }) => clock.suspendTimers(),
};

const stepArbitrary = fc.record({
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  mode: fc.oneof(
    fc.integer({ min: 50, max: 900 }).map((targetPowerW) => ({ kind: 'erg', targetPowerW })),
    fc.constantFrom({ kind: 'released' }, { kind: 'flat_road' }),
  ),
  durationMs: fc.constantFrom(0, 30, 100, 1000, 4000, 11_000),
});

it('converges on the last requested mode after any faults, with no overlapping procedures', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
    async (steps) => {
      const fixture = await createTrainerFixture();
      for (const { fault, mode, durationMs } of steps) {
        FAULTS[fault](fixture);
        await fixture.requestMode(mode, durationMs);
      }
      FAULTS.enableAdapter(fixture);
      FAULTS.enterRange(fixture);
      fixture.clock.resumeTimers();
      await fixture.clock.advance(40_000);
      expect(fixture.trainer.appliedMode).toEqual(steps.at(-1).mode);
      expect(fixture.trainer.overlapCount).toBe(0);
      expect(fixture.getDeviceState().ergStatus).toBe('ready');
    },
  );
  await fc.assert(property, { seed: 1826, numRuns: 200 });
});
