import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { addQueryParameters } from '@/domain/url';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useEntitlement } from './useEntitlement';

/** Links to the operator's page for a web subscription, also one that a failed payment has ended. */
export function ManageSubscriptionRow() {
  const entitlement = useEntitlement().data;
  const isWebSubscriber = entitlement?.source === 'web';
  const catalog = useEndpointQuery(
    entitlementEndpoints.getOffers,
    {},
    { enabled: isWebSubscriber },
  );
  if (!isWebSubscriber || !catalog.data?.managementUrl) return null;

  const { active, customerReference } = entitlement;
  const url = addQueryParameters(catalog.data.managementUrl, { customerReference });
  return (
    <MenuRow
      role="link"
      icon={CreditCard}
      title={active ? 'Manage or cancel subscription' : 'Manage billing'}
      trailing={<Icon icon={ExternalLink} tone="secondary" />}
      onPress={() => void Linking.openURL(url)}
    />
  );
}
