import { countDaysBetween, getWeekStartDate, shiftDate, type LocalDate } from '../calendar';
import type { LoadDay } from './loadDay';

export const FITNESS_TIME_CONSTANT_DAYS = 42;
const FATIGUE_TIME_CONSTANT_DAYS = 7;
const ESTIMATED_TSS_PER_HOUR = 50;

export interface DailyTss {
  date: LocalDate;
  tss: number;
}

/** The rider's answer, given on `date`, about recent training. */
export interface FitnessEstimate {
  weeklyHours: number;
  date: LocalDate;
}

export interface LoadHistory {
  /** `date` must not be after the history's end date. Before the first ride every figure is 0. */
  getLoadDay: (date: LocalDate) => LoadDay;
  /** The estimate raised CTL less than one fitness time constant before the end date. */
  isEstimated: boolean;
}

const advanceCtl = (ctl: number, tss: number) => ctl + (tss - ctl) / FITNESS_TIME_CONSTANT_DAYS;
const advanceAtl = (atl: number, tss: number) => atl + (tss - atl) / FATIGUE_TIME_CONSTANT_DAYS;

function createLoadDay(date: LocalDate, tss = 0, ctl = 0, atl = 0): LoadDay {
  return { date, tss, ctl, atl, tsb: ctl - atl };
}

/** Returns the day after `loadDay`, with `tss` ridden on it. */
export function advanceLoadDay(loadDay: LoadDay, tss: number): LoadDay {
  const { date, ctl, atl } = loadDay;
  return createLoadDay(shiftDate(date, 1), tss, advanceCtl(ctl, tss), advanceAtl(atl, tss));
}

/**
 * `dailyTss` is in date order; entries of one date add up. The estimate is a lower bound on CTL and
 * ATL from the Sunday before its date to the day before it: it sets that week's target, and rides
 * imported later replace it instead of adding to it.
 */
export function calculateLoadHistory(
  dailyTss: readonly DailyTss[],
  estimate: FitnessEstimate | null,
  endDate: LocalDate,
): LoadHistory {
  const estimateDate = estimate?.date ?? endDate;
  const estimateStartDate = shiftDate(getWeekStartDate(estimateDate), -1);
  const firstRideDate = dailyTss[0]?.date ?? endDate;
  const startDate = firstRideDate < estimateStartDate ? firstRideDate : estimateStartDate;
  const getIndex = (date: LocalDate) => countDaysBetween(startDate, date);

  const estimatedLoad = ((estimate?.weeklyHours ?? 0) * ESTIMATED_TSS_PER_HOUR) / 7;
  const estimateStartIndex = getIndex(estimateStartDate);
  const estimateEndIndex = getIndex(estimateDate);
  const endIndex = getIndex(endDate);

  const tssValues = new Float64Array(endIndex + 1);
  const ctlValues = new Float64Array(endIndex + 1);
  const atlValues = new Float64Array(endIndex + 1);
  for (const { date, tss } of dailyTss) tssValues[getIndex(date)]! += tss;
  let [ctl, atl] = [0, 0];
  let isEstimated = false;
  for (let index = 0; index <= endIndex; index++) {
    ctl = advanceCtl(ctl, tssValues[index]!);
    atl = advanceAtl(atl, tssValues[index]!);
    if (index >= estimateStartIndex && index < estimateEndIndex && ctl < estimatedLoad) {
      ctl = estimatedLoad;
      atl = Math.max(atl, estimatedLoad);
      isEstimated = endIndex - index <= FITNESS_TIME_CONSTANT_DAYS;
    }
    ctlValues[index] = ctl;
    atlValues[index] = atl;
  }

  return {
    isEstimated,
    getLoadDay: (date) => {
      const index = getIndex(date);
      return createLoadDay(date, tssValues[index], ctlValues[index], atlValues[index]);
    },
  };
}
