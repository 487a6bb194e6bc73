import type { PropsWithChildren } from 'react';
import type { TitleBarProps } from '@/components/navigation/TitleBar';
import { QueryStatus } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/features/account/useAccount';
import { useCurrentUserId } from '@/storage/sessionStore';
import { CoachPitch } from './CoachPitch';
import { ConnectCard } from './ConnectCard';
import { Paywall } from './Paywall';
import { useEntitlement } from './useEntitlement';

/** Renders `children`, a whole screen, for a subscriber; otherwise the way to become one. */
export function SubscriberGate({
  children,
  ...titleBarProps
}: PropsWithChildren<Pick<TitleBarProps, 'title' | 'backHref'>>) {
  const isSignedIn = useCurrentUserId() !== null;
  const isRevoked = useAccount().data?.rideServiceStatus === 'revoked';
  const entitlement = useEntitlement();
  const isConnected = isSignedIn && !isRevoked;

  if (isConnected && entitlement.data?.active) return children;
  return (
    <Screen maxWidth="wide" {...titleBarProps}>
      {isConnected && !entitlement.data ? (
        <QueryStatus query={entitlement} subject="your subscription" />
      ) : (
        <CoachPitch>{isConnected ? <Paywall /> : <ConnectCard isRevoked={isRevoked} />}</CoachPitch>
      )}
    </Screen>
  );
}
