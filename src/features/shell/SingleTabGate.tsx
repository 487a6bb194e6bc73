import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { acquireStorageLock } from '@/storage/sqlite/storageAccess';

/** Replaces the app with an explanation while another browser tab has the rider's data open. */
export function SingleTabGate({ children }: PropsWithChildren) {
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    // Without the lock the database does not open, which History and the player report.
    acquireStorageLock(() => setIsBlocked(true)).catch(() => {});
  }, []);

  useEffect(() => {
    // The other tab may have changed the settings that this one read at launch.
    if (isBlocked) void acquireStorageLock().then(() => reloadAppAsync());
  }, [isBlocked]);

  if (!isBlocked) return children;
  return (
    <Screen title="Crankwise">
      <StatusView
        icon={AppWindow}
        title="Crankwise is open in another tab"
        message="Only one tab at a time can record rides and control your trainer. Use the other tab, or close it and this one will carry on."
      />
    </Screen>
  );
}
