import { countDaysBetween, shiftDate } from '../../calendar';
import {
  LOAD_RANGE_DAY_COUNTS,
  type CountedRide,
  type LoadRange,
  type LoadResponse,
} from '../../contract/plan';
import { calculateFitnessScore, getBenchmarkBand } from '../../load/fitnessScore';
import type { LoadDay } from '../../load/loadDay';
import { advanceLoadDay } from '../../load/trainingLoad';
import { sumTargetTss } from '../aggregation';
import { listRemainingItems } from '../rideMatching';
import { previewNextWeek, type RiderPlan } from './riderPlan';
import { convertToCountedRide, type ListedRide } from './weekView';

/**
 * Two decimals make the compressed response a third smaller. Rounding down changes neither the
 * nearest integer nor whether a value is below a limit.
 */
const truncateLoad = (value: number) => Math.floor(value * 100) / 100;

function truncateLoadDay({ date, tss, ctl, atl, tsb }: LoadDay): LoadDay {
  return { date, tss, ctl: truncateLoad(ctl), atl: truncateLoad(atl), tsb: truncateLoad(tsb) };
}

function projectLoad(plan: RiderPlan): LoadDay[] {
  const { loadHistory, data } = plan;
  const nextWeek = previewNextWeek(plan);
  const items = listRemainingItems([...plan.storedWeek.items, ...nextWeek.items], data.rides);
  const endDate = shiftDate(nextWeek.weekStartDate, 6);
  const days = [loadHistory.getLoadDay(shiftDate(data.today, -1))];
  for (let date = data.today; date <= endDate; date = shiftDate(date, 1)) {
    const riddenTss = date === data.today ? loadHistory.getLoadDay(date).tss : 0;
    const plannedTss = sumTargetTss(items.filter((item) => item.date === date));
    days.push(advanceLoadDay(days.at(-1)!, riddenTss + plannedTss));
  }
  return days;
}

/** `rides` must cover the range. */
export function createLoadResponse(
  plan: RiderPlan,
  range: LoadRange,
  rides: readonly ListedRide[],
): LoadResponse {
  const { today } = plan.data;
  const { getLoadDay, isEstimated } = plan.loadHistory;
  // A day that has no ride yet would show a drop in fitness that the rider may still prevent.
  const current = getLoadDay(getLoadDay(today).tss > 0 ? today : shiftDate(today, -1));
  const score = calculateFitnessScore(current.ctl);
  const dayCount = LOAD_RANGE_DAY_COUNTS[range];
  const startDate = shiftDate(current.date, 1 - dayCount);
  const days = Array.from({ length: dayCount }, (_, index) => ({
    rides: [] as CountedRide[],
    ...truncateLoadDay(getLoadDay(shiftDate(startDate, index))),
  }));
  for (const ride of rides) {
    days[countDaysBetween(startDate, ride.localDate)]?.rides.push(convertToCountedRide(ride));
  }

  return {
    today,
    current: truncateLoadDay(current),
    score,
    band: getBenchmarkBand(score),
    isEstimated,
    days,
    projection: projectLoad(plan)
      .filter(({ date }) => date > current.date)
      .map(truncateLoadDay),
  };
}
