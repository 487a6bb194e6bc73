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

function advanceAverages({ ctl, atl }: Pick<LoadDay, 'ctl' | 'atl'>, tss: number) {
  return {
    tss,
    ctl: ctl + (tss - ctl) / FITNESS_TIME_CONSTANT_DAYS,
    atl: atl + (tss - atl) / FATIGUE_TIME_CONSTANT_DAYS,
  };
}

/** Returns the day after `loadDay`, with `tss` ridden on it. */
export function advanceLoadDay(loadDay: LoadDay, tss: number): LoadDay {
  const { ctl, atl } = advanceAverages(loadDay, tss);
  return { date: shiftDate(loadDay.date, 1), tss, ctl, atl, tsb: ctl - atl };
}

/**
 * `dailyTss` is in date order, with one entry per date. The estimate is a lower bound on CTL and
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

  const tssByIndex = new Map(dailyTss.map(({ date, tss }) => [getIndex(date), tss]));
  const estimatedLoad = ((estimate?.weeklyHours ?? 0) * ESTIMATED_TSS_PER_HOUR) / 7;
  const estimateStartIndex = getIndex(estimateStartDate);
  const estimateEndIndex = getIndex(estimateDate);
  const endIndex = getIndex(endDate);

  const noLoad = { tss: 0, ctl: 0, atl: 0 };
  const loads: (typeof noLoad)[] = [];
  let isEstimated = false;
  for (let index = 0; index <= endIndex; index++) {
    const load = advanceAverages(loads.at(-1) ?? noLoad, tssByIndex.get(index) ?? 0);
    if (index >= estimateStartIndex && index < estimateEndIndex && load.ctl < estimatedLoad) {
      load.ctl = estimatedLoad;
      load.atl = Math.max(load.atl, estimatedLoad);
      isEstimated = endIndex - index <= FITNESS_TIME_CONSTANT_DAYS;
    }
    loads.push(load);
  }

  return {
    isEstimated,
    getLoadDay: (date) => {
      const load = loads[getIndex(date)] ?? noLoad;
      return { date, ...load, tsb: load.ctl - load.atl };
    },
  };
}
