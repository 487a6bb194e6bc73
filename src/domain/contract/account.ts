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
  /** Deletes everything except the record of a subscription that is still paid. */
  deleteAccountData: {
    method: 'DELETE',
    path: '/account-data',
    access: 'rider',
    response: z.null(),
  },
} as const satisfies Record<string, Endpoint>;
