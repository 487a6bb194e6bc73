import { z } from 'zod';
import { INITIAL_PROFILE, profileSchema, type Profile } from '@/domain/profile';
import { createPersistedStore } from './persistedStore';

const fieldNamesSchema = z.array(profileSchema.keyof());

export const useProfileStore = createPersistedStore({
  key: 'profile',
  label: 'settings',
  schema: profileSchema.extend({
    /** Fields whose value came from the rider or their account, not from `INITIAL_PROFILE`. */
    chosenFields: fieldNamesSchema,
    /** Fields edited on this device that the account does not have yet. */
    unsyncedFields: fieldNamesSchema,
  }),
  initialState: { ...INITIAL_PROFILE, chosenFields: [], unsyncedFields: [] },
});

/** Records the rider's own edit. */
export function editProfile(changes: Partial<Profile>) {
  const fieldNames = Object.keys(changes) as (keyof Profile)[];
  useProfileStore.setState(({ chosenFields, unsyncedFields }) => ({
    ...changes,
    chosenFields: [...new Set([...chosenFields, ...fieldNames])],
    unsyncedFields: [...new Set([...unsyncedFields, ...fieldNames])],
  }));
}
