import { entitlementEndpoints } from '@/domain/contract/entitlement';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { deleteOrphanedCustomers, getEntitlement } from './entitlements';
import { createPurchaseWebhookRouter } from './purchaseWebhook';

export const entitlementFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(entitlementEndpoints.getEntitlement, (context, { rider }) =>
      getEntitlement(context, rider),
    ),
    implementEndpoint(entitlementEndpoints.getOffers, ({ settings: { billing } }) => ({
      offers: billing.offers,
      checkoutUrl: billing.checkoutUrl,
      managementUrl: billing.managementUrl,
    })),
  ],
  createRouter: createPurchaseWebhookRouter,
  jobs: [
    {
      name: 'delete-orphaned-entitlements',
      schedule: '37 3 * * *',
      run: deleteOrphanedCustomers,
    },
  ],
};
