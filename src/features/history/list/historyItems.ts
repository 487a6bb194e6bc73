import { getWeekStartDate, type LocalDate } from '@/domain/calendar';
import type { AccountRideListItem } from '@/domain/contract/rides';
import type { SyncFields } from '@/domain/ride/ride';
import { sortNewestFirst } from '@/domain/ride/rideOrder';
import type { RidePage } from '@/storage/rides/rideRepository';

export type HistoryRide = AccountRideListItem & SyncFields;

export interface WeekTotals {
  weekStartDate: LocalDate;
  rideCount: number;
  durationSec: number;
  tss: number;
}

export type HistoryItem = { kind: 'week'; week: WeekTotals } | { kind: 'ride'; ride: HistoryRide };

export function convertAccountRide(ride: AccountRideListItem, userId: string | null): HistoryRide {
  return { ...ride, ownerUserId: userId, syncState: 'synced' };
}

/** Adds the account's rides from other devices, except those that were deleted on this one. */
export function mergeAccountRides(
  devicePages: readonly RidePage[],
  accountRides: readonly AccountRideListItem[],
  userId: string | null,
): HistoryRide[] {
  const rides = devicePages.flatMap((page) => page.rides);
  const ridesById = new Map<string, HistoryRide>(rides.map((ride) => [ride.id, ride]));
  for (const accountRide of accountRides) {
    const { id, uploadState, externalActivityId } = accountRide;
    const localRide = ridesById.get(id);
    if (!localRide) ridesById.set(id, convertAccountRide(accountRide, userId));
    else if (uploadState === 'uploaded')
      ridesById.set(id, { ...localRide, uploadState, externalActivityId });
  }
  for (const rideId of devicePages.flatMap((page) => page.deletedRideIds)) ridesById.delete(rideId);
  return sortNewestFirst([...ridesById.values()], ({ startedAt }) => startedAt);
}

/**
 * `boundaryDates` has the date of the oldest loaded ride of each source that has further pages.
 * The week of such a date, and each earlier one, may lack rides and would show wrong totals.
 */
export function dropIncompleteWeeks(
  rides: HistoryRide[],
  boundaryDates: readonly LocalDate[],
): HistoryRide[] {
  const completeRides = rides.filter(({ localDate }) =>
    boundaryDates.every((boundaryDate) => boundaryDate < getWeekStartDate(localDate)),
  );
  return completeRides.length > 0 ? completeRides : rides;
}

/** Returns each week's totals followed by its rides, in the order of `rides`. */
export function groupRidesByWeek(rides: readonly HistoryRide[]): HistoryItem[] {
  const ridesByWeek = new Map<LocalDate, HistoryRide[]>();
  for (const ride of rides) {
    const weekStartDate = getWeekStartDate(ride.localDate);
    if (!ridesByWeek.has(weekStartDate)) ridesByWeek.set(weekStartDate, []);
    ridesByWeek.get(weekStartDate)!.push(ride);
  }
  return [...ridesByWeek].flatMap(([weekStartDate, weekRides]): HistoryItem[] => {
    const week = {
      weekStartDate,
      rideCount: weekRides.length,
      durationSec: weekRides.reduce((sum, { durationSec }) => sum + durationSec, 0),
      // The sum of the rounded values equals the sum of what the rows show.
      tss: weekRides.reduce((sum, { tss }) => sum + Math.round(tss ?? 0), 0),
    };
    return [{ kind: 'week', week }, ...weekRides.map((ride) => ({ kind: 'ride' as const, ride }))];
  });
}
