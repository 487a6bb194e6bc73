import { Button, type ButtonProps } from '@/components/ui/Button';
import { useStravaAuthorization } from './useAuthorization';

/** Signs in, and also renews a revoked or incomplete Strava connection. */
export function ConnectButton(props: Partial<ButtonProps>) {
  const authorization = useStravaAuthorization();
  return (
    <Button
      label="Connect with Strava"
      variant="accent"
      isBusy={authorization.isPending}
      onPress={() => authorization.mutate()}
      {...props}
    />
  );
}
