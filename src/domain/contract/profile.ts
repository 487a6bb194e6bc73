import { timeZoneSchema } from '../calendar';
import { profileSchema } from '../profile';
import type { Endpoint } from './endpoint';

const accountProfileSchema = profileSchema.extend({ timeZone: timeZoneSchema });

export const profileEndpoints = {
  getProfile: { method: 'GET', path: '/profile', access: 'rider', response: accountProfileSchema },
  /** Changes only the fields sent, so that two devices can edit different fields. */
  updateProfile: {
    method: 'PUT',
    path: '/profile',
    access: 'rider',
    body: accountProfileSchema.partial(),
    response: accountProfileSchema,
  },
} as const satisfies Record<string, Endpoint>;
