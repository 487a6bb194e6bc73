import { z } from 'zod';
import { localDateSchema } from '../calendar';

/** Training load at the end of `date`: fitness (CTL), fatigue (ATL) and form (TSB). */
export const loadDaySchema = z.object({
  date: localDateSchema,
  tss: z.number(),
  ctl: z.number(),
  atl: z.number(),
  tsb: z.number(),
});
export type LoadDay = z.infer<typeof loadDaySchema>;
