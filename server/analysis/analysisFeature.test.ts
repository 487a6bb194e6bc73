import { describe, expect, it } from 'vitest';
import { analysisEndpoints } from '@/domain/contract/analysis';
import { planEndpoints } from '@/domain/contract/plan';
import { rideEndpoints } from '@/domain/contract/rides';
import { setUpTestServer } from '@test/server/testServer';
import { listWeekItems } from './nextPlanItem';

const server = setUpTestServer();

const getAnalysis = (rider, { id }) =>
  rider.call(analysisEndpoints.getRideAnalysis, { params: { rideId: id } });

describe('ride analysis', () => {
  it('covers a ride saved before the subscription', async () => {
    const rider = await server.signInRider();
    const ride = await rider.saveRide({ powerW: 175, hr: (t) => (t < 2100 ? 126 : 140) });
    await expect(getAnalysis(rider, ride)).rejects.toMatchObject({ status: 403 });
    await rider.startSubscription();
    expect(await getAnalysis(rider, ride)).toMatchObject({
      npW: 175,
      zones: [0, 3600, 0, 0, 0, 0, 0],
      decouplingPct: expect.closeTo(10),
    });
  });

  it('names the next item of the plan, but only for a recent ride', async () => {
    const rider = await server.signInSubscriber();
    const [oldRide, ride] = [
      await rider.saveRide({ localDate: '2026-12-20' }),
      await rider.saveRide({ durationSec: 1200 }),
    ];
    const nextItem = listWeekItems(await rider.call(planEndpoints.getPlan, { query: {} })).find(
      ({ status, isOptional }) => status === 'planned' && !isOptional,
    );
    expect(await getAnalysis(rider, ride)).toMatchObject({
      nextStep: expect.stringContaining(nextItem.name),
      nextWorkout: { workoutId: nextItem.workoutId },
    });
    expect((await getAnalysis(rider, oldRide)).nextStep).not.toContain('plan');
  });

  it('withdraws a record when a better, earlier ride arrives later', async () => {
    const rider = await server.signInSubscriber();
    await rider.saveRide({ localDate: '2026-12-01', powerW: 200, hr: 150 });
    await rider.saveRide({ localDate: '2026-12-02', powerW: 200, hr: 150 });
    const ride = await rider.saveRide({ powerW: 210, hr: 150 });
    expect((await getAnalysis(rider, ride)).wentWell).toMatch(
      /20-minute power of 210 W.* 5 % above your last 2 similar rides/,
    );
    await rider.saveRide({ localDate: '2026-12-03', powerW: 240 });
    expect((await getAnalysis(rider, ride)).wentWell).not.toContain('new best');
  });

  it('returns the latest ride by start time, and null once there is none', async () => {
    const rider = await server.signInSubscriber();
    for (const ride of [
      await rider.saveRide({ isManual: true }),
      await rider.saveRide({ localDate: '2027-01-02' }),
    ]) {
      expect((await rider.call(analysisEndpoints.getLatestAnalysis)).rideId).toBe(ride.id);
      await rider.call(rideEndpoints.deleteRide, { params: { rideId: ride.id } });
    }
    expect(await rider.call(analysisEndpoints.getLatestAnalysis)).toBeNull();
  });
});
