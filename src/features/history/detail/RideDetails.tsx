import { useQuery } from '@tanstack/react-query';
import { QueryStatus } from '@/components/ui/QueryView';
import { LoadingView } from '@/components/ui/StatusView';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import { AnalysisCard } from '@/features/analysis/AnalysisCard';
import { UploadCard } from '@/features/sync/UploadCard';
import { useRideRepository } from '@/services/rideStorage';
import { useCurrentUserId } from '@/storage/sessionStore';
import type { HistoryRide } from '../list/historyItems';
import { RideReport } from '../report/RideReport';
import { SavedEffortCard } from '../report/SavedEffortCard';
import { StorageErrorView } from '../StorageErrorView';
import { RideAgainButton } from './RideAgainButton';
import { SAMPLE_QUERY, useAccountRide } from './useHistoryRide';

/** Reads the ride from this device, or from the account if this device lacks a readable copy. */
export function RideDetails({ listedRide }: { listedRide: HistoryRide }) {
  const repository = useRideRepository();
  const userId = useCurrentUserId();
  const { id: rideId, ownerUserId, syncState, tss } = listedRide;
  const deviceQuery = useQuery({
    queryKey: ['device', 'ride', rideId],
    queryFn: () => repository.getRide(rideId),
    staleTime: 'static',
    ...SAMPLE_QUERY,
  });
  const isInAccount = ownerUserId === userId && syncState === 'synced';
  const needsAccount = isInAccount && !deviceQuery.isPending && !deviceQuery.data;
  const accountQuery = useAccountRide(rideId, { enabled: needsAccount });

  const accountData = accountQuery.data;
  const details =
    deviceQuery.data ??
    (accountData && { ride: accountData.ride, samples: convertToSamples(accountData.samples) });
  if (!details) {
    if (needsAccount) return <QueryStatus query={accountQuery} subject="this ride" />;
    if (deviceQuery.isPending) return <LoadingView label="Loading this ride…" />;
    return <StorageErrorView title="Could not load this ride" onRetry={deviceQuery.refetch} />;
  }

  // The list is kept current, and a new effort rating can change an estimated TSS.
  const ride = { ...details.ride, tss };
  return (
    <RideReport
      ride={ride}
      samples={details.samples}
      uploadCard={details.samples.length > 0 && <UploadCard ride={listedRide} />}
      effortCard={<SavedEffortCard ride={{ ...ride, ownerUserId }} />}
      analysisCard={<AnalysisCard rideId={rideId} isSynced={isInAccount} />}
      repeatButton={ride.workoutId !== null && <RideAgainButton workoutId={ride.workoutId} />}
    />
  );
}
