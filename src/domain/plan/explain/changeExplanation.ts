import { formatMinutes } from '../../units';
import { CATEGORY_LABELS, type WorkoutCategory } from '../../workout/workout';
import type { PlanItem } from '../planItem';
import { getDayName } from '../week/dayRules';
import { findMainItem, type Week, type WeekDay } from '../week/week';

const MAX_PHRASE_COUNT = 3;
const REST_CHANGE = { singular: 'now a rest day', plural: 'now rest days' };

/** Returns the category's label as it is written inside a sentence. */
export function formatCategory(category: WorkoutCategory): string {
  return category === 'vo2max' ? CATEGORY_LABELS.vo2max : CATEGORY_LABELS[category].toLowerCase();
}

export function joinPhrases(phrases: readonly string[], conjunction: 'and' | 'or'): string {
  const leadingText = phrases.slice(0, -1).join(', ');
  return [leadingText, phrases.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Completes "Friday is …". */
function describeDayChange(
  { rides }: WeekDay,
  before: PlanItem | undefined,
  after: PlanItem | undefined,
): string | null {
  if (!after) {
    if (!before) return null;
    return rides.length > 0 ? 'covered by your own riding' : REST_CHANGE.singular;
  }
  if (after.category === null) return null;
  if (after.category !== before?.category) return `now ${formatCategory(after.category)}`;
  if (after.durationSec !== before.durationSec) {
    const direction = after.durationSec < before.durationSec ? 'down' : 'up';
    return `${direction} to ${formatMinutes(after.durationSec)}`;
  }
  if (after.workoutId === before.workoutId) return null;
  if (after.targetTss === before.targetTss) return `now ${after.name}`;
  return after.targetTss < before.targetTss ? 'a little easier' : 'a little harder';
}

function formatChange(dayNames: readonly string[], change: string): string {
  if (dayNames.length === 1) return `${dayNames[0]} is ${change}`;
  return `${joinPhrases(dayNames, 'and')} are ${change === REST_CHANGE.singular ? REST_CHANGE.plural : change}`;
}

/** Returns one sentence on how the remaining workouts changed, or null if none did. */
export function explainChange(
  previous: { items: readonly PlanItem[] },
  week: Week,
  clause: string,
): string | null {
  const dayNamesByChange = new Map<string, string[]>();
  for (const day of week.days.filter(({ date }) => date >= week.today)) {
    const change = describeDayChange(
      day,
      findMainItem(previous, day.date),
      findMainItem(week, day.date),
    );
    if (change)
      dayNamesByChange.set(change, [
        ...(dayNamesByChange.get(change) ?? []),
        getDayName(day.index),
      ]);
  }
  const phrases = Array.from(dayNamesByChange, ([change, dayNames]) =>
    formatChange(dayNames, change),
  );
  if (phrases.length === 0) return null;
  const summary =
    phrases.length > MAX_PHRASE_COUNT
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
