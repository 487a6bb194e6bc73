import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { PlanWeek } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { matchRides } from '@/domain/plan/rideMatching';
import { canMarkRidden } from '@/domain/plan/rider/weekView';
import type { RideHeader, RideSummary } from '@/domain/ride/ride';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import { insertRides } from '../rides/rideChanges';
import { getPlanWeek } from './planQueries';
import { getCurrentPlan } from './planRefresh';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The time of day is unknown, so the ride starts at local noon, or now if that is earlier. */
function createEventRide(context: ServerContext, rider: Rider, item: PlanItem): RideSummary {
  const noonEpochMs = dayjs.tz(`${item.date} 12:00`, rider.timeZone).valueOf();
  const header: RideHeader = {
    id: randomUUID(),
    source: 'imported',
    workoutId: null,
    workoutName: item.name,
    workoutCategory: null,
    plannedDurationSec: null,
    startedAt: new Date(Math.min(noonEpochMs, context.getEpochMs())).toISOString(),
    localDate: item.date,
    durationSec: item.durationSec,
    distanceM: 0,
    ftpW: rider.ftpW,
    difficultyPct: 100,
    effortRating: null,
    pauses: [],
    laps: [],
  };
  return { ...summarizeRide(header, [], rider), tss: item.targetTss };
}

/** Adds a manual ride for an event. An event that is already done gets no second ride. */
export function markEventRidden(
  context: ServerContext,
  rider: Rider,
  itemId: string,
): Promise<PlanWeek> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    const { earlierItems, items, rides, today } = (await getCurrentPlan(transaction, rider)).week;
    const item = matchRides([...earlierItems, ...items], rides, today).find(
      ({ id }) => id === itemId,
    );
    if (!item) throw new HttpError('not_found', 'That event is not in your recent plan.');
    if (item.status !== 'done') {
      if (!canMarkRidden(item, today)) {
        throw new HttpError(
          'refused',
          'Only a group ride or race of the last two weeks can be marked as ridden.',
        );
      }
      await insertRides(transaction, rider.id, [
        { summary: createEventRide(context, rider, item) },
      ]);
    }
    return getPlanWeek(transaction, rider);
  });
}
