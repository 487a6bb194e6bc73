import { expect, it } from 'vitest';
import { dropIncompleteWeeks, groupRidesByWeek, mergeAccountRides } from './historyItems';

function createRide(id, localDate, fields = {}) {
  return {
    id,
    localDate,
    startedAt: `${localDate}T10:00:00Z`,
    durationSec: 600,
    tss: 10.4,
    uploadState: 'none',
    ...fields,
  };
}

it('merges rides from other devices, but not those deleted on this one', () => {
  const upload = { uploadState: 'uploaded', externalActivityId: '7' };
  const devicePage = {
    rides: [
      createRide('pending', '2026-01-07', { uploadState: 'pending' }),
      createRide('shared', '2026-01-05'),
    ],
    deletedRideIds: ['deleted'],
  };
  const accountRides = [
    createRide('deleted', '2026-01-08'),
    createRide('pending', '2026-01-07'),
    createRide('remote', '2026-01-06'),
    createRide('shared', '2026-01-05', upload),
  ];
  expect(mergeAccountRides([devicePage], accountRides, 'user')).toMatchObject([
    { id: 'pending', uploadState: 'pending' },
    { id: 'remote', ownerUserId: 'user', syncState: 'synced' },
    { id: 'shared', ...upload },
  ]);
});

it.each([
  [[], 3],
  [['2026-01-04'], 2],
  [['2026-01-04', '2026-01-05'], 1],
  [['2026-01-12'], 3],
])('with pages loaded up to %j, keeps the %i newest rides', (boundaryDates, expectedCount) => {
  const rides = ['2026-01-12', '2026-01-11', '2026-01-04'].map((date) => createRide(date, date));
  expect(dropIncompleteWeeks(rides, boundaryDates)).toEqual(rides.slice(0, expectedCount));
});

it('groups by the week of the local date, with the total of the TSS shown', () => {
  const rides = [
    createRide('monday', '2026-01-05', { startedAt: '2026-01-04T19:00:00Z', tss: null }),
    createRide('sunday', '2026-01-04'),
    createRide('last year', '2025-12-29'),
  ];
  expect(groupRidesByWeek(rides).map((item) => item.week ?? item.ride.id)).toEqual([
    { weekStartDate: '2026-01-05', rideCount: 1, durationSec: 600, tss: 0 },
    'monday',
    { weekStartDate: '2025-12-29', rideCount: 2, durationSec: 1200, tss: 20 },
    'sunday',
    'last year',
  ]);
});
