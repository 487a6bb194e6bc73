import { getWeekStartDate, shiftDate, type LocalDate } from '../../calendar';
import {
  calculateLoadHistory,
  type DailyTss,
  type FitnessEstimate,
  type LoadHistory,
} from '../../load/trainingLoad';
import { refreshWeek } from '../adapt/refreshWeek';
import { prependChange, type StoredWeek } from '../adapt/storedWeek';
import { explainChange } from '../explain/changeExplanation';
import type { PlanItem } from '../planItem';
import { listRemainingItems, type PlanRide } from '../rideMatching';
import type { Schedule } from '../schedule';
import { REPEAT_WINDOW_DAYS } from '../week/recentWorkouts';
import { createWeek, type Week } from '../week/week';
import type { WeekInput } from '../week/weekInput';
import { findReturnPeriod } from './returnPeriod';

/** How far before the current week `RiderData.rides` must reach. */
export const RIDE_HISTORY_DAYS = 84;

/** Everything that is stored about a rider's training. */
export interface RiderData extends Schedule {
  /** A UUID. */
  riderId: string;
  today: LocalDate;
  ftpW: number;
  fitnessEstimate: FitnessEstimate | null;
  /** Every date with a ride up to `today`, in order. */
  dailyTss: readonly DailyTss[];
  /** In order, up to `today`. */
  rides: readonly PlanRide[];
  /** In order: the current week if it is planned, and the three stored weeks before it. */
  storedWeeks: readonly StoredWeek[];
}

export interface RiderPlan {
  data: RiderData;
  loadHistory: LoadHistory;
  /** The week that contains `data.today`, up to date. */
  storedWeek: StoredWeek;
  /** `storedWeek`, resolved for rule checks. */
  week: Week;
}

function listActiveDates({ dailyTss, fitnessEstimate }: RiderData): LocalDate[] {
  const dates = dailyTss.filter(({ tss }) => tss > 0).map(({ date }) => date);
  // The answer describes recent riding, so it ends a break without starting a return.
  if (!fitnessEstimate?.weeklyHours) return dates;
  return [fitnessEstimate.date, ...dates.filter((date) => date > fitnessEstimate.date)];
}

export function findStoredWeek(
  { storedWeeks }: RiderData,
  date: LocalDate,
): StoredWeek | undefined {
  const weekStartDate = getWeekStartDate(date);
  return storedWeeks.find((week) => week.weekStartDate === weekStartDate);
}

/** Returns the data of `plan` with `changes` applied to its current week, for another refresh. */
export function editCurrentWeek(
  { data, storedWeek }: RiderPlan,
  changes: Partial<StoredWeek> = {},
): RiderData {
  const earlierWeeks = data.storedWeeks.filter(
    (week) => week.weekStartDate < storedWeek.weekStartDate,
  );
  return { ...data, storedWeeks: [...earlierWeeks, { ...storedWeek, ...changes }] };
}

/** Like `editCurrentWeek`, for the result of a move or a swap, which it also logs as a change. */
export function applyItemEdit(plan: RiderPlan, editedWeek: Week): RiderData {
  const { storedWeek, data } = plan;
  const text = explainChange(storedWeek, editedWeek, 'you changed the plan');
  return editCurrentWeek(plan, {
    items: editedWeek.items,
    changes: prependChange(storedWeek, data.today, text),
  });
}

/** Plans or updates the rider's current week. */
export function refreshRiderPlan(data: RiderData): RiderPlan {
  const { today, availability, overrides, rides, ftpW } = data;
  const weekStartDate = getWeekStartDate(today);
  const repeatWindowStartDate = shiftDate(weekStartDate, -REPEAT_WINDOW_DAYS);
  const loadHistory = calculateLoadHistory(data.dailyTss, data.fitnessEstimate, today);
  const previous = findStoredWeek(data, today);
  const input: WeekInput = {
    availability,
    overrides,
    rides,
    ftpW,
    today,
    weekStartDate,
    ctl: loadHistory.getLoadDay(shiftDate(weekStartDate, -1)).ctl,
    form: loadHistory.getLoadDay(shiftDate(today, -1)).tsb,
    firstPlannedDate: previous?.firstPlannedDate ?? today,
    earlierItems: data.storedWeeks
      .filter(
        (week) => week.weekStartDate >= repeatWindowStartDate && week.weekStartDate < weekStartDate,
      )
      .flatMap(({ items }) => items),
    returnPeriod: findReturnPeriod(listActiveDates(data), today),
    isReduced: previous?.reducedWeekAnswer === 'accepted',
    idNamespace: data.riderId,
  };
  const storedWeek = refreshWeek(input, previous);
  return { data, loadHistory, storedWeek, week: createWeek(input, storedWeek) };
}

/** Returns the ride that completes `item` exactly. */
export function createPlannedRide(item: PlanItem, ftpW: number): PlanRide {
  return {
    id: item.id,
    localDate: item.date,
    workoutId: item.workoutId,
    workoutName: item.name,
    workoutCategory: item.category,
    durationSec: item.durationSec,
    ftpW,
    difficultyPct: 100,
    effortRating: null,
    intensityFactor: null,
    tss: item.targetTss,
    isTssEstimated: true,
    highIntensitySec: 0,
  };
}

/** Plans next week as if the rest of this one were ridden as planned. */
export function previewNextWeek(plan: RiderPlan): StoredWeek {
  const { data, storedWeek } = plan;
  const items = listRemainingItems(storedWeek.items, data.rides);
  return refreshRiderPlan({
    ...editCurrentWeek(plan),
    today: shiftDate(storedWeek.weekStartDate, 7),
    dailyTss: [...data.dailyTss, ...items.map(({ date, targetTss }) => ({ date, tss: targetTss }))],
    rides: [...data.rides, ...items.map((item) => createPlannedRide(item, data.ftpW))],
  }).storedWeek;
}
