import { eq } from 'drizzle-orm';
import { countDaysBetween, MS_PER_DAY } from '@/domain/calendar';
import type { EndpointResponse } from '@/domain/contract/endpoint';
import type { AccountRideListItem, rideEndpoints } from '@/domain/contract/rides';
import type { EffortRating, RideHeader, RideSummary } from '@/domain/ride/ride';
import {
  convertToColumns,
  convertToSamples,
  type RideRecording,
  type SampleColumns,
} from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { getTimestamp, type ServerContext } from '../context';
import { rides, rideSamples } from '../db/schema/rides';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import { calculateEndedAt, findDuplicates, findMatchingManualEntry } from './duplicates';
import { getRideWithSamples, matchRide, selectListItems } from './rideQueries';

/** A head unit that has lost its clock dates rides from the FIT epoch, 1989-12-31. */
const MIN_RIDE_DATE = '2000-01-01';

function checkRideDate(context: ServerContext, { startedAt, localDate }: RideHeader): void {
  if (startedAt < MIN_RIDE_DATE || startedAt > getTimestamp(context, MS_PER_DAY)) {
    throw new HttpError(
      'refused',
      `This ride is dated ${startedAt.slice(0, 10)}. Check the date on the device that recorded it.`,
    );
  }
  if (Math.abs(countDaysBetween(startedAt.slice(0, 10), localDate)) > 1) {
    throw new HttpError(
      'invalid_request',
      `body.header.localDate: ${localDate} is more than a day from startedAt ${startedAt}`,
    );
  }
}

/** Stores rides whose figures the caller has calculated. A manual entry has no `samples`. */
export function insertRides(
  context: ServerContext,
  userId: string,
  newRides: { summary: RideSummary; samples?: SampleColumns }[],
): Promise<void> {
  return runWithRiderLock(context, userId, async (transaction) => {
    for (const { summary, samples = convertToColumns([]) } of newRides) {
      const endedAt = samples.powerW.length > 0 ? calculateEndedAt(summary) : null;
      const { rowCount } = await transaction.db
        .insert(rides)
        .values({ ...summary, userId, endedAt })
        .onConflictDoNothing();
      if (rowCount === 0) throw new HttpError('refused', 'This ride belongs to another account.');
      await transaction.db.insert(rideSamples).values({ rideId: summary.id, samples });
    }
    const savedRideIds = newRides.map(({ summary }) => summary.id);
    await context.publishRidesChange(transaction, { userId, savedRideIds });
  });
}

export function saveRide(
  context: ServerContext,
  rider: Rider,
  { header: receivedHeader, samples }: RideRecording,
): Promise<EndpointResponse<typeof rideEndpoints.saveRide>> {
  const header = { ...receivedHeader, startedAt: new Date(receivedHeader.startedAt).toISOString() };
  checkRideDate(context, header);
  const summary = summarizeRide(header, convertToSamples(samples), rider);

  return runWithRiderLock(context, rider.id, async (transaction) => {
    const [savedRide] = await selectListItems(transaction).where(matchRide(rider.id, header.id));
    if (savedRide) return { outcome: 'already_saved', ride: savedRide };

    let manualEntryId: string | undefined;
    if (samples.powerW.length > 0) {
      const { original, supersededIds } = await findDuplicates(transaction, rider.id, header);
      if (original) return { outcome: 'duplicate', ride: original };
      if (supersededIds.length === 0) {
        manualEntryId = await findMatchingManualEntry(transaction, rider.id, header);
      }
      for (const id of manualEntryId ? [manualEntryId] : supersededIds) {
        await transaction.db.delete(rides).where(eq(rides.id, id));
      }
    }
    await insertRides(transaction, rider.id, [{ summary, samples }]);
    return {
      outcome: 'created',
      replacedManualEntryId: manualEntryId,
      ride: { ...summary, uploadState: 'none', externalActivityId: null },
    };
  });
}

/** An estimated TSS can depend on the rating, so it is calculated again. */
export function rateRide(
  context: ServerContext,
  rider: Rider,
  rideId: string,
  effortRating: EffortRating | null,
): Promise<AccountRideListItem> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    const { ride, samples } = await getRideWithSamples(transaction, rider.id, rideId);
    if (ride.effortRating === effortRating) return ride;
    const { tss } = summarizeRide({ ...ride, effortRating }, convertToSamples(samples), rider);
    await transaction.db.update(rides).set({ effortRating, tss }).where(eq(rides.id, rideId));
    await context.publishRidesChange(transaction, { userId: rider.id, savedRideIds: [ride.id] });
    return { ...ride, tss };
  });
}

export function deleteRide(context: ServerContext, userId: string, rideId: string): Promise<void> {
  return runWithRiderLock(context, userId, async (transaction) => {
    const { rowCount } = await transaction.db.delete(rides).where(matchRide(userId, rideId));
    if (rowCount) await context.publishRidesChange(transaction, { userId, savedRideIds: [] });
  });
}
