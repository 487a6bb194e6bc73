import { useState } from 'react';
import { describeRequestError, RequestError } from '@/api/requestError';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { QueryStatus } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { SubscriptionPlan } from '@/domain/contract/entitlement';
import { OfferOption } from './OfferOption';
import { describeOffer, describeTerms } from './offerText';
import { usePurchase, type PaywallOutcome } from './usePurchase';

const OUTCOME_NOTICES: Record<PaywallOutcome, { title: string; message: string }> = {
  purchased: { title: 'Thank you', message: 'Your coach unlocks in a moment.' },
  pending: {
    title: 'Waiting for confirmation',
    message: 'If you paid, the coach unlocks here by itself. There is no need to pay again.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You can subscribe whenever you like.' },
  nothing_to_restore: {
    title: 'No subscription found',
    message: 'Check that you are connected with the Strava account you subscribed with.',
  },
};

const REFUSAL_MESSAGE = 'The store refused it. Check your payment details and try again.';

export function Paywall() {
  const { offers, transaction, outcome, hasLapsed } = usePurchase();
  const [preferredPlan, setPreferredPlan] = useState<SubscriptionPlan>('yearly');
  const selectedOffer = offers.data?.find(({ plan }) => plan === preferredPlan) ?? offers.data?.[0];
  const { isPending, variables, error } = transaction;

  return (
    <Column gap="sm" testID="paywall">
      {hasLapsed && (
        <Notice
          title="Your subscription has ended"
          message="Your plan, analyses and chat are kept for when you subscribe again."
        />
      )}
      {offers.data ? (
        <Column gap="sm" role="radiogroup" aria-label="Subscription plan">
          {offers.data.map((offer, _index, allOffers) => (
            <OfferOption
              key={offer.plan}
              offer={offer}
              description={describeOffer(offer, allOffers)}
              isSelected={offer === selectedOffer}
              disabled={isPending}
              onPress={() => setPreferredPlan(offer.plan)}
            />
          ))}
        </Column>
      ) : (
        <QueryStatus query={offers} subject="the prices" />
      )}
      {offers.data?.length === 0 && (
        <Notice
          title="Subscriptions are not on sale right now"
          message="If you already have one, restore it below."
        />
      )}
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
      {error && (
        <Notice
          severity="error"
          title={
            variables === 'restore'
              ? 'Could not restore your purchase'
              : 'The purchase did not go through'
          }
          message={error instanceof RequestError ? describeRequestError(error) : REFUSAL_MESSAGE}
        />
      )}
      {selectedOffer && (
        <>
          <Button
            label="Subscribe"
            variant="accent"
            disabled={isPending}
            isBusy={isPending && variables !== 'restore'}
            onPress={() => transaction.mutate(selectedOffer.plan)}
          />
          <Text variant="caption" align="center">
            {describeTerms(selectedOffer)}
          </Text>
        </>
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        disabled={isPending}
        isBusy={isPending && variables === 'restore'}
        onPress={() => transaction.mutate('restore')}
      />
    </Column>
  );
}
