import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';

interface StorageErrorViewProps {
  title: string;
  onRetry: () => unknown;
  /** Further buttons. */
  children?: ReactNode;
}

export function StorageErrorView({ title, onRetry, children }: StorageErrorViewProps) {
  return (
    <StatusView
      icon={CircleAlert}
      title={title}
      message="The data on this device could not be read. If trying again does not help, close Crankwise and open it again."
    >
      <Button label="Try again" onPress={() => void onRetry()} />
      {children}
    </StatusView>
  );
}
