import { isDeepStrictEqual } from 'node:util';
import { createProgram } from '@test/ride/rideData';
import { relaunchApp, startRideFixture } from '@test/ride/rideFixture';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const RIDE_COUNT = 300;
const SEGMENT_SEC = 20;
const SEGMENT_PCTS = Array.from({ length: 40 }, (_, index) => 50 + ((index * 37) % 70));
const PROGRAM = createProgram(
  ...SEGMENT_PCTS.map((startPct) => ({ durationSec: SEGMENT_SEC, startPct })),
);

/** Covers the 10 s resend that reveals an unannounced loss of control, and a slow handshake. */
const CONVERGENCE_TIMEOUT_MS = 30_000;

/** What the rider should experience, written independently of the reducer. */
class RideModel {
  timerMs = 0;
  segmentIndex = 0;
  segmentEndSec = SEGMENT_SEC;
  difficultyPct = 100;
  isErgEnabled = true;
  isPausedByRider = false;
  /** The expected `targetPowerW` of each sample. */
  targetsW = [];

  getTarget() {
    return Math.round((250 * SEGMENT_PCTS[this.segmentIndex] * this.difficultyPct) / 10_000);
  }

  startNextSegment() {
    this.segmentIndex += 1;
    this.segmentEndSec = this.targetsW.length + SEGMENT_SEC;
  }

  runTimer(durationMs) {
    this.timerMs += durationMs;
    while (this.targetsW.length < Math.floor(this.timerMs / 1000)) {
      this.targetsW.push(this.getTarget());
      if (this.targetsW.length === this.segmentEndSec) this.startNextSegment();
    }
  }
}

/** Returns a function that runs the model's timer for the time that the ride has spent riding. */
function followRidingTime(model, { clock, controller, getRide }) {
  let updatedMs = clock.getMonotonicMs();
  function updateModel(status = getRide().status) {
    if (status === 'riding') model.runTimer(clock.getMonotonicMs() - updatedMs);
    updatedMs = clock.getMonotonicMs();
  }
  controller.store.subscribe((_state, previousState) => updateModel(previousState.status));
  return updateModel;
}

const createDifficultyAction =
  (direction) =>
  ({ controller }, model) => {
    controller.changeDifficulty(direction);
    model.difficultyPct = Math.max(50, Math.min(150, model.difficultyPct + 5 * direction));
  };

const ACTIONS = {
  togglePause({ controller }, model) {
    model.isPausedByRider = !model.isPausedByRider;
    controller[model.isPausedByRider ? 'pauseRide' : 'resumeRide']();
  },
  skipSegment({ controller }, model) {
    controller.skipSegment();
    model.startNextSegment();
  },
  raiseDifficulty: createDifficultyAction(1),
  lowerDifficulty: createDifficultyAction(-1),
  toggleErg({ controller }, model) {
    model.isErgEnabled = !model.isErgEnabled;
    controller.setErgEnabled(model.isErgEnabled);
  },
  toggleTrainerRange: ({ trainer }) => trainer.setInRange(!trainer.isInRange),
  dropConnection: ({ trainer }) => trainer.dropConnection(),
  announceLostControl: ({ trainer }) => trainer.revokeControl({ isAnnounced: true }),
  loseControlSilently: ({ trainer }) => trainer.revokeControl({ isAnnounced: false }),
  slowIndications: ({ trainer }) => (trainer.quirks.indicationDelayMs = 1100),
  loseIndication: ({ trainer }) => (trainer.lostIndicationCount = 1),
  toggleStorageFailure: ({ storage }) => (storage.isFailing = !storage.isFailing),
};

class RandomRide {
  model = new RideModel();

  constructor(fixture) {
    this.attachFixture(fixture);
  }

  attachFixture(fixture) {
    this.fixture = fixture;
    this.updateModel = followRidingTime(this.model, fixture);
  }

  async passTime(durationMs) {
    await this.fixture.clock.advance(durationMs);
    this.updateModel();
  }

  async restartApp() {
    if (this.fixture.storage.isFailing || this.fixture.getRide().hasStorageFailure) {
      this.fixture.storage.isFailing = false;
      await this.passTime(2000);
    }
    expect(this.fixture.trainer.overlapCount).toBe(0);
    this.attachFixture(await relaunchApp(this.fixture, 5000));
    // Only the second in progress is lost.
    this.model.timerMs -= this.model.timerMs % 1000;
    this.fixture.controller.recoverRide();
    if (!this.model.isPausedByRider) this.fixture.controller.resumeRide();
  }

  getExpectedMode() {
    if (this.model.isPausedByRider) return { kind: 'released' };
    return this.model.isErgEnabled
      ? { kind: 'erg', targetPowerW: this.model.getTarget() }
      : { kind: 'flat_road' };
  }

  async expectConvergence() {
    const { trainer, getRide } = this.fixture;
    trainer.setInRange(true);
    const getActual = () => [trainer.appliedMode, getRide().status];
    const getExpected = () => [
      this.getExpectedMode(),
      this.model.isPausedByRider ? 'paused' : 'riding',
    ];
    for (
      let waitedMs = 0;
      waitedMs < CONVERGENCE_TIMEOUT_MS && !isDeepStrictEqual(getActual(), getExpected());
      waitedMs += 500
    ) {
      await this.passTime(500);
    }
    expect(getActual()).toEqual(getExpected());
    expect(trainer.overlapCount).toBe(0);
  }

  async expectEverySecondSaved() {
    const { controller, repository, storage } = this.fixture;
    storage.isFailing = false;
    await controller.saveRide();
    const [{ id }] = (await repository.listRides()).rides;
    const { samples } = await repository.getRide(id);
    expect(samples.map(({ targetPowerW }) => targetPowerW)).toEqual(this.model.targetsW);
  }
}

const stepArbitrary = fc.record({
  delayMs: fc.oneof(fc.nat(200), fc.nat(6000)),
  name: fc.constantFrom(...Object.keys(ACTIONS), 'restartApp', 'expectConvergence'),
});

it(
  'converges, never overlaps procedures and saves each second once in random rides',
  { timeout: 240_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 6, maxLength: 16 }),
      async (steps) => {
        const ride = new RandomRide(await startRideFixture({ program: PROGRAM }));
        for (const { delayMs, name } of steps) {
          await ride.passTime(delayMs);
          await (name in ACTIONS ? ACTIONS[name](ride.fixture, ride.model) : ride[name]());
        }
        await ride.expectConvergence();
        await ride.expectEverySecondSaved();
        ride.fixture.database.close();
      },
    );
    await fc.assert(property, { seed: 1, numRuns: RIDE_COUNT });
  },
);
