import type { Offer, SubscriptionPlan } from '@/domain/contract/entitlement';

export const PLAN_LABELS: Record<SubscriptionPlan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export function formatPrice({ price, currency }: Pick<Offer, 'price' | 'currency'>): string {
  return price.toLocaleString(undefined, { style: 'currency', currency });
}

/** Describes the billing period of `offer`, with its saving against the monthly one of `offers`. */
export function describeOffer(offer: Offer, offers: readonly Offer[]): string {
  if (offer.plan === 'monthly') return 'Billed every month';
  const pricePerMonth = offer.price / 12;
  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price ?? pricePerMonth;
  const savingPct = Math.floor((1 - pricePerMonth / monthlyPrice) * 100);
  const description = `${formatPrice({ ...offer, price: pricePerMonth })} a month`;
  return savingPct > 0 ? `${description} · Save ${savingPct} %` : description;
}

export function describeTerms(offer: Offer): string {
  const period = offer.plan === 'monthly' ? 'month' : 'year';
  return `${formatPrice(offer)} every ${period} until you cancel. One subscription covers the app and the web.`;
}
