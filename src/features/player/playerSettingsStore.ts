import { z } from 'zod';
import { createPersistedStore } from '@/storage/persistedStore';

export const usePlayerSettings = createPersistedStore({
  key: 'playerSettings',
  label: 'ride settings',
  schema: z.object({
    isSoundEnabled: z.boolean(),
    isVibrationEnabled: z.boolean(),
    isPowerMatching: z.boolean(),
  }),
  initialState: { isSoundEnabled: true, isVibrationEnabled: true, isPowerMatching: false },
});

export const { getState: getPlayerSettings, setState: updatePlayerSettings } = usePlayerSettings;
