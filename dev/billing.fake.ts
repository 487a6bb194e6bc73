import { create } from 'zustand';
import type { CallEndpoint } from '@/api/httpClient';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import type { Billing } from '@/services/billing';
import { callDevRoute } from './devServerClient';
import { FAKE_OFFERS } from './server/devApi';

const SLOW_PURCHASE_DELAY_MS = 4000;

/** The simulator panel sets how the next purchase ends. */
export const useFakeBillingStore = create<{ outcome: 'succeeds' | 'slow' | 'cancels' | 'fails' }>(
  () => ({ outcome: 'succeeds' }),
);

/** Buys from the dev server's fake store, which calls the real, signed webhook. */
export function createFakeBilling(callEndpoint: CallEndpoint): Billing {
  const getEntitlement = () => callEndpoint(entitlementEndpoints.getEntitlement, {});

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: () => Promise.resolve(FAKE_OFFERS),
    async purchase(plan) {
      const { outcome } = useFakeBillingStore.getState();
      if (outcome === 'cancels') return 'cancelled';
      if (outcome === 'fails') throw new Error(`the fake store refused plan ${plan}`);
      if (outcome === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DELAY_MS));

      const { customerReference } = await getEntitlement();
      await callDevRoute('POST', '/store/purchases', {
        customerReference,
        plan,
        source: 'app_store',
      });
      return 'purchased';
    },
  };
}
