import { z } from 'zod';
import { localDateSchema } from '../calendar';
import { prescriptionSchema } from '../plan/planItem';
import type { Endpoint } from './endpoint';

const rideAnalysisSchema = z.object({
  rideId: z.uuid(),
  rideName: z.string(),
  localDate: localDateSchema,
  /** Seconds in each power zone. */
  zones: z.array(z.number()).length(7),
  npW: z.number().nullable(),
  /** Null without power or heart rate. */
  efficiencyFactor: z.number().nullable(),
  decouplingPct: z.number().nullable(),
  wentWell: z.string(),
  toFix: z.string(),
  nextStep: z.string(),
  /** The planned workout that `nextStep` names. */
  nextWorkout: prescriptionSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type RideAnalysis = z.infer<typeof rideAnalysisSchema>;

export const analysisEndpoints = {
  getRideAnalysis: {
    method: 'GET',
    path: '/rides/:rideId/analysis',
    access: 'subscriber',
    params: z.object({ rideId: z.uuid() }),
    response: rideAnalysisSchema,
  },
  /** Null while the account has no ride. */
  getLatestAnalysis: {
    method: 'GET',
    path: '/analyses/latest',
    access: 'subscriber',
    response: rideAnalysisSchema.nullable(),
  },
} as const satisfies Record<string, Endpoint>;
