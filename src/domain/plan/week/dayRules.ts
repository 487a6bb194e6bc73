import { WEEKDAY_NAMES } from '../../calendar';
import { formatMinutes } from '../../units';
import { isEasyCategory, isHardCategory } from '../catalog';
import type { PlanItem } from '../planItem';
import { PHASE_RULES, type Phase } from './phase';
import { isHardDay, type Week, type WeekDay } from './week';

export const MAX_HARD_DAY_COUNT = 2;
const MAX_RACE_ADJACENT_MINUTES = 60;

const EASY_PHASE_PHRASES: Partial<Record<Phase, string>> = {
  reduced: 'in a reduced week',
  after_priority_race: 'while you recover from your priority race',
  after_illness: 'while you recover from illness',
  after_break: 'while you come back from your break',
};

/** `dayIndex` −1 is the previous Sunday and 7 is the next Monday. */
export function getDayName(dayIndex: number): string {
  return WEEKDAY_NAMES[(dayIndex + 7) % 7]!;
}

export function getMaxMinutes({ minutes, phase, isBeforeRace, isAfterRace }: WeekDay): number {
  const raceLimitMinutes = isBeforeRace || isAfterRace ? MAX_RACE_ADJACENT_MINUTES : Infinity;
  return Math.min(minutes, raceLimitMinutes, PHASE_RULES[phase].maxMinutes ?? Infinity);
}

/** Returns the index of a hard day next to `day`, the earlier one first. */
export function findAdjacentHardIndex(week: Week, { index }: WeekDay): number | undefined {
  return [index - 1, index + 1].find((adjacentIndex) => isHardDay(week, adjacentIndex));
}

/**
 * Returns the first rule that riding `workout` on `day` would break, in the rider's words, or null.
 * The search, make-ups, moves and swaps all place workouts through this check.
 */
export function findViolation(
  week: Week,
  day: WeekDay,
  { category, durationSec }: Pick<PlanItem, 'category' | 'durationSec'>,
): string | null {
  const dayName = getDayName(day.index);
  const isHard = isHardCategory(category);
  const isEasy = isEasyCategory(category);
  const { maxIntensity, maxMinutes = Infinity } = PHASE_RULES[day.phase];

  if (day.event) return `${dayName} is taken by ${day.event.name}.`;
  if (day.timeOffCause) return `${dayName} is part of your time off.`;
  if (day.minutes === 0) return `${dayName} is an off day.`;
  if (day.isAfterRace && category !== 'recovery') {
    return `${dayName} follows a race, so it is for recovery or rest.`;
  }
  if (isHard && day.hasHardEffort) return `${dayName} already has a hard ride.`;
  const hardIndex = isHard ? findAdjacentHardIndex(week, day) : undefined;
  if (hardIndex !== undefined) {
    return `${getDayName(hardIndex)} is a hard day, so this would make two in a row.`;
  }
  if (durationSec > day.minutes * 60) {
    return `${dayName} has ${day.minutes} min, and this takes ${formatMinutes(durationSec)}.`;
  }
  if (durationSec > maxMinutes * 60) {
    return `${dayName} stays short ${EASY_PHASE_PHRASES[day.phase]}.`;
  }
  if ((day.isBeforeRace && !isEasy) || durationSec > getMaxMinutes(day) * 60) {
    return `${dayName} is next to a race, so it stays short and easy.`;
  }
  if (day.isTwoDaysBeforePriorityRace && !isEasy) {
    return `${dayName} is too close to your priority race for this much intensity.`;
  }
  if ((isHard && maxIntensity !== 'hard') || (!isEasy && maxIntensity === 'endurance')) {
    return `${dayName} stays easy ${EASY_PHASE_PHRASES[day.phase]}.`;
  }
  return null;
}
