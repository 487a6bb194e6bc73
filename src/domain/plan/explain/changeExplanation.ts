import { formatMinutes } from '../../units';
import { CATEGORY_LABELS, type WorkoutCategory } from '../../workout/workout';
import type { PlanItem } from '../planItem';
import { getDayName } from '../week/dayRules';
import { findMainItem, type Week } from '../week/week';

const MAX_LISTED_DAY_COUNT = 3;

/** Returns the category's label as it is written inside a sentence. */
export function formatCategory(category: WorkoutCategory): string {
  return category === 'vo2max' ? CATEGORY_LABELS.vo2max : CATEGORY_LABELS[category].toLowerCase();
}

export function joinPhrases(phrases: readonly string[], conjunction: 'and' | 'or'): string {
  const leadingText = phrases.slice(0, -1).join(', ');
  return [leadingText, phrases.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

function describeWorkoutChange(before: PlanItem | undefined, after: PlanItem): string | null {
  if (after.category === null) return null;
  if (after.category !== before?.category) return `is now ${formatCategory(after.category)}`;
  if (after.durationSec !== before.durationSec) {
    const direction = after.durationSec < before.durationSec ? 'down' : 'up';
    return `is ${direction} to ${formatMinutes(after.durationSec)}`;
  }
  if (after.workoutId === before.workoutId) return null;
  if (after.targetTss === before.targetTss) return `is now ${after.name}`;
  return after.targetTss < before.targetTss ? 'is a little easier' : 'is a little harder';
}

/** Returns one sentence on how the remaining workouts changed, or null if none did. */
export function explainChange(
  previous: { items: readonly PlanItem[] },
  week: Week,
  clause: string,
): string | null {
  const phrases: string[] = [];
  const restDayNames: string[] = [];
  for (const { date, index, rides } of week.days.filter((day) => day.date >= week.today)) {
    const [before, after] = [findMainItem(previous, date), findMainItem(week, date)];
    const change = after ? describeWorkoutChange(before, after) : null;
    if (change) phrases.push(`${getDayName(index)} ${change}`);
    if (after || !before) continue;
    if (rides.length > 0) phrases.push(`${getDayName(index)} needs no more riding`);
    else restDayNames.push(getDayName(index));
  }
  if (restDayNames.length > 0) {
    const predicate = restDayNames.length > 1 ? 'are now rest days' : 'is now a rest day';
    phrases.push(`${joinPhrases(restDayNames, 'and')} ${predicate}`);
  }
  if (phrases.length === 0) return null;
  const summary =
    phrases.length > MAX_LISTED_DAY_COUNT
      ? 'The rest of the week is replanned'
      : joinPhrases(phrases, 'and');
  return `${summary}: ${clause}.`;
}

/** Returns one sentence on an optional zone 2 ride that appeared, moved or was withdrawn. */
export function explainOptionalRideChange(previous: { items: readonly PlanItem[] }, week: Week) {
  const [before, after] = [previous, week].map(({ items }) => {
    const item = items.find(({ isOptional, category }) => isOptional && category === 'z2');
    return week.days.find(({ date }) => date === item?.date);
  });
  if (after && after !== before) {
    return `${getDayName(after.index)} now has an optional ride: you have the time and the freshness for it.`;
  }
  return before && !after
    ? `${getDayName(before.index)}’s optional ride is withdrawn: it no longer fits your week.`
    : null;
}
