import { useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { LoadingView } from '@/components/ui/StatusView';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/services';
import { completeAuthorization } from './completeAuthorization';
import { showAuthorizationFailure } from './useAuthorization';

export function AuthorizationReturnScreen() {
  const services = useServices();
  const [query] = useState(useLocalSearchParams());

  useEffect(() => {
    void completeAuthorization(services, query).then(
      ({ returnPath, confirmation, failureMessage }) => {
        navigateBack(returnPath as Href);
        if (confirmation) showToast(confirmation);
        if (failureMessage) showAuthorizationFailure(failureMessage);
      },
    );
  }, [services, query]);

  return (
    <Screen title="Crankwise">
      <LoadingView label="Connecting your account…" />
    </Screen>
  );
}
