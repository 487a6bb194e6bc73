import type { CallEndpoint } from '@/api/httpClient';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { addQueryParameters } from '@/domain/url';
import type { Billing } from './billing';

interface CheckoutBillingOptions {
  callEndpoint: CallEndpoint;
  /** Resolves to null if the rider closes the checkout before it redirects to `returnUrl`. */
  openBrowserSession: (url: string, returnUrl: string) => Promise<string | null>;
  returnUrl: string;
}

/** Sells through the operator's web checkout. */
export function createCheckoutBilling({
  callEndpoint,
  openBrowserSession,
  returnUrl,
}: CheckoutBillingOptions): Billing {
  const getEntitlement = () => callEndpoint(entitlementEndpoints.getEntitlement, {});
  const getCatalog = () => callEndpoint(entitlementEndpoints.getOffers, {});

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: async () => (await getCatalog()).offers,
    async purchase(plan) {
      const [{ checkoutUrl }, { active, customerReference }] = await Promise.all([
        getCatalog(),
        getEntitlement(),
      ]);
      // Another device can have subscribed since the paywall was shown.
      if (active) return 'purchased';
      if (checkoutUrl === null) throw new Error('the server has no CHECKOUT_URL');

      // On Android, a browser session ends only at an address that starts with `returnUrl`.
      const cancelUrl = addQueryParameters(returnUrl, { cancelled: 'true' });
      const url = addQueryParameters(checkoutUrl, {
        customerReference,
        plan,
        returnUrl,
        cancelUrl,
      });
      const redirectUrl = await openBrowserSession(url, returnUrl);

      const entitlement = await getEntitlement().catch(() => null);
      if (entitlement?.active) return 'purchased';
      return redirectUrl === null || redirectUrl.startsWith(cancelUrl) ? 'cancelled' : 'pending';
    },
  };
}
