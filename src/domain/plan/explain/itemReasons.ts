import { getWeekdayName } from '../../calendar';
import type { WorkoutCategory } from '../../workout/workout';
import { findItemCandidate, isEasyCategory } from '../catalog';
import type { PlanItem } from '../planItem';
import { calculateProgression, getLevelStep, type WorkoutOutcome } from '../progression';
import { isSubstituted } from '../rideMatching';
import { MIN_LONG_DAY_MINUTES } from '../search/searchSpace';
import { getDayName, getMaxMinutes } from '../week/dayRules';
import { isFatiguedDay } from '../week/fatigue';
import type { Phase } from '../week/phase';
import { findMainItem, getItemDay, isHardDay, type Week, type WeekDay } from '../week/week';

const CATEGORY_PURPOSES: Record<WorkoutCategory, string> = {
  recovery: 'A gentle spin that helps you absorb the training.',
  z2: 'Steady zone 2 builds your aerobic base with little fatigue.',
  sweet_spot: 'Sweet spot builds sustained power without the cost of a hard day.',
  threshold: 'Threshold work raises the power you can hold for an hour.',
  vo2max: 'VO2max efforts lift your aerobic ceiling.',
  intervals: 'Short, sharp efforts train you to surge and recover.',
};

const OUTCOME_CLAUSES: Record<WorkoutOutcome, string> = {
  easy: 'which you rated easy',
  moderate: 'which you rated moderate',
  unrated: 'which you completed',
  hard: 'which you rated hard',
  maximal: 'which took everything you had',
  turned_down: 'which you turned down',
  abandoned: 'which you did not finish',
};

const EASY_RIDE_PHASE_REASONS: Partial<Record<Phase, string>> = {
  reduced: 'Shorter than usual, so that this week’s rest turns into fitness.',
  taper: 'Shorter than usual as you taper for your priority race.',
  race_week: 'Keeps your legs turning while you freshen up for your priority race.',
  after_priority_race: 'Easy riding while you recover from your priority race.',
  after_illness: 'An easy return after illness: stop if you feel unwell.',
  after_break: 'Easy riding to rebuild the habit after your break.',
};

const INTENSE_RIDE_PHASE_REASONS: Partial<Record<Phase, string>> = {
  reduced: 'A little intensity keeps your legs awake in a reduced week.',
  taper: 'Your taper keeps the intensity and cuts the amount.',
  race_week: 'A short, sharp reminder of race pace that leaves no fatigue.',
};

/** Returns, for example, `after Tuesday’s hard day`, or null with no hard day next to `day`. */
export function describeHardNeighbours(week: Week, { index }: WeekDay): string | null {
  const isAfterHardDay = isHardDay(week, index - 1);
  const isBeforeHardDay = isHardDay(week, index + 1);
  if (isAfterHardDay && isBeforeHardDay) return 'between two hard days';
  if (isAfterHardDay) return `after ${getDayName(index - 1)}’s hard day`;
  return isBeforeHardDay ? `before ${getDayName(index + 1)}’s hard day` : null;
}

function explainEvent(item: PlanItem, { event }: WeekDay): string {
  if (event?.isPriority) return 'Your priority race: the taper leads here.';
  if (item.kind === 'race') return 'Race day: the week is built around it.';
  return item.isHard
    ? 'Your group ride counts as one of the week’s hard days.'
    : 'Your easy group ride counts as endurance riding.';
}

function explainOptionalRide(week: Week, item: PlanItem): string {
  if (item.category === 'recovery') return 'Spin gently if it helps your legs; rest is as good.';
  return findMainItem(week, item.date)
    ? 'Add it to the day’s ride if you feel fresh: it builds fitness faster.'
    : 'Extra zone 2 if you feel fresh: it builds fitness faster.';
}

function explainIntenseWorkout(week: Week, item: PlanItem, category: WorkoutCategory): string {
  const { latest } = calculateProgression(week, category);
  const level = findItemCandidate(item)?.level;
  if (!latest || level === undefined) return CATEGORY_PURPOSES[category];
  const step = getLevelStep(latest.outcome);
  const levelChange = level - latest.workout.level;
  const reference = `${latest.workout.name}, ${OUTCOME_CLAUSES[latest.outcome]}`;
  if (step > 0 && levelChange > 0) return `A step up from ${reference}.`;
  if (step < 0 && levelChange < 0) return `A step back from ${reference}.`;
  if (step === 0 && Math.abs(levelChange) <= 0.5) return `Holds the level of ${reference}.`;
  return CATEGORY_PURPOSES[category];
}

function isLongRide(week: Week, item: PlanItem, day: WeekDay): boolean {
  return (
    item.category === 'z2' &&
    item.durationSec >= 3600 &&
    getMaxMinutes(day) >= MIN_LONG_DAY_MINUTES &&
    week.items.every(
      (other) => other === item || other.isOptional || other.durationSec < item.durationSec,
    )
  );
}

function explainEasyWorkout(week: Week, item: PlanItem, day: WeekDay): string {
  if (day.isAfterRace) return `A gentle spin to recover from ${getDayName(day.index - 1)}’s race.`;
  if (day.isBeforeRace)
    return `Short and easy, for fresh legs in ${getDayName(day.index + 1)}’s race.`;
  const phaseReason = EASY_RIDE_PHASE_REASONS[day.phase];
  if (phaseReason) return phaseReason;
  if (isLongRide(week, item, day)) {
    return week.days.every((other) => other === day || other.minutes < day.minutes)
      ? 'Your long ride, on the day you have the most time.'
      : 'Your long ride: time in zone 2 builds endurance.';
  }
  if (isFatiguedDay(week, day)) return 'You are carrying a lot of fatigue, so keep this one easy.';
  const neighbours = describeHardNeighbours(week, day);
  if (!neighbours) return CATEGORY_PURPOSES[item.category!];
  return `${item.category === 'z2' ? 'Easy aerobic riding' : 'A gentle spin'} ${neighbours}.`;
}

/** Returns the one-line reason of an item that is not done. */
export function explainItem(week: Week, item: PlanItem): string {
  const day = getItemDay(week, item);
  const { category } = item;
  if (category === null) return explainEvent(item, day);
  if (item.isOptional) return explainOptionalRide(week, item);
  if (isSubstituted(item, week.items, day.rides)) {
    return 'Your own ride covered this day’s load. No need to do both.';
  }
  if (item.isPinned) return `Your choice. ${CATEGORY_PURPOSES[category]}`;
  if (isEasyCategory(category)) return explainEasyWorkout(week, item, day);

  const makeUp = week.makeUps.find(({ displacedItem }) => displacedItem.id === item.id);
  const missedItem = week.items.find(({ id }) => id === makeUp?.missedItemId);
  if (missedItem)
    return `Takes the place of the hard day you missed on ${getWeekdayName(missedItem.date)}.`;
  return INTENSE_RIDE_PHASE_REASONS[day.phase] ?? explainIntenseWorkout(week, item, category);
}
