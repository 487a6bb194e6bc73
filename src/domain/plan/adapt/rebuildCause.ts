import { getWeekdayName } from '../../calendar';
import { PHASE_CLAUSES } from '../explain/weekNotices';
import type { RebuildMode } from '../search/searchSpace';
import { calculateBudget } from '../week/budget';
import {
  findAdjacentHardIndex,
  findViolation,
  getDayName,
  MAX_HARD_DAY_COUNT,
} from '../week/dayRules';
import { countHardDays, getItemDay, isPendingWorkout, type Week } from '../week/week';
import { calculateToleranceTss } from '../week/weekInput';
import {
  createSnapshots,
  listNewlyMissedWorkouts,
  type DaySnapshot,
  type StoredWeek,
} from './storedWeek';

/** Beyond either limit the previous workouts no longer suit the week. */
const MAX_MINOR_TARGET_CHANGE = 0.1;
const MAX_MINOR_CHANGED_DAY_COUNT = 2;
/** Below this surplus, a hard ride's intensity explains a change better than its load does. */
const MIN_MAJOR_SURPLUS_TSS = 50;

interface RebuildCause {
  /** Completes "Friday is now zone 2: …". */
  clause: string;
  mode: RebuildMode;
}

interface DayComparison {
  index: number;
  before: DaySnapshot;
  after: DaySnapshot;
}

function findTargetCause(stored: StoredWeek, week: Week): RebuildCause | null {
  if (Math.floor(stored.targetTss) === Math.floor(week.targetTss)) return null;
  if (stored.ctl === week.ctl) {
    return { clause: PHASE_CLAUSES[week.isReduced ? 'reduced' : 'build'], mode: 'replace' };
  }
  const isMinor = Math.abs(week.targetTss / stored.targetTss - 1) <= MAX_MINOR_TARGET_CHANGE;
  return {
    clause: `your weekly target is now ${Math.round(week.targetTss)} TSS`,
    mode: isMinor ? 'adjust' : 'replace',
  };
}

function findScheduleCause(days: readonly DayComparison[]): RebuildCause | null {
  const changedDays = days.filter(({ before, after }) =>
    (
      ['minutes', 'eventTss', 'isEventHard', 'timeOffCause', 'phase', 'isRaceAdjacent'] as const
    ).some((field) => before[field] !== after[field]),
  );
  if (changedDays.length === 0) return null;
  const newPhase = changedDays.find(({ before, after }) => before.phase !== after.phase)?.after
    .phase;
  if (newPhase) return { clause: PHASE_CLAUSES[newPhase], mode: 'replace' };
  if (changedDays.some(({ before, after }) => after.timeOffCause && !before.timeOffCause)) {
    return { clause: 'you are taking time off', mode: 'adjust' };
  }
  const [eventDay, secondEventDay] = changedDays.filter(
    ({ before, after }) => after.eventName && !before.eventName,
  );
  const clause =
    eventDay && !secondEventDay
      ? `you added ${eventDay.after.eventName} on ${getDayName(eventDay.index)}`
      : 'your availability changed';
  return { clause, mode: changedDays.length <= MAX_MINOR_CHANGED_DAY_COUNT ? 'adjust' : 'replace' };
}

/** Workouts that were shortened for the removed ride's surplus are not kept. */
function findRemovedRideCause(days: readonly DayComparison[]): RebuildCause | null {
  const day = days.find(
    ({ before, after }) =>
      after.rideCount < before.rideCount && (before.surplusTss > 0 || before.hasHardEffort),
  );
  if (!day) return null;
  return {
    clause: `you removed ${getDayName(day.index)}’s ride`,
    mode: day.before.surplusTss === 0 ? 'adjust' : 'replace',
  };
}

/** A missed workout offsets earlier extra riding, which releases the load that was cut for it. */
function findReleasedLoadCause(stored: StoredWeek, week: Week): RebuildCause | null {
  const [missedItem] = listNewlyMissedWorkouts(stored, week);
  if (!missedItem || week.days.every(({ surplusTss }) => surplusTss === 0)) return null;
  if (calculateBudget(week).freeTss <= calculateToleranceTss(week.targetTss)) return null;
  return {
    clause: `your extra riding made up for ${getWeekdayName(missedItem.date)}’s missed workout`,
    mode: 'adjust',
  };
}

/** Returns what has made the remaining workouts break a rule, or null if they break none. */
function findViolationClause(week: Week, days: readonly DayComparison[]): string | null {
  const workouts = week.items.filter(isPendingWorkout);
  const invalidItem = workouts.find((item) => findViolation(week, getItemDay(week, item), item));
  const hasExtraHardDay =
    countHardDays(week) > MAX_HARD_DAY_COUNT &&
    workouts.some((item) => item.isHard && !item.isPinned);
  const isOverBudget = workouts.length > 0 && calculateBudget(week).freeTss < 0;
  if (!invalidItem && !hasExtraHardDay && !isOverBudget) return null;

  const hardIndex = invalidItem?.isHard
    ? findAdjacentHardIndex(week, getItemDay(week, invalidItem))
    : undefined;
  const surplusDay = days.find(({ before, after }) => after.surplusTss > before.surplusTss);
  const isSurplusMainCause =
    (surplusDay?.after.surplusTss ?? 0) >= MIN_MAJOR_SURPLUS_TSS ||
    (!invalidItem && !hasExtraHardDay);
  if (surplusDay && isSurplusMainCause) {
    const { rideCount, surplusTss } = surplusDay.after;
    return `${getDayName(surplusDay.index)}’s ${rideCount > 1 ? 'rides were' : 'ride was'} ${surplusTss} TSS above plan`;
  }
  if (hardIndex !== undefined) return `${getDayName(hardIndex)} turned into a hard day`;
  if (invalidItem) return 'your availability changed';
  return hasExtraHardDay
    ? 'the week already has two hard days'
    : 'the week has to stay within its target';
}

/** Returns why the remaining days must be planned again, or null if the stored plan still holds. */
export function findRebuildCause(stored: StoredWeek, week: Week): RebuildCause | null {
  const days = createSnapshots(week).map((after, index) => ({
    index,
    before: stored.snapshots[index]!,
    after,
  }));
  const remainingDays = days.filter(({ index }) => week.days[index]!.date >= week.today);
  const cause =
    findTargetCause(stored, week) ??
    findScheduleCause(remainingDays) ??
    findRemovedRideCause(days) ??
    findReleasedLoadCause(stored, week);
  if (cause) return cause;
  const clause = findViolationClause(week, days);
  return clause ? { clause, mode: 'reduce' } : null;
}
