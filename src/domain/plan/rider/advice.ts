import { countDaysBetween, getWeekdayName, getWeekStartDate, shiftDate } from '../../calendar';
import type { PlanNotice, PlanWeek } from '../../contract/plan';
import { FITNESS_TIME_CONSTANT_DAYS } from '../../load/trainingLoad';
import { RAMP_TEST_PROGRAM } from '../../player/rampTest';
import { formatSignedInteger } from '../../units';
import { sumRideTss } from '../rideMatching';
import { RECOVERY_FORM } from '../week/fatigue';
import { PHASE_RULES } from '../week/phase';
import { isPendingWorkout } from '../week/week';
import { calculateToleranceTss } from '../week/weekInput';
import { findStoredWeek, type RiderData, type RiderPlan } from './riderPlan';

const REDUCED_WEEK_PCT = PHASE_RULES.reduced.loadFactor * 100;
const MAX_PLAUSIBLE_HOUR_INTENSITY_FACTOR = 1.05;
const RETEST_INTERVAL_DAYS = 56;

/** Two rides a week over one fitness time constant say more than an estimate could. */
const MIN_KNOWN_RIDE_DAY_COUNT = 12;

function isAboveTargetForThreeWeeks({ data, week }: RiderPlan): boolean {
  return [-7, -14, -21].every((dayOffset) => {
    const weekStartDate = shiftDate(week.weekStartDate, dayOffset);
    const stored = findStoredWeek(data, weekStartDate);
    if (!stored || stored.reducedWeekAnswer === 'accepted') return false;
    const rides = data.rides.filter(
      ({ localDate }) => getWeekStartDate(localDate) === weekStartDate,
    );
    return sumRideTss(rides) - stored.targetTss > calculateToleranceTss(stored.targetTss);
  });
}

export function describeReducedWeek(plan: RiderPlan): PlanWeek['reducedWeek'] {
  const { storedWeek, week } = plan;
  if (week.isReduced) {
    return {
      state: 'accepted',
      text: `This is a reduced week: ${REDUCED_WEEK_PCT} % of the usual load and no hard workouts.`,
    };
  }
  const canReduce =
    week.items.some(isPendingWorkout) && week.days.every(({ phase }) => phase === 'build');
  if (storedWeek.reducedWeekAnswer === 'declined' || !canReduce) return null;
  const offer = `A reduced week at ${REDUCED_WEEK_PCT} % of the load would let your body catch up.`;
  if (week.form < RECOVERY_FORM) {
    return {
      state: 'offered',
      text: `Your form is down to ${formatSignedInteger(week.form)}. ${offer}`,
    };
  }
  return isAboveTargetForThreeWeeks(plan)
    ? { state: 'offered', text: `You have ridden above your target for three weeks. ${offer}` }
    : null;
}

function findFtpAdvice({ data: { rides, ftpW, today }, week }: RiderPlan): string | null {
  const getAgeDays = ({ localDate }: { localDate: string }) => countDaysBetween(localDate, today);
  const ridesSinceTest = rides.slice(
    rides.findLastIndex((ride) => ride.workoutId === RAMP_TEST_PROGRAM.id || ride.ftpW !== ftpW) +
      1,
  );
  const implausibleRide = ridesSinceTest.findLast(
    (ride) =>
      ride.durationSec >= 3600 &&
      (ride.intensityFactor ?? 0) > MAX_PLAUSIBLE_HOUR_INTENSITY_FACTOR &&
      getAgeDays(ride) < 7,
  );
  if (implausibleRide) {
    return `On ${getWeekdayName(implausibleRide.localDate)} you rode above your FTP for an hour or more, so it is probably set too low. A ramp test will find the new one.`;
  }
  const { returnPeriod, days } = week;
  if (returnPeriod && today <= returnPeriod.endDate) {
    const isTested = rides.some(
      ({ workoutId, localDate }) =>
        workoutId === RAMP_TEST_PROGRAM.id && localDate >= returnPeriod.startDate,
    );
    return isTested
      ? null
      : 'Your FTP has probably changed during your break. Take a ramp test at the end of this easy week.';
  }
  const isRetestDue = ridesSinceTest[0] && getAgeDays(ridesSinceTest[0]) >= RETEST_INTERVAL_DAYS;
  return isRetestDue && days.every(({ phase }) => phase === 'build' || phase === 'reduced')
    ? 'Your FTP is over eight weeks old. A ramp test on fresh legs keeps your workouts at the right level.'
    : null;
}

export function listFtpNotices(plan: RiderPlan): PlanNotice[] {
  const text = findFtpAdvice(plan);
  return text ? [{ severity: 'info', text, action: 'ramp_test' }] : [];
}

export function needsWeeklyHours({ fitnessEstimate, dailyTss, today }: RiderData): boolean {
  const startDate = shiftDate(today, -FITNESS_TIME_CONSTANT_DAYS);
  const recentDayCount = dailyTss.filter(({ date }) => date > startDate).length;
  const isFitnessKnown =
    recentDayCount >= MIN_KNOWN_RIDE_DAY_COUNT && recentDayCount < dailyTss.length;
  return fitnessEstimate === null && !isFitnessKnown;
}
