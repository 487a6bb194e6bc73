import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import {
  EXPORT_PROVIDER_NAMES,
  exportEndpoints,
  type ExportProviderId,
} from '@/domain/contract/exports';
import { useAuthorization } from '@/features/account/useAuthorization';
import { useServices } from '@/services/services';

const PROVIDER_DETAILS: Record<ExportProviderId, string> = {
  intervals_icu: 'Passes workouts on to Garmin, Wahoo and Zwift',
  training_peaks: 'Future days need a Premium account',
};

export interface ProviderStatus {
  providerId: ExportProviderId;
  isConnected: boolean;
}

/** Shows `children` as its action once the provider is connected, and Connect until then. */
export function ProviderRow({
  providerId,
  isConnected,
  children,
}: ProviderStatus & { children: ReactNode }) {
  const { api } = useServices();
  const name = EXPORT_PROVIDER_NAMES[providerId];
  const authorization = useAuthorization((body) =>
    api.callEndpoint(exportEndpoints.startExportConnection, { params: { providerId }, body }),
  );
  const connectButton = (
    <Button
      label="Connect"
      aria-label={`Connect ${name}`}
      isCompact
      isBusy={authorization.isPending}
      onPress={() => authorization.mutate()}
    />
  );
  return (
    <MenuRow
      title={name}
      detail={isConnected ? 'Connected' : PROVIDER_DETAILS[providerId]}
      trailing={isConnected ? children : connectButton}
    />
  );
}
