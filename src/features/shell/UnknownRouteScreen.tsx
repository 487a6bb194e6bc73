import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';

export function UnknownRouteScreen() {
  return (
    <Screen title="Crankwise">
      <StatusView
        icon={Signpost}
        title="This page does not exist"
        message="The link may be incomplete or out of date."
      >
        <Button label="Go to the Library" variant="accent" onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
