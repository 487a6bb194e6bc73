import { accountEndpoints } from '@/domain/contract/account';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { deleteRider, describeAccount } from './accounts';

export const accountFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(accountEndpoints.getAccount, (context, { rider }) =>
      describeAccount(context, rider),
    ),
    implementEndpoint(accountEndpoints.deleteAccountData, (context, { rider }) =>
      deleteRider(context, rider),
    ),
  ],
};
