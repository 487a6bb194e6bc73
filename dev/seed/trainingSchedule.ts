import { countDaysBetween, getWeekdayIndex, type LocalDate } from '@/domain/calendar';
import type { WorkoutCategory } from '@/domain/workout/workout';
import { drawElement, type DrawNumber } from './random';

export interface IndoorRidePlan {
  category: WorkoutCategory;
  durationMin: number;
  /** The progression level to aim for, from 1 to 10. */
  level: number;
}

export interface OutdoorRidePlan {
  isGroupRide: boolean;
  durationMin: number;
}

const FIRST_MONDAY = '2001-01-01';
const WEEKS_PER_BLOCK = 4;
const MISSED_RIDE_PROBABILITY = 0.08;

/** Days without riding, as `MM-DD` ranges: a cold, a holiday and the end of the season. */
const BREAKS = [
  ['02-11', '02-17'],
  ['07-26', '08-06'],
  ['10-05', '10-13'],
] as const;

/**
 * A club rider's year, five days a week: sweet spot indoors in winter, harder intervals and outdoor
 * weekends from April to September, and an easy week in every four. Returns null for a day off.
 */
export function planRide(
  date: LocalDate,
  drawNumber: DrawNumber,
): IndoorRidePlan | OutdoorRidePlan | null {
  const monthAndDay = date.slice(5);
  const isBreak = BREAKS.some(([first, last]) => monthAndDay >= first && monthAndDay <= last);
  if (isBreak || drawNumber(0, 1) < MISSED_RIDE_PROBABILITY) return null;

  const isSummer = monthAndDay >= '04' && monthAndDay < '10';
  const weekIndex = Math.floor(countDaysBetween(FIRST_MONDAY, date) / 7) % WEEKS_PER_BLOCK;
  const planIndoorRide = (category: WorkoutCategory, ...durationsMin: number[]) => ({
    category,
    durationMin: drawElement(drawNumber, durationsMin),
    level: 3.5 + (weekIndex % (WEEKS_PER_BLOCK - 1)) * 0.7,
  });
  const planOutdoorRide = (isGroupRide: boolean, minMinutes: number, maxMinutes: number) => ({
    isGroupRide,
    durationMin: drawNumber(minMinutes, maxMinutes),
  });

  const week =
    weekIndex === WEEKS_PER_BLOCK - 1
      ? [
          null,
          planIndoorRide('recovery', 45),
          planIndoorRide('z2', 60),
          planIndoorRide('sweet_spot', 45),
          null,
          isSummer ? planOutdoorRide(false, 90, 130) : planIndoorRide('z2', 90),
          planIndoorRide('z2', 60),
        ]
      : [
          null,
          planIndoorRide(isSummer ? 'vo2max' : 'threshold', 60, 75),
          planIndoorRide('z2', 60, 75),
          planIndoorRide(isSummer ? 'threshold' : 'sweet_spot', 60, 75, 90),
          null,
          isSummer || drawNumber(0, 1) < 0.5
            ? planOutdoorRide(true, 130, isSummer ? 200 : 160)
            : planIndoorRide('sweet_spot', 90, 105),
          isSummer ? planOutdoorRide(false, 110, 190) : planIndoorRide('z2', 105, 120),
        ];
  return week[getWeekdayIndex(date)] ?? null;
}
