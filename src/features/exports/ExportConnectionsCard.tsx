import { describeRequestError } from '@/api/requestError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { EXPORT_PROVIDER_NAMES, exportEndpoints } from '@/domain/contract/exports';
import { useIsSubscriber } from '@/features/subscription/useEntitlement';
import { useEndpointMutation, useEndpointQuery } from '@/services/useEndpoint';
import { ProviderRow, type ProviderStatus } from './ProviderRow';

function ConnectionRow({ providerId, isConnected }: ProviderStatus) {
  const name = EXPORT_PROVIDER_NAMES[providerId];
  const { mutate, isPending } = useEndpointMutation(exportEndpoints.removeExportConnection, {
    onError: (error) => showToast(describeRequestError(error), 'error'),
  });

  async function confirmDisconnect() {
    const isConfirmed = await requestConfirmation({
      title: `Disconnect ${name}?`,
      message: 'Workouts that you have already sent stay in its calendar.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ params: { providerId } });
  }

  return (
    <ProviderRow providerId={providerId} isConnected={isConnected}>
      <Button
        label="Disconnect"
        aria-label={`Disconnect ${name}`}
        isCompact
        isBusy={isPending}
        onPress={() => void confirmDisconnect()}
      />
    </ProviderRow>
  );
}

/** Without a subscription it lists only existing connections, so that the rider can end them. */
export function ExportConnectionsCard() {
  const isSubscriber = useIsSubscriber();
  const { data = [] } = useEndpointQuery(exportEndpoints.listExportProviders, {});
  const providers = data.filter(({ isConnected }) => isSubscriber || isConnected);
  if (providers.length === 0) return null;
  return (
    <Card title="Export workouts to">
      {providers.map((provider) => (
        <ConnectionRow key={provider.providerId} {...provider} />
      ))}
    </Card>
  );
}
