import { sumBy, sumTargetTss } from '../aggregation';
import { isPending, type PlanItem } from '../planItem';
import { sumRideTss } from '../rideMatching';
import { PHASE_RULES } from './phase';
import { findMainItem, getItemDay, type Week, type WeekDay } from './week';
import { calculateTargetTss } from './weekInput';

/** The average over a week of two hard days and zone 2. */
const TYPICAL_TSS_PER_MINUTE = 0.9;

/** A breakdown of the target. Load that is not ridden is never moved to other days. */
export interface Budget {
  eventTss: number;
  /** Removed by a taper, a reduced week or an easy return. */
  phaseReductionTss: number;
  /** The share of time off, and of the days before the week was first planned. */
  absentTss: number;
  /** Planned for the other days and not ridden, less what make-ups restore. */
  deficitTss: number;
  /** Ridden beyond the plan, less `absentTss` and `deficitTss`. */
  surplusTss: number;
  /** What further workouts may add to the week's items; negative when they are over budget. */
  freeTss: number;
  /** The workouts' load as a share of a normal week's. */
  workoutScale: number;
}

export function calculateScheduledTss(items: readonly PlanItem[]): number {
  return sumTargetTss(items.filter(({ isOptional, status }) => !isOptional && status !== 'missed'));
}

function getUsualMinutes({ minutes, cancelledMinutes }: WeekDay): number {
  return minutes + cancelledMinutes;
}

function sumLoadWeights(days: readonly WeekDay[]): number {
  return sumBy(days, (day) => getUsualMinutes(day) * PHASE_RULES[day.phase].loadFactor);
}

/**
 * Returns the workout TSS that the week's easy phases allow. It is a share of what the rider
 * normally rides, which time may keep below the target. A priority race does not count against it.
 */
function calculatePhaseLimitTss({ days, ctl }: Week, eventTss: number): number {
  const totalMinutes = sumBy(days, getUsualMinutes);
  const totalWeight = sumLoadWeights(days);
  if (totalWeight === totalMinutes) return Infinity;
  const priorityRaceTss = sumBy(days, ({ event }) => (event?.isPriority ? event.tss : 0));
  const normalTss = Math.min(
    calculateTargetTss(ctl),
    eventTss + totalMinutes * TYPICAL_TSS_PER_MINUTE,
  );
  return Math.max(0, (normalTss * totalWeight) / totalMinutes - eventTss + priorityRaceTss);
}

/** Returns the TSS by which the rides of `days` fall short of their done and missed items. */
function sumUnriddenTss({ items }: Week, days: readonly WeekDay[]): number {
  return sumBy(days, ({ date, rides, surplusTss }) => {
    const dueItems = items.filter(
      (item) => item.date === date && !item.isOptional && !isPending(item),
    );
    return Math.max(0, sumTargetTss(dueItems) - Math.round(sumRideTss(rides) - surplusTss));
  });
}

/** A day of time off whose item is done has already used its share of the target. */
function isAbsentDay(week: Week, { date, timeOffCause }: WeekDay): boolean {
  if (date < week.firstPlannedDate) return true;
  return timeOffCause !== null && findMainItem(week, date)?.status !== 'done';
}

export function calculateBudget(week: Week): Budget {
  const { days, items, targetTss } = week;
  const eventTss = sumTargetTss(items.filter(({ locked }) => locked));
  const remainderTss = Math.max(0, targetTss - eventTss);
  const workoutTss = Math.min(remainderTss, calculatePhaseLimitTss(week, eventTss));

  const absentDays = days.filter((day) => isAbsentDay(week, day));
  const presentDays = days.filter((day) => !absentDays.includes(day));
  const absentWorkoutTss = (workoutTss * sumLoadWeights(absentDays)) / (sumLoadWeights(days) || 1);
  const missedItems = items.filter(({ status }) => status === 'missed');
  const isOnAbsentDay = (item: PlanItem) => absentDays.includes(getItemDay(week, item));
  const absentTss =
    absentWorkoutTss +
    sumTargetTss(missedItems.filter((item) => item.locked && isOnAbsentDay(item)));

  const unriddenTss = sumUnriddenTss(week, presentDays);
  const makeUpTss = Math.min(
    unriddenTss,
    sumBy(week.makeUps, ({ addedTss }) => addedTss),
  );
  const deficitTss = unriddenTss - makeUpTss;
  const surplusTss = Math.max(0, sumBy(days, (day) => day.surplusTss) - absentTss - deficitTss);
  const allocatedTss =
    calculateScheduledTss(items.filter(({ locked }) => !locked)) +
    sumTargetTss(missedItems.filter((item) => !item.locked && !isOnAbsentDay(item))) -
    makeUpTss;

  return {
    eventTss,
    phaseReductionTss: remainderTss - workoutTss,
    absentTss,
    deficitTss,
    surplusTss,
    freeTss: Math.floor(workoutTss - allocatedTss - absentWorkoutTss - surplusTss),
    workoutScale: workoutTss && workoutTss / (calculateTargetTss(week.ctl) - eventTss),
  };
}
