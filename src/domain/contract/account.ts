import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const accountSchema = z.object({
  userId: z.uuid(),
  externalAthleteId: z.string(),
  /** Signing in again resolves both `upload_not_permitted` and `revoked`. */
  rideServiceStatus: z.enum(['connected', 'upload_not_permitted', 'revoked']),
});
export type Account = z.infer<typeof accountSchema>;

export const accountEndpoints = {
  getAccount: { method: 'GET', path: '/account', access: 'rider', response: accountSchema },
  /** Tells a device whether the account that owns some of its rides was deleted elsewhere. */
  getAccountExistence: {
    method: 'GET',
    path: '/accounts/:userId/existence',
    access: 'rider',
    params: z.object({ userId: z.uuid() }),
    response: z.object({ exists: z.boolean() }),
  },
  /** Deletes everything except the record of a subscription that is still paid. */
  deleteAccountData: {
    method: 'DELETE',
    path: '/account-data',
    access: 'rider',
    response: z.null(),
  },
} as const satisfies Record<string, Endpoint>;
