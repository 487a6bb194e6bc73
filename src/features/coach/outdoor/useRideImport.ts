import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { MAX_RIDE_FILE_BYTES } from '@/domain/formats/fileLimits';
import { formatCount } from '@/domain/units';
import { pickFiles, type PickedFile } from '@/services/files/pickFiles';
import { useServices } from '@/services/services';
import { getDeviceTimeZone } from '@/services/timeZone';
import { useProfileStore } from '@/storage/profileStore';
import { getCurrentUserId } from '@/storage/sessionStore';
import { importRideFiles, type ImportResult } from './importRideFiles';

/** An import continues after the rider leaves the screen, and reports its result in a toast. */
export function useRideImport() {
  const { callEndpoint, queryClient } = useServices().api;
  const [{ results, fileCount }, setProgress] = useState({
    results: [] as ImportResult[],
    fileCount: 0,
  });

  async function runImport({
    files,
    keptResults = [],
  }: {
    files: PickedFile[];
    keptResults?: ImportResult[];
  }) {
    const userId = getCurrentUserId();
    const context = {
      callEndpoint,
      generateId: randomUUID,
      ftpW: useProfileStore.getState().ftpW,
      timeZone: getDeviceTimeZone(),
      isCancelled: () => getCurrentUserId() !== userId,
    };
    const allResults = [...keptResults];
    const totalCount = keptResults.length + files.length;
    setProgress({ results: keptResults, fileCount: totalCount });
    await importRideFiles(files, context, (result) => {
      allResults.push(result);
      setProgress({ results: [...allResults], fileCount: totalCount });
    });
    await queryClient.invalidateQueries();
    const addedCount = allResults.filter(({ outcome }) =>
      ['added', 'replaced'].includes(outcome),
    ).length;
    showToast(
      `Added ${addedCount} of ${formatCount(totalCount, 'ride')}`,
      addedCount < totalCount ? 'warning' : 'info',
    );
  }

  const { mutate, isPending } = useMutation({ mutationFn: runImport });
  const retryableFiles = results.flatMap(({ outcome, file }) =>
    outcome === 'retryable' ? file : [],
  );

  return {
    results,
    fileCount,
    isImporting: isPending,
    canRetry: !isPending && retryableFiles.length > 0,
    chooseFiles: () =>
      void pickFiles({ maxBytes: MAX_RIDE_FILE_BYTES }).then(
        (files) => files.length > 0 && mutate({ files }),
        () => showToast('Your files could not be opened. Try again.', 'error'),
      ),
    retryFiles: () =>
      mutate({
        files: retryableFiles,
        keptResults: results.filter(({ outcome }) => outcome !== 'retryable'),
      }),
  };
}
