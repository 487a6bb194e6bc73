import { z } from 'zod';

/** `parseProviderJson` leaves an id above 2^53 as a string. */
export const stravaIdSchema = z.union([z.int(), z.string().regex(/^\d{1,20}$/)]).transform(String);

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  /** Seconds since the Unix epoch. */
  expires_at: z.number(),
});

export const codeExchangeResponseSchema = tokenResponseSchema.extend({
  scope: z.string().nullish(),
  athlete: z.object({
    id: stravaIdSchema,
    firstname: z.string().nullish(),
    lastname: z.string().nullish(),
  }),
});

export const uploadResponseSchema = z.object({
  id: stravaIdSchema,
  status: z.string(),
  error: z.string().nullish(),
  activity_id: stravaIdSchema.nullish(),
});

/** The body of most failed requests. */
export const faultSchema = z.object({
  errors: z.array(z.object({ resource: z.string(), field: z.string(), code: z.string() })),
});
