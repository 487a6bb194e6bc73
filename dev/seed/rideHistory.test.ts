import { describe, expect, it } from 'vitest';
import { countDaysBetween, MS_PER_DAY } from '@/domain/calendar';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { rideEndpoints } from '@/domain/contract/rides';
import { rideRecordingSchema } from '@/domain/ride/sampleColumns';
import { users } from '@server/db/schema/users';
import { setUpTestServer } from '@test/server/testServer';
import { seedRideHistory } from './rideHistory';

const server = setUpTestServer({ time: '2027-01-05T12:00:00Z' });

describe('the seeded subscriber', () => {
  const listRides = async (rider) =>
    (await rider.call(rideEndpoints.listRides, { query: { limit: 500 } })).rides;

  it('has a year of valid indoor and outdoor rides that ends yesterday', async () => {
    const rider = await server.signInRider({ athleteId: '1002' });
    const rides = await listRides(rider);

    expect(await rider.call(entitlementEndpoints.getEntitlement)).toMatchObject({ active: true });
    expect(countDaysBetween(rides[0].localDate, '2027-01-05')).toBeLessThanOrEqual(1);
    expect(rides.length).toBeGreaterThan(200);
    const weeklyTss = rides.reduce((sum, { tss }) => sum + tss, 0) / 52;
    expect(weeklyTss).toBeGreaterThan(250);
    expect(weeklyTss).toBeLessThan(450);
    const gapDayCounts = rides
      .slice(1)
      .map((ride, index) => countDaysBetween(ride.localDate, rides[index].localDate));
    expect(Math.max(...gapDayCounts)).toBeGreaterThan(10);

    for (const source of ['app', 'imported']) {
      const params = { rideId: rides.find((ride) => ride.source === source).id };
      const { ride, samples } = await rider.call(rideEndpoints.getRide, { params });
      expect(rideRecordingSchema.safeParse({ header: ride, samples }).error).toBeUndefined();
      expect(ride.avgHr).toBeGreaterThan(110);
    }
  });

  it('gains only the missing days when it is seeded again', async () => {
    const rider = await server.signInRider({ athleteId: '1002' });
    server.advanceTime(7 * MS_PER_DAY);
    const [user] = await server.context.db.select().from(users);
    await seedRideHistory(server.context, user, 365);

    const dates = (await listRides(rider)).map(({ localDate }) => localDate);
    expect(dates[0]).toBe('2027-01-11');
    expect(new Set(dates).size).toBe(dates.length);
  });
});
