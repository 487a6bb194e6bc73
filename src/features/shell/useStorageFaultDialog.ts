import { useEffect } from 'react';
import { showExplanation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useStorageStatus, type StorageFault } from '@/storage/persistedStore';

function joinLabels(faults: StorageFault[], operation: StorageFault['operation']): string {
  return faults
    .filter((fault) => fault.operation === operation)
    .map(({ label }) => label)
    .join(' and ');
}

/** A write can fail in mid-ride, so it is reported by a toast, which blocks no control. */
export function useStorageFaultDialog() {
  const faults = useStorageStatus((status) => status.faults);

  useEffect(() => {
    if (faults.length === 0) return;
    useStorageStatus.setState({ faults: [] });
    const unreadableLabels = joinLabels(faults, 'read');
    const unwritableLabels = joinLabels(faults, 'write');
    if (unreadableLabels) {
      showExplanation({
        title: 'Some saved data was damaged',
        message: `Crankwise could not read all of your ${unreadableLabels}, and reset the damaged part. Your rides and everything else are untouched.`,
      });
    }
    if (unwritableLabels) {
      showToast(
        `Could not save your ${unwritableLabels}. Free up some storage and try again.`,
        'error',
      );
    }
  }, [faults]);
}
