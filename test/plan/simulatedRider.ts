import { shiftDate, type LocalDate } from '@/domain/calendar';
import type { EditResult } from '@/domain/plan/adapt/itemEdit';
import { moveItem } from '@/domain/plan/adapt/moveItem';
import { swapItem } from '@/domain/plan/adapt/swapItem';
import { availabilityOverrideSchema } from '@/domain/plan/availability';
import { mergeOverride } from '@/domain/plan/overrides';
import type { PlanItem, SwapDirection } from '@/domain/plan/planItem';
import type { PlanRide } from '@/domain/plan/rideMatching';
import {
  applyItemEdit,
  createPlannedRide,
  editCurrentWeek,
  refreshRiderPlan,
  RIDE_HISTORY_DAYS,
  type RiderData,
} from '@/domain/plan/rider/riderPlan';
import { createCurrentPlanWeek } from '@/domain/plan/rider/weekView';
import { chooseTrainNow } from '@/domain/plan/trainNow';
import { parseAvailability } from './availabilityFixture';

export const FIRST_MONDAY = '2027-01-04';

/** Day 0 is `FIRST_MONDAY`. */
export function getDate(dayIndex: number): LocalDate {
  return shiftDate(FIRST_MONDAY, dayIndex);
}

/** A rider whose plan is refreshed after every action, as the server does, but in memory. */
export function createSimulatedRider(availability: string, ctl = 0, startDayIndex = 0) {
  let idCount = 0;
  const createId = () => `11111111-1111-4111-8111-${String(++idCount).padStart(12, '0')}`;
  let rides: PlanRide[] = [];
  let plan = refreshRiderPlan({
    riderId: createId(),
    today: getDate(startDayIndex),
    ftpW: 250,
    availability: parseAvailability(availability),
    overrides: [],
    fitnessEstimate: ctl > 0 ? { weeklyHours: (ctl * 7) / 50, date: getDate(startDayIndex) } : null,
    dailyTss: [],
    rides,
    storedWeeks: [],
  });

  function update(changes: Partial<RiderData> = {}, weekChanges = {}) {
    const data = { ...editCurrentWeek(plan, weekChanges), ...changes };
    const historyStartDate = shiftDate(data.today, -RIDE_HISTORY_DAYS);
    const tssByDate = new Map<LocalDate, number>();
    for (const { localDate, tss } of rides)
      tssByDate.set(localDate, (tssByDate.get(localDate) ?? 0) + (tss ?? 0));
    plan = refreshRiderPlan({
      ...data,
      dailyTss: Array.from(tssByDate, ([date, tss]) => ({ date, tss })),
      rides: rides.filter(({ localDate }) => localDate >= historyStartDate),
      storedWeeks: data.storedWeeks.slice(-4),
    });
  }

  function applyEdit(result: EditResult) {
    if (result.week) update(applyItemEdit(plan, result.week));
    return { isApplied: result.week !== null, reason: result.reason };
  }

  /** Defaults to an outdoor ride with power, today, at 50 TSS an hour. */
  function addRide(fields: Partial<PlanRide>) {
    const ride: PlanRide = {
      localDate: plan.data.today,
      workoutId: null,
      workoutName: 'Outdoor ride',
      workoutCategory: null,
      durationSec: Math.round((fields.tss ?? 0) * 72),
      ftpW: plan.data.ftpW,
      difficultyPct: 100,
      effortRating: null,
      intensityFactor: null,
      tss: null,
      isTssEstimated: false,
      highIntensitySec: 0,
      ...fields,
      id: createId(),
    };
    rides = [...rides, ride].sort((a, b) => Date.parse(a.localDate) - Date.parse(b.localDate));
    update();
    return ride;
  }

  return {
    get plan() {
      return plan;
    },
    get rides() {
      return rides;
    },
    update,
    addRide,
    getWeek: () => createCurrentPlanWeek(plan),
    getTrainNow: () => chooseTrainNow(plan.week),
    /** Returns the required item on a weekday of the current week. */
    getItem: (weekday: number) =>
      plan.week.items.find(
        ({ date, isOptional }) => date === plan.week.days[weekday]!.date && !isOptional,
      ),
    setDay: (dayIndex: number) => update({ today: getDate(dayIndex) }),
    setAvailability: (text: string) => update({ availability: parseAvailability(text) }),
    addOverride(fields: object) {
      const override = availabilityOverrideSchema.parse({ id: createId(), ...fields });
      update({ overrides: mergeOverride(plan.data.overrides, override, plan.data.today) });
    },
    answerReducedWeek: (reducedWeekAnswer: 'accepted' | 'declined') =>
      update({}, { reducedWeekAnswer }),
    rideItem: (item: PlanItem, fields: Partial<PlanRide> = {}) =>
      addRide({ ...createPlannedRide(item, plan.data.ftpW), isTssEstimated: false, ...fields }),
    removeRide(ride: PlanRide) {
      rides = rides.filter((other) => other !== ride);
      update();
    },
    moveItem: (item: PlanItem, date: LocalDate) => applyEdit(moveItem(plan.week, item, date)),
    swapItem: (item: PlanItem, direction: SwapDirection) =>
      applyEdit(swapItem(plan.week, item, direction)),
    /** Rides every required item as planned from today, and stops on the morning of `dayIndex`. */
    followPlanUntil(dayIndex: number, { includesOptional = false } = {}) {
      while (plan.data.today < getDate(dayIndex)) {
        const { today } = plan.data;
        for (const item of plan.week.items) {
          const isDue = item.date === today && item.status !== 'done';
          if (isDue && (includesOptional || !item.isOptional)) this.rideItem(item);
        }
        update({ today: shiftDate(today, 1) });
      }
    },
  };
}
export type SimulatedRider = ReturnType<typeof createSimulatedRider>;
