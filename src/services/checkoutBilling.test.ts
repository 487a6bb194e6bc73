import { expect, it, vi } from 'vitest';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { createCheckoutBilling } from './checkoutBilling';

const RETURN_URL = 'crankwise://coach?checkout=ended';
const CANCEL_URL = `${RETURN_URL}&cancelled=true`;

function createBillingFixture({
  isActiveBefore = false,
  isActiveAfter = false,
  redirectUrl = null,
}) {
  const openBrowserSession = vi.fn(async () => redirectUrl);
  const callEndpoint = async (endpoint) =>
    endpoint === entitlementEndpoints.getOffers
      ? { offers: [], checkoutUrl: 'https://shop.example/buy?campaign=1' }
      : {
          customerReference: 'ref-1',
          active: openBrowserSession.mock.calls.length > 0 ? isActiveAfter : isActiveBefore,
        };
  return {
    openBrowserSession,
    billing: createCheckoutBilling({ callEndpoint, openBrowserSession, returnUrl: RETURN_URL }),
  };
}

it.each([
  ['purchased', { isActiveAfter: true, redirectUrl: null }],
  ['pending', { isActiveAfter: false, redirectUrl: RETURN_URL }],
  ['cancelled', { isActiveAfter: false, redirectUrl: null }],
  ['cancelled', { isActiveAfter: false, redirectUrl: CANCEL_URL }],
])('resolves to %s for %j', async (expectedOutcome, options) => {
  const { billing, openBrowserSession } = createBillingFixture(options);

  expect(await billing.purchase('yearly')).toBe(expectedOutcome);
  const { searchParams } = new URL(openBrowserSession.mock.calls[0][0]);
  expect(Object.fromEntries(searchParams)).toEqual({
    campaign: '1',
    customerReference: 'ref-1',
    plan: 'yearly',
    returnUrl: RETURN_URL,
    cancelUrl: CANCEL_URL,
  });
});

it('opens no checkout for an account that is already subscribed', async () => {
  const { billing, openBrowserSession } = createBillingFixture({ isActiveBefore: true });

  expect(await billing.purchase('monthly')).toBe('purchased');
  expect(openBrowserSession).not.toHaveBeenCalled();
});
