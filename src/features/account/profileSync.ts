import type { Api } from '@/api/api';
import { profileEndpoints } from '@/domain/contract/profile';
import { INITIAL_PROFILE, profileSchema, type Profile } from '@/domain/profile';
import { getDeviceTimeZone } from '@/services/timeZone';
import { useProfileStore } from '@/storage/profileStore';
import { getCurrentUserId } from '@/storage/sessionStore';

type FieldName = keyof Profile;

const FIELD_NAMES = profileSchema.keyof().options;

function pickFields(profile: Profile, fieldNames: FieldName[]): Partial<Profile> {
  return Object.fromEntries(fieldNames.map((name) => [name, profile[name]]));
}

/** Takes the account's value for every field except `unsyncedFields`. */
function applyAccountProfile(accountProfile: Profile, unsyncedFields: FieldName[]) {
  useProfileStore.setState(({ chosenFields }) => ({
    ...pickFields(
      accountProfile,
      FIELD_NAMES.filter((name) => !unsyncedFields.includes(name)),
    ),
    chosenFields: FIELD_NAMES.filter(
      (name) => chosenFields.includes(name) || accountProfile[name] !== INITIAL_PROFILE[name],
    ),
    unsyncedFields,
  }));
}

/** The account's values win, except where it has only a default and the rider has typed a value. */
export function mergeProfileAtSignIn(accountProfile: Profile) {
  const { unsyncedFields } = useProfileStore.getState();
  applyAccountProfile(
    accountProfile,
    unsyncedFields.filter((name) => accountProfile[name] === INITIAL_PROFILE[name]),
  );
}

/** Sends this device's edits and time zone, and applies the edits made on other devices. */
export async function syncProfile({ callEndpoint, queryClient }: Api) {
  const userId = getCurrentUserId();
  const profile = useProfileStore.getState();
  const edits = pickFields(profile, profile.unsyncedFields);
  const timeZone = getDeviceTimeZone();

  let accountProfile = await callEndpoint(profileEndpoints.getProfile, {});
  if (
    userId === getCurrentUserId() &&
    (profile.unsyncedFields.length > 0 || accountProfile.timeZone !== timeZone)
  ) {
    accountProfile = await callEndpoint(profileEndpoints.updateProfile, {
      body: { ...edits, timeZone },
    });
    void queryClient.invalidateQueries();
  }
  if (userId !== getCurrentUserId()) return;

  // A field that was edited again during the request is still unsynced.
  const latestProfile = useProfileStore.getState();
  applyAccountProfile(
    accountProfile,
    latestProfile.unsyncedFields.filter((name) => latestProfile[name] !== edits[name]),
  );
}
