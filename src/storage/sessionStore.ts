import { z } from 'zod';
import { createPersistedStore } from './persistedStore';
import { secretStorage } from './secretStorage';

export const useSessionStore = createPersistedStore({
  key: 'session',
  label: 'sign-in',
  storage: secretStorage,
  schema: z.object({
    session: z
      .object({ token: z.string(), userId: z.string(), athleteName: z.string() })
      .nullable(),
    /** Set when the server, not the rider, ended the last session. */
    expiredUserId: z.string().nullable(),
  }),
  initialState: { session: null, expiredUserId: null },
});

export const getCurrentUserId = () => useSessionStore.getState().session?.userId ?? null;

export const useCurrentUserId = () => useSessionStore(({ session }) => session?.userId ?? null);
