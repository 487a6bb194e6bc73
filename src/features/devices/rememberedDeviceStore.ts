import { z } from 'zod';
import { createPersistedStore } from '@/storage/persistedStore';

const rememberedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(['trainer', 'power', 'hr', 'cadence']),
  capabilities: z.array(z.enum(['erg', 'powerW', 'cadence', 'hr', 'speedMs'])),
  lastSeen: z.iso.datetime(),
  autoConnect: z.boolean(),
});

export const rememberedDeviceStore = createPersistedStore({
  key: 'devices',
  label: 'paired devices',
  schema: z.object({ devices: z.array(rememberedDeviceSchema) }),
  initialState: { devices: [] },
});
