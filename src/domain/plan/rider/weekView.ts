import { countDaysBetween, shiftDate, type LocalDate } from '../../calendar';
import type { CountedRide, PlanDay, PlanWeek } from '../../contract/plan';
import { findEditRefusal } from '../adapt/itemEdit';
import type { StoredWeek } from '../adapt/storedWeek';
import { sumTargetTss } from '../aggregation';
import { isPending, type PlanItem } from '../planItem';
import { listRemainingItems, matchRides, sumRoundedRideTss, type PlanRide } from '../rideMatching';
import { calculateScheduledTss } from '../week/budget';
import { calculateTargetTss, MIN_TARGET_CTL } from '../week/weekInput';
import { describeReducedWeek, listFtpNotices, needsWeeklyHours } from './advice';
import type { RiderPlan } from './riderPlan';

const MAX_MARKABLE_AGE_DAYS = 14;

export type ListedRide = Pick<
  PlanRide,
  'id' | 'localDate' | 'workoutName' | 'durationSec' | 'tss' | 'isTssEstimated'
>;

export function convertToCountedRide(ride: ListedRide): CountedRide {
  const { id, workoutName, durationSec, tss, isTssEstimated } = ride;
  return { id, name: workoutName, durationSec, tss: tss ?? 0, isTssEstimated };
}

export function canMarkRidden(item: PlanItem, today: LocalDate): boolean {
  const ageDays = countDaysBetween(item.date, today);
  return item.locked && item.status !== 'done' && ageDays >= 0 && ageDays <= MAX_MARKABLE_AGE_DAYS;
}

function isReplaced(item: PlanItem, rides: readonly PlanRide[]): boolean {
  if (item.locked || item.isOptional) return false;
  return rides.some(({ id, workoutId }) => id === item.rideId && workoutId !== item.workoutId);
}

function explainTarget({ ctl, reducedWeekAnswer }: StoredWeek, period: PlanWeek['period']): string {
  if (reducedWeekAnswer === 'accepted') {
    return `Your target is reduced from the usual ${Math.round(calculateTargetTss(ctl))} TSS.`;
  }
  if (ctl < MIN_TARGET_CTL) return 'This is a starting target. It grows as your fitness does.';
  const holdingTss = Math.round(ctl * 7);
  const fitness = `${period === 'next' ? 'expected' : 'Monday'} fitness of ${Math.round(ctl)}`;
  return `Holding your ${fitness} takes ${holdingTss} TSS a week. The target adds 5 % to build on it.`;
}

function createPlanDays(
  stored: StoredWeek,
  rides: readonly PlanRide[],
  plan: RiderPlan,
): PlanDay[] {
  const { today } = plan.data;
  // An optional ride that was left out disappears instead of becoming missed.
  const visibleItems = matchRides(stored.items, rides, today).filter(
    (item) => !(item.isOptional && isPending(item) && item.date < today),
  );
  return stored.restReasons.map((restReason, index) => {
    const date = shiftDate(stored.weekStartDate, index);
    const items = visibleItems
      .filter((item) => item.date === date)
      .map((item) => ({
        ...item,
        canEdit: stored === plan.storedWeek && findEditRefusal(item) === null,
        canMarkRidden: canMarkRidden(item, today),
        isReplaced: isReplaced(item, rides),
      }));
    return {
      date,
      items,
      restReason: items.length > 0 ? null : restReason,
      rides: rides.filter(({ localDate }) => localDate === date).map(convertToCountedRide),
    };
  });
}

interface WeekSource extends Pick<PlanWeek, 'previousWeekStartDate' | 'nextWeekStartDate'> {
  stored: StoredWeek;
  /** At least the week's own rides. */
  rides: readonly PlanRide[];
}

export function createPlanWeek(
  plan: RiderPlan,
  { stored, rides, ...adjacentWeeks }: WeekSource,
): PlanWeek {
  const { weekStartDate } = stored;
  const isCurrent = stored === plan.storedWeek;
  const period = isCurrent ? 'current' : weekStartDate > plan.data.today ? 'next' : 'past';
  const days = createPlanDays(stored, rides, plan);
  const items = days.flatMap((day) => day.items);
  return {
    weekStartDate,
    today: plan.data.today,
    period,
    ...adjacentWeeks,
    targetTss: Math.round(stored.targetTss),
    scheduledTss: calculateScheduledTss(items),
    remainingTss: sumTargetTss(listRemainingItems(items, rides)),
    doneTss: sumRoundedRideTss(days.flatMap((day) => day.rides)),
    targetReason: explainTarget(stored, period),
    days,
    notices:
      period === 'past' ? [] : [...stored.notices, ...(isCurrent ? listFtpNotices(plan) : [])],
    changes: stored.changes,
    reducedWeek: isCurrent ? describeReducedWeek(plan) : null,
    needsWeeklyHours: needsWeeklyHours(plan.data),
  };
}

export function createCurrentPlanWeek(plan: RiderPlan): PlanWeek {
  const { data, storedWeek } = plan;
  const previousWeek = data.storedWeeks.findLast(
    (week) => week.weekStartDate < storedWeek.weekStartDate,
  );
  return createPlanWeek(plan, {
    stored: storedWeek,
    rides: data.rides,
    previousWeekStartDate: previousWeek?.weekStartDate ?? null,
    nextWeekStartDate: shiftDate(storedWeek.weekStartDate, 7),
  });
}
