import { z } from 'zod';
import { parseProviderJson } from '@server/providers/providerRequest';

const stepSchema = z.strictObject({
  Type: z.literal('Step'),
  Name: z.string(),
  IntensityClass: z.enum(['WarmUp', 'Active', 'Rest', 'CoolDown']),
  Length: z.strictObject({ Unit: z.literal('Second'), Value: z.int().positive() }),
  IntensityTarget: z.strictObject({ Unit: z.literal('PercentOfFtp'), Value: z.int().min(0) }),
  CadenceTarget: z
    .strictObject({ Unit: z.literal('rpm'), MinValue: z.int(), MaxValue: z.int() })
    .optional(),
});

const repetitionSchema = z.strictObject({
  Type: z.literal('Repetition'),
  Length: z.strictObject({ Unit: z.literal('Repetition'), Value: z.int().positive() }),
  Steps: z.array(stepSchema).min(1),
});

export const plannedWorkoutSchema = z.strictObject({
  Id: z.int().optional(),
  AthleteId: z.coerce.string(),
  WorkoutDay: z.iso.date(),
  WorkoutType: z.literal('bike'),
  Title: z.string().max(500),
  Description: z.string().optional(),
  TotalTimePlanned: z.number().positive().lt(100).optional(),
  Structure: z
    .string()
    .transform(parseProviderJson)
    .pipe(z.array(z.union([stepSchema, repetitionSchema])).min(1)),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

export const tokenGrantSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);
