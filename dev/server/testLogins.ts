import { randomInt } from 'node:crypto';
import express, { Router } from 'express';
import { findOrCreateRider } from '@server/account/accounts';
import type { ServerContext } from '@server/context';
import { getEntitlement } from '@server/entitlement/entitlements';
import { validateInput } from '@server/http/validation';
import { SEED_PROFILE, seedRideHistory } from '../seed/rideHistory';
import { athleteOptionsSchema, type AthleteOptions } from './devApi';
import type { FakeServices } from './fakeServices';

const NEW_RIDER_LOGIN = { athleteId: '1001', label: 'New rider' };
const SUBSCRIBER_LOGIN = { athleteId: '1002', label: 'Subscriber with a year of rides' };

/** Adds the two standing logins to the fake Strava, and a route that adds more. */
export function createTestLogins({ strava, store }: FakeServices, getContext: () => ServerContext) {
  async function seedAccount(athleteId: string, options: AthleteOptions): Promise<void> {
    const context = getContext();
    const { timeZone } = options;
    const rider = await findOrCreateRider(context, athleteId, { profile: SEED_PROFILE, timeZone });
    const { active, customerReference } = await getEntitlement(context, rider);
    if (options.isSubscriber && !active) {
      await store.startSubscription({ customerReference, plan: 'yearly', source: 'web' });
    }
    await seedRideHistory(context, rider, options.historyDayCount);
  }

  let subscriberSeed: Promise<void> | undefined;
  /** Runs once per process, so that a deleted account or a lapse lasts until the next start. */
  function seedSubscriber(): Promise<void> {
    const options = athleteOptionsSchema.parse({ isSubscriber: true, historyDayCount: 365 });
    return (subscriberSeed ??= seedAccount(SUBSCRIBER_LOGIN.athleteId, options));
  }

  async function createLogin(options: AthleteOptions) {
    const athleteId = String(randomInt(100_000_000, 1_000_000_000));
    if (options.isSubscriber || options.historyDayCount > 0) await seedAccount(athleteId, options);
    const login = { athleteId, label: `Test rider ${athleteId}` };
    strava.logins.push(login);
    return login;
  }

  strava.logins.push(NEW_RIDER_LOGIN, { ...SUBSCRIBER_LOGIN, prepareAccount: seedSubscriber });
  const router = Router().post('/dev/athletes', express.json(), async (request, response) => {
    response.json(
      await createLogin(validateInput(athleteOptionsSchema, request.body ?? {}, 'body')),
    );
  });
  return { router, seedSubscriber, createLogin };
}
