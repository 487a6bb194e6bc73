import { sumBy, sumTargetTss } from '../aggregation';
import type { PlanItem } from '../planItem';
import { PHASE_RULES } from './phase';
import { getItemDay, type Week, type WeekDay } from './week';
import { calculateTargetTss } from './weekInput';

/** What a minute holds in a week of two hard days and zone 2. */
const TYPICAL_TSS_PER_MINUTE = 0.9;

/** Where the target goes. Load that is lost is never moved to other days. */
export interface Budget {
  eventTss: number;
  /** Removed by a taper, a reduced week or an easy return. */
  phaseCutTss: number;
  /** The share of the days off, and of the days before the week was first planned. */
  absentTss: number;
  missedTss: number;
  /** Ridden beyond the plan, less what makes up for absent and missed days. */
  surplusTss: number;
  /** What further workouts may add to the week's items; negative when they are over budget. */
  freeTss: number;
  /** The workouts' load as a share of a normal week's. */
  workoutScale: number;
}

export function calculateScheduledTss(items: readonly PlanItem[]): number {
  return sumTargetTss(items.filter(({ isOptional, status }) => !isOptional && status !== 'missed'));
}

export function calculateBudget(week: Week): Budget {
  const { days, items, targetTss } = week;
  const isAbsent = (day: WeekDay) => day.timeOffCause !== null || day.date < week.firstPlannedDate;
  const getMinutes = (day: WeekDay) => day.minutes + day.cancelledMinutes;
  const getWeight = (day: WeekDay) => getMinutes(day) * PHASE_RULES[day.phase].loadFactor;
  const totalMinutes = sumBy(days, getMinutes);
  const totalWeight = sumBy(days, getWeight);
  const loadFactor = totalMinutes > 0 ? totalWeight / totalMinutes : 1;
  const absentShare = totalMinutes > 0 ? sumBy(days.filter(isAbsent), getWeight) / totalWeight : 0;

  const events = items.filter(({ locked }) => locked);
  const eventTss = sumTargetTss(events);
  const remainderTss = Math.max(0, targetTss - eventTss);
  // An easy phase is a share of what the rider normally rides, which time may hold below the
  // target. The priority race comes on top of its taper.
  const ordinaryEventTss =
    eventTss - sumBy(days, ({ event }) => (event?.isPriority ? event.tss : 0));
  const normalTss = Math.min(
    calculateTargetTss(week.ctl),
    eventTss + totalMinutes * TYPICAL_TSS_PER_MINUTE,
  );
  const phaseTss =
    loadFactor < 1 ? Math.max(0, normalTss * loadFactor - ordinaryEventTss) : Infinity;
  const workoutTss = Math.min(remainderTss, phaseTss);

  const workouts = items.filter(({ locked }) => !locked);
  const absentTss = workoutTss * absentShare;
  const missedWorkoutTss = Math.max(
    0,
    sumTargetTss(
      workouts.filter((item) => item.status === 'missed' && !isAbsent(getItemDay(week, item))),
    ) - sumBy(week.makeUps, ({ addedTss }) => addedTss),
  );
  const missedTss = missedWorkoutTss + eventTss - calculateScheduledTss(events);
  const surplusTss = Math.max(0, sumBy(days, (day) => day.surplusTss) - absentTss - missedTss);
  const usedTss = calculateScheduledTss(workouts) + absentTss + missedWorkoutTss + surplusTss;

  return {
    eventTss,
    phaseCutTss: remainderTss - workoutTss,
    absentTss,
    missedTss,
    surplusTss,
    freeTss: Math.floor(workoutTss - usedTss),
    workoutScale: workoutTss && workoutTss / (calculateTargetTss(week.ctl) - eventTss),
  };
}
