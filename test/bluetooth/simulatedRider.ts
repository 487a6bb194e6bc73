import type { Clock } from '@/domain/clock';
import type { TrainerMode } from '@/domain/player/trainerMode';
import type { CrankData } from './frames';

const POWER_LAG_MS = 1200;
const HEART_RATE_LAG_MS = 25_000;
const FREE_POWERS_W = { flat_road: 150, released: 40 };
/** Power per cubed speed on a flat road, in W/(m/s)³. */
const DRAG_FACTOR = 0.25;

interface RiderSample extends CrankData {
  powerW: number;
  cadence: number;
  hr: number;
  speedMs: number;
  distanceM: number;
}

function approachValue(value: number, targetValue: number, elapsedMs: number, lagMs: number) {
  return targetValue + (value - targetValue) * Math.exp(-elapsedMs / lagMs);
}

/** The rider and drivetrain that every fake peripheral measures. The noise is seeded. */
export class SimulatedRider {
  /** 0 while the rider is not pedalling. */
  cadence = 90;
  powerScriptW: readonly number[] | null = null;
  private load: TrainerMode = { kind: 'flat_road' };
  private powerW = FREE_POWERS_W.flat_road;
  private hr = 96;
  private distanceM = 0;
  // The crank counter starts near its rollover, so that every ride crosses it.
  private crankRevolutions = 65_500;
  private lastRevolutionMs: number;
  private updatedMs: number;
  private randomState = 1;

  constructor(private readonly clock: Clock) {
    this.updatedMs = this.lastRevolutionMs = clock.getMonotonicMs();
  }

  setCadence(cadence: number) {
    this.advanceModel();
    this.cadence = cadence;
  }

  setPedalling(isPedalling: boolean) {
    this.setCadence(isPedalling ? 90 : 0);
  }

  /** Repeats exactly these values, one per second, whatever the load. Null ends the script. */
  scriptPower(powersW: readonly number[] | null) {
    this.advanceModel();
    this.powerScriptW = powersW;
  }

  setLoad(load: TrainerMode) {
    this.advanceModel();
    this.load = load;
  }

  takeSample(): RiderSample {
    this.advanceModel();
    const noisyPowerW = Math.round(this.powerW * (1 + 0.02 * this.generateNoise()));
    return {
      powerW: this.cadence && (this.getScriptedPower() ?? noisyPowerW),
      cadence: this.cadence && Math.round(this.cadence + 1.5 * this.generateNoise()),
      hr: Math.round(this.hr),
      speedMs: this.getSpeed(),
      distanceM: this.distanceM,
      revolutionCount: Math.floor(this.crankRevolutions),
      lastRevolutionMs: this.lastRevolutionMs,
    };
  }

  private getScriptedPower() {
    return this.powerScriptW?.[Math.floor(this.updatedMs / 1000) % this.powerScriptW.length];
  }

  private getSpeed() {
    return Math.cbrt(this.powerW / DRAG_FACTOR);
  }

  private getSteadyPower() {
    const { load } = this;
    const loadW = load.kind === 'erg' ? load.targetPowerW : FREE_POWERS_W[load.kind];
    // Below 60 rpm the rider's torque limits the power.
    return (this.getScriptedPower() ?? loadW) * Math.min(1, this.cadence / 60);
  }

  private advanceModel() {
    const nowMs = this.clock.getMonotonicMs();
    const elapsedMs = nowMs - this.updatedMs;
    this.updatedMs = nowMs;
    this.powerW = approachValue(this.powerW, this.getSteadyPower(), elapsedMs, POWER_LAG_MS);
    const steadyHr = Math.min(190, 78 + 0.36 * this.powerW);
    this.hr = approachValue(this.hr, steadyHr, elapsedMs, HEART_RATE_LAG_MS);
    this.distanceM += (this.getSpeed() * elapsedMs) / 1000;

    const previousCount = Math.floor(this.crankRevolutions);
    this.crankRevolutions += (this.cadence * elapsedMs) / 60_000;
    if (Math.floor(this.crankRevolutions) > previousCount) {
      this.lastRevolutionMs = nowMs - ((this.crankRevolutions % 1) * 60_000) / this.cadence;
    }
  }

  /** Returns a value from −1 to 1, from a Lehmer generator. */
  private generateNoise() {
    this.randomState = (this.randomState * 48_271) % 0x7fffffff;
    return (2 * this.randomState) / 0x7fffffff - 1;
  }
}
