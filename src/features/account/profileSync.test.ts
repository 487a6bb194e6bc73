import { setUpTestServer } from '@test/server/testServer';
import { beforeEach, expect, it } from 'vitest';
import { createApi } from '@/api/api';
import { profileEndpoints } from '@/domain/contract/profile';
import { INITIAL_PROFILE } from '@/domain/profile';
import { editProfile, useProfileStore } from '@/storage/profileStore';
import { useSessionStore } from '@/storage/sessionStore';
import { mergeProfileAtSignIn, syncProfile } from './profileSync';

const server = setUpTestServer();
let api, rider;

beforeEach(async () => {
  rider = await server.signInRider();
  api = createApi(`${server.url}/api`);
  useProfileStore.setState(useProfileStore.getInitialState());
  useSessionStore.setState({
    session: { token: rider.sessionToken, userId: rider.userId, athleteName: '' },
  });
});

it('prefers the account at sign-in, except where it has only a default', () => {
  editProfile({ ftpW: 200, weightKg: 70 });
  mergeProfileAtSignIn({ ...INITIAL_PROFILE, ftpW: 280, maxHr: 188 });

  expect(useProfileStore.getState()).toMatchObject({
    ftpW: 280,
    maxHr: 188,
    weightKg: 70,
    unsyncedFields: ['weightKg'],
  });
});

it('merges edits of different fields from two devices', async () => {
  await rider.call(profileEndpoints.updateProfile, { body: { maxHr: 199 } });
  editProfile({ ftpW: 301 });
  await syncProfile(api);

  const expectedProfile = { ftpW: 301, maxHr: 199 };
  expect(await rider.call(profileEndpoints.getProfile)).toMatchObject(expectedProfile);
  expect(useProfileStore.getState()).toMatchObject({ ...expectedProfile, unsyncedFields: [] });
});

it('keeps an edit that is made during the request', async () => {
  editProfile({ ftpW: 301 });
  const sync = syncProfile(api);
  editProfile({ ftpW: 305 });
  await sync;

  expect(useProfileStore.getState()).toMatchObject({ ftpW: 305, unsyncedFields: ['ftpW'] });
});
