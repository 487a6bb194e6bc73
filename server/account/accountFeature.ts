import { eq } from 'drizzle-orm';
import { accountEndpoints } from '@/domain/contract/account';
import { users } from '../db/schema/users';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { deleteRider, describeAccount } from './accounts';

export const accountFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(accountEndpoints.getAccount, (context, { rider }) =>
      describeAccount(context, rider),
    ),
    implementEndpoint(accountEndpoints.getAccountExistence, async ({ db }, { params }) => ({
      exists: (await db.$count(users, eq(users.id, params.userId))) > 0,
    })),
    implementEndpoint(accountEndpoints.deleteAccountData, (context, { rider }) =>
      deleteRider(context, rider),
    ),
  ],
};
