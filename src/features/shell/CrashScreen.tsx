import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen title="Crankwise">
      <StatusView
        icon={Wrench}
        title="This screen stopped working"
        message="Your rides are safe, and a ride in progress is still recording."
      >
        <Button label="Try again" variant="accent" onPress={() => void retry()} />
        <Text variant="caption" align="center" selectable>
          {error.message}
        </Text>
      </StatusView>
    </Screen>
  );
}
