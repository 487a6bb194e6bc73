import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { eq, max } from 'drizzle-orm';
import { getLocalDate, getWeekdayIndex, shiftDate, type LocalDate } from '@/domain/calendar';
import type { Profile } from '@/domain/profile';
import { convertToColumns } from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import type { ServerContext } from '@server/context';
import { rides } from '@server/db/schema/rides';
import type { Rider } from '@server/db/schema/users';
import { insertRides } from '@server/rides/rideChanges';
import { SEED_MAX_HR } from './heartRateModel';
import { createNumberSource } from './random';
import { simulateIndoorRide, simulateOutdoorRide } from './simulatedRides';
import { planRide, type IndoorRidePlan } from './trainingSchedule';

dayjs.extend(utc);
dayjs.extend(timezone);

export const SEED_PROFILE: Profile = {
  ftpW: 250,
  maxHr: SEED_MAX_HR,
  weightKg: 72,
  units: 'metric',
  theme: 'system',
};

const FTP_TEST_INTERVAL_DAYS = 70;
const FTP_GAIN_PER_TEST_W = 4;
const MIN_FTP_W = 220;
/** Ridden if yesterday was a day off, so that the history always ends yesterday. */
const LAST_DAY_RIDE: IndoorRidePlan = { category: 'z2', durationMin: 45, level: 2 };

/** `ageDays` is 1 for yesterday. Returns null for a day off. */
function simulateDay(localDate: LocalDate, ageDays: number, timeZone: string) {
  const drawNumber = createNumberSource(localDate);
  const plan = planRide(localDate, drawNumber) ?? (ageDays === 1 ? LAST_DAY_RIDE : null);
  if (!plan) return null;

  const laterTestCount = Math.floor(ageDays / FTP_TEST_INTERVAL_DAYS);
  const ftpW = Math.max(MIN_FTP_W, SEED_PROFILE.ftpW - laterTestCount * FTP_GAIN_PER_TEST_W);
  const { samples, ...ride } =
    'category' in plan
      ? simulateIndoorRide(plan, ftpW, drawNumber)
      : simulateOutdoorRide(plan, ftpW, drawNumber);
  const startHour = (getWeekdayIndex(localDate) >= 5 ? 8.5 : 17.5) + drawNumber(0, 1.5);
  const header = {
    ...ride,
    id: randomUUID(),
    startedAt: dayjs
      .tz(localDate, timeZone)
      .add(Math.round(startHour * 3600), 'second')
      .toISOString(),
    localDate,
    durationSec: samples.length,
    distanceM: Math.round(samples.reduce((distanceM, { speedMs }) => distanceM + speedMs!, 0)),
    ftpW,
    difficultyPct: 100,
  };
  return {
    summary: summarizeRide(header, samples, SEED_PROFILE),
    samples: convertToColumns(samples),
  };
}

/** Adds rides for those of the last `dayCount` days that follow the rider's latest ride. */
export async function seedRideHistory(context: ServerContext, rider: Rider, dayCount: number) {
  const today = getLocalDate(context.getEpochMs(), rider.timeZone);
  const [latestRide] = await context.db
    .select({ localDate: max(rides.localDate) })
    .from(rides)
    .where(eq(rides.userId, rider.id));

  const newRides = Array.from({ length: dayCount }, (_, index) => dayCount - index)
    .filter((ageDays) => shiftDate(today, -ageDays) > (latestRide?.localDate ?? ''))
    .flatMap((ageDays) => simulateDay(shiftDate(today, -ageDays), ageDays, rider.timeZone) ?? []);
  if (newRides.length > 0) await insertRides(context, rider.id, newRides);
}
