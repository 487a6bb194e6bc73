import { eq } from 'drizzle-orm';
import { profileEndpoints } from '@/domain/contract/profile';
import { users } from '../db/schema/users';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';

export const profileFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(profileEndpoints.getProfile, (_context, { rider }) => rider),

    implementEndpoint(profileEndpoints.updateProfile, async ({ db }, { rider, body }) => {
      if (Object.keys(body).length === 0) return rider;
      const [updatedRider] = await db
        .update(users)
        .set(body)
        .where(eq(users.id, rider.id))
        .returning();
      return updatedRider ?? rider;
    }),
  ],
};
