import type { TrainNow } from '../contract/plan';
import { formatSignedInteger } from '../units';
import type { WorkoutCategory } from '../workout/workout';
import { findMinBy } from './aggregation';
import {
  convertToPrescription,
  isEasyCategory,
  listCandidates,
  type Candidate,
  findItemCandidate,
} from './catalog';
import { formatCategory, joinPhrases } from './explain/changeExplanation';
import { isPending } from './planItem';
import { isSubstituted, listRemainingItems } from './rideMatching';
import { COSTS, scoreDeviation } from './search/costs';
import { createLevelScorer } from './search/workoutOptions';
import { MAX_HARD_DAY_COUNT } from './week/dayRules';
import { RECOVERY_FORM } from './week/fatigue';
import type { Phase } from './week/phase';
import { collectRecentWorkoutIds } from './week/recentWorkouts';
import { countHardDays, isHardDay, type Week, type WeekDay } from './week/week';

const DEFAULT_MINUTES = 60;

const TAPER_WARNING = 'You are tapering for your priority race.';
const PHASE_WARNINGS: Record<Exclude<Phase, 'build'>, string> = {
  reduced: 'This is a reduced week.',
  taper: TAPER_WARNING,
  race_week: TAPER_WARNING,
  after_priority_race: 'You are recovering from your priority race.',
  after_illness: 'You are coming back from illness.',
  after_break: 'You are coming back from a break.',
};

interface FormBand {
  categories: readonly [WorkoutCategory, ...WorkoutCategory[]];
  /** The ideal workout's share of the weekly target. */
  targetShare: number;
  /** Completes "Your form is −12, …". */
  conclusion: string;
}

function getFormBand(form: number): FormBand {
  if (form < RECOVERY_FORM) {
    return { categories: ['recovery'], targetShare: 0.04, conclusion: 'so today is for recovery' };
  }
  if (form < -10) {
    return {
      categories: ['z2'],
      targetShare: 0.2,
      conclusion: 'so zone 2 keeps you building while the fatigue clears',
    };
  }
  return form <= 5
    ? {
        categories: ['sweet_spot', 'threshold'],
        targetShare: 0.25,
        conclusion: 'so you are ready for sustained work',
      }
    : {
        categories: ['vo2max', 'intervals'],
        targetShare: 0.25,
        conclusion: 'so you are fresh enough for your hardest efforts',
      };
}

function findWarning(week: Week, day: WeekDay): string | null {
  if (day.timeOffCause === 'illness') return 'You are off ill, so rest if you can.';
  if (day.rides.some(({ tss }) => tss !== null)) return 'You have already ridden today.';
  if (day.isAfterRace) return 'Yesterday was a race day.';
  if (day.event) return `${day.event.name} is today.`;
  if (day.isBeforeRace) return 'You race tomorrow.';
  if (day.phase !== 'build') return PHASE_WARNINGS[day.phase];
  if (isHardDay(week, day.index - 1)) return 'Yesterday was a hard day.';
  return isHardDay(week, day.index + 1) ? 'Tomorrow is a hard day.' : null;
}

function findEasiestWorkout(categories: readonly WorkoutCategory[], minutes: number): Candidate {
  const candidates = categories.flatMap((category) => listCandidates(category, minutes));
  return findMinBy(candidates, ({ targetTss, level }) => targetTss + level)!;
}

function chooseCategory(week: Week, { categories }: FormBand): WorkoutCategory {
  if (categories.includes('sweet_spot') && countHardDays(week) >= MAX_HARD_DAY_COUNT) {
    return 'sweet_spot';
  }
  // The category that was ridden longest ago.
  return findMinBy(categories, (category) =>
    week.rides.findLastIndex(({ workoutCategory }) => workoutCategory === category),
  )!;
}

function findBestWorkout(week: Week, day: WeekDay, band: FormBand, minutes: number): Candidate {
  const category = chooseCategory(week, band);
  const scoreLevel = isEasyCategory(category) ? () => 0 : createLevelScorer(week, day, category);
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const candidates = listCandidates(category, minutes).filter(
    ({ extraEnduranceSec }) => extraEnduranceSec === 0,
  );
  const idealTss = Math.min(
    week.targetTss * band.targetShare,
    Math.max(...candidates.map(({ targetTss }) => targetTss)),
  );
  return findMinBy(
    candidates,
    ({ workoutId, level, targetTss }) =>
      scoreLevel(level) +
      scoreDeviation(targetTss, idealTss) +
      Number(recentWorkoutIds.has(workoutId)) * COSTS.repeatedWorkout,
  )!;
}

/** Picks a workout for `week.today`. Form always decides the category. */
export function chooseTrainNow(week: Week): TrainNow {
  const { today, form } = week;
  const day = week.days.find(({ date }) => date === today)!;
  const band = getFormBand(form);
  const minutes = day.minutes || DEFAULT_MINUTES;
  const plannedItem =
    week.items.find(
      (item) =>
        item.date === today &&
        isPending(item) &&
        (item.locked || !isSubstituted(item, week.items, day.rides)),
    ) ?? null;
  const planned = plannedItem ? findItemCandidate(plannedItem) : undefined;
  // The planned workout already allows for the days around it, so it needs no warning.
  const isPlanned = planned !== undefined && band.categories.includes(planned.category);
  const warning = isPlanned ? null : findWarning(week, day);

  function chooseWorkout(): Candidate {
    if (isPlanned) return planned;
    return warning
      ? findEasiestWorkout(band.categories, minutes)
      : findBestWorkout(week, day, band, minutes);
  }

  const workout = convertToPrescription(chooseWorkout());
  const needsAlternative = warning !== null && workout.category !== 'recovery';
  const conclusion = needsAlternative
    ? `which calls for ${joinPhrases(band.categories.map(formatCategory), 'or')}. This is the easiest such workout`
    : band.conclusion;
  const isRideDue = listRemainingItems(week.items, day.rides).some(({ date }) => date === today);
  const primary = isPlanned ? 'train_now' : 'planned';
  // Today's rides have already lowered the form on the score card.
  const formPhrase = day.rides.length > 0 ? 'Your form before today’s riding was' : 'Your form is';
  return {
    date: today,
    form,
    workout,
    reason: `${formPhrase} ${formatSignedInteger(form)}, ${conclusion}.`,
    warning,
    alternative: needsAlternative
      ? convertToPrescription(findEasiestWorkout(['recovery'], minutes))
      : null,
    plannedItem,
    isPlanned,
    primary: isRideDue ? primary : null,
  };
}
