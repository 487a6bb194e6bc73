import type { LocalDate } from '../../calendar';
import type { PlanItem } from '../planItem';
import type { PlanRide } from '../rideMatching';
import type { Schedule } from '../schedule';
import { PHASE_RULES, type DateRange } from './phase';

export const MIN_TARGET_CTL = 15;
const WEEKLY_RAMP_FACTOR = 1.05;
const TARGET_TOLERANCE = { tss: 15, fraction: 0.05 };

/** Everything that a week is planned from. */
export interface WeekInput extends Schedule {
  /** A Monday. */
  weekStartDate: LocalDate;
  /** At the end of the Sunday before `weekStartDate`. */
  ctl: number;
  today: LocalDate;
  /** At the end of the day before `today`. */
  form: number;
  /** The day on which the week was first planned. */
  firstPlannedDate: LocalDate;
  /** Recent rides up to `today`, in date order. */
  rides: readonly PlanRide[];
  /** The items of the preceding three weeks. */
  earlierItems: readonly PlanItem[];
  /** The easy days that follow a break. */
  returnPeriod: DateRange | null;
  isReduced: boolean;
  ftpW: number | null;
  /** A UUID that distinguishes this rider's item ids from other riders'. */
  idNamespace: string;
}

export function calculateTargetTss(ctl: number, isReduced = false): number {
  const targetTss = Math.max(ctl, MIN_TARGET_CTL) * 7 * WEEKLY_RAMP_FACTOR;
  return isReduced ? targetTss * PHASE_RULES.reduced.loadFactor : targetTss;
}

/** A week that is at most this far below `targetTss` meets it. */
export function calculateToleranceTss(targetTss: number): number {
  return Math.max(TARGET_TOLERANCE.tss, targetTss * TARGET_TOLERANCE.fraction);
}
