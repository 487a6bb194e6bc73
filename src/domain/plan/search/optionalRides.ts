import { findMinBy } from '../aggregation';
import { MIN_DAY_MINUTES } from '../availability';
import { listCandidates, type Candidate } from '../catalog';
import { isPending, type PlanItem } from '../planItem';
import { calculateBudget } from '../week/budget';
import { RECOVERY_FORM } from '../week/fatigue';
import { collectRecentWorkoutIds } from '../week/recentWorkouts';
import {
  findMainItem,
  findVacatingItem,
  getItemDay,
  isHardDay,
  isPendingWorkout,
  removeItems,
  type Week,
  type WeekDay,
} from '../week/week';
import { appendItem, createWorkoutDraft } from '../week/weekItems';

const MIN_OPTIONAL_RIDE_FORM = -10;
const MAX_OPTIONAL_RIDE_TSS = 90;
const MAX_OPTIONAL_RIDE_INTENSITY_FACTOR = 0.68;
const OPTIONAL_RIDE_TARGET_FRACTION = 0.2;
/** In TSS, like the distance from the ride's full size with which they are compared. */
const PLACEMENT_COSTS = { secondRideOfDay: 8, repeatedWorkout: 20, dayBeforeIntensity: 5 };

/** Returns the minutes that `day` has for optional zone 2. The week's last rest day has none. */
function getSpareMinutes(week: Week, day: WeekDay): number {
  if (day.isAfterRace || day.isBeforeRace || findVacatingItem(week, day.date)) return 0;
  const item = findMainItem(week, day.date);
  if (item) return item.category === 'z2' ? day.minutes - item.durationSec / 60 : 0;
  const hasOtherRestDay = week.days.some((other) => {
    const otherItem = findMainItem(week, other.date);
    return other !== day && other.rides.length === 0 && !(otherItem && isPending(otherItem));
  });
  return hasOtherRestDay ? day.minutes : 0;
}

function isRecoveryDay(week: Week, day: WeekDay): boolean {
  const isUseful = day.isBeforeRace || isHardDay(week, day.index - 1);
  return isUseful && day.minutes > 0 && !findMainItem(week, day.date);
}

function addOptionalRide(week: Week, day: WeekDay, candidate: Candidate): Week {
  const draft = { ...createWorkoutDraft(day.date, candidate), isOptional: true };
  return { ...week, items: appendItem(week, week.items, draft) };
}

function offerEndurance(week: Week, days: readonly WeekDay[]): Week {
  const maxTss = Math.min(MAX_OPTIONAL_RIDE_TSS, week.targetTss * OPTIONAL_RIDE_TARGET_FRACTION);
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const scoreCandidate = ({ workoutId, targetTss, intensityFactor }: Candidate) =>
    targetTss > maxTss || intensityFactor > MAX_OPTIONAL_RIDE_INTENSITY_FACTOR
      ? Infinity
      : maxTss -
        targetTss +
        Number(recentWorkoutIds.has(workoutId)) * PLACEMENT_COSTS.repeatedWorkout;

  const offers = days.flatMap((day) => {
    const candidate = findMinBy(listCandidates('z2', getSpareMinutes(week, day)), scoreCandidate);
    if (!candidate) return [];
    const nextDay = week.days[day.index + 1];
    const isBeforeHardDay = nextDay && findMainItem(week, nextDay.date)?.isHard;
    const cost =
      scoreCandidate(candidate) +
      (findMainItem(week, day.date) ? PLACEMENT_COSTS.secondRideOfDay : 0) +
      (isBeforeHardDay ? PLACEMENT_COSTS.dayBeforeIntensity : 0);
    return { day, candidate, cost };
  });
  // Of equal days the latest is best: by then the rider knows how the week's hard days went.
  const offer = findMinBy(offers.reverse(), ({ cost }) => cost);
  return offer ? addOptionalRide(week, offer.day, offer.candidate) : week;
}

function offerRecovery(week: Week, day: WeekDay): Week {
  if (!isRecoveryDay(week, day) || week.items.some(({ date }) => date === day.date)) return week;
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const candidate = findMinBy(listCandidates('recovery', MIN_DAY_MINUTES), ({ workoutId }) =>
    Number(recentWorkoutIds.has(workoutId)),
  )!;
  return addOptionalRide(week, day, candidate);
}

/**
 * Offers one optional zone 2 ride in a normal week, or optional recovery rides once events or
 * extra riding have used up the target, and withdraws offers that no longer suit the week.
 */
export function updateOptionalRides(initialWeek: Week): Week {
  const { today, form, days, targetTss } = initialWeek;
  const { eventTss, surplusTss } = calculateBudget(initialWeek);
  const isTargetUsedUp =
    eventTss >= targetTss || (surplusTss > 0 && !initialWeek.items.some(isPendingWorkout));
  const allowsEndurance =
    !isTargetUsedUp &&
    surplusTss === 0 &&
    days.every(
      (day) => day.date < today || (day.phase === 'build' && day.timeOffCause !== 'illness'),
    );
  const isFresh = form >= MIN_OPTIONAL_RIDE_FORM;

  function isWithdrawn(item: PlanItem): boolean {
    if (!item.isOptional || !isPending(item) || item.date < today) return false;
    const day = getItemDay(initialWeek, item);
    if (item.category === 'recovery') return !isTargetUsedUp || !isRecoveryDay(initialWeek, day);
    const hasTime = item.durationSec <= getSpareMinutes(initialWeek, day) * 60;
    return !allowsEndurance || !hasTime || (item.date === today && form < RECOVERY_FORM);
  }

  const week = removeItems(initialWeek, initialWeek.items.filter(isWithdrawn));
  const remainingDays = days.filter(({ date, rides }) => date >= today && rides.length === 0);
  if (isTargetUsedUp) return remainingDays.reduce(offerRecovery, week);
  const isOffered = week.items.some(({ isOptional, category }) => isOptional && category === 'z2');
  return allowsEndurance && isFresh && !isOffered ? offerEndurance(week, remainingDays) : week;
}
