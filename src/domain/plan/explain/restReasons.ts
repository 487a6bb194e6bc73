import { getWeekdayName } from '../../calendar';
import type { TimeOffCause } from '../availability';
import type { Budget } from '../week/budget';
import { getDayName } from '../week/dayRules';
import { isFatiguedDay } from '../week/fatigue';
import type { Phase } from '../week/phase';
import { findMainItem, findVacatingItem, type Week, type WeekDay } from '../week/week';
import { describeHardNeighbours } from './itemReasons';

const TIME_OFF_REASONS: Record<TimeOffCause, string> = {
  illness: 'Time off to get well.',
  travel: 'Time off for travel.',
  other: 'Time off.',
};

const PHASE_REST_REASONS: Partial<Record<Phase, string>> = {
  reduced: 'Extra recovery in a reduced week.',
  taper: 'Part of the taper for your priority race.',
  race_week: 'Saving your legs for your priority race.',
  after_priority_race: 'Recovery after your priority race.',
  after_illness: 'Time to get back to full health.',
  after_break: 'Recovery between rides as you ease back in.',
};

/** Returns why `day` has no required item. */
export function explainRestDay(week: Week, day: WeekDay, budget: Budget): string {
  if (day.timeOffCause) return TIME_OFF_REASONS[day.timeOffCause];
  if (day.isAfterRace) return `Recovery after ${getDayName(day.index - 1)}’s race.`;
  if (day.minutes === 0 && !day.event) {
    return day.isDated ? 'You took this day off.' : 'Not one of your riding days.';
  }
  if (day.date < week.firstPlannedDate) {
    return `This week’s plan starts on ${getWeekdayName(week.firstPlannedDate)}.`;
  }
  const movedItem = findVacatingItem(week, day.date);
  if (movedItem) return `You moved this day’s workout to ${getWeekdayName(movedItem.date)}.`;
  if (day.rides.length > 0) return 'Your own ride counts towards the week.';
  if (day.isBeforeRace) return `Fresh legs for ${getDayName(day.index + 1)}’s race.`;
  if (budget.eventTss >= week.targetTss) return 'Your events already fill this week’s target.';
  const phaseReason = PHASE_REST_REASONS[day.phase];
  if (phaseReason) return phaseReason;
  if (budget.surplusTss > 0) return 'You have ridden more than planned this week.';
  if (isFatiguedDay(week, day)) return 'You are carrying a lot of fatigue.';
  if (week.days.every((other) => other === day || findMainItem(week, other.date))) {
    return 'Your one full day off: this is when training turns into fitness.';
  }
  const neighbours = describeHardNeighbours(week, day);
  return neighbours ? `Recovery ${neighbours}.` : 'The other days cover this week’s training.';
}
