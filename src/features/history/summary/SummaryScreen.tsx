import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { RideSummary, Sample } from '@/domain/ride/ride';
import { isRideActive } from '@/features/player/controller/rideController';
import { useRideController, useRideState } from '@/features/player/controller/useRideController';
import { UploadCard } from '@/features/sync/UploadCard';
import { useRideEntry } from '@/services/rideQueries';
import { useToday } from '@/services/useToday';
import { EffortCard } from '../report/EffortCard';
import { RideReport } from '../report/RideReport';
import { SavedEffortCard } from '../report/SavedEffortCard';
import { formatRideStart } from '../rideText';
import { SummaryFooter } from './SummaryFooter';

interface FinishedRide {
  summary: RideSummary;
  samples: readonly Sample[];
}

/** Keeps returning the finished ride after the controller has saved or discarded it. */
function useFinishedRide(): FinishedRide | null {
  const summary = useRideState((state) => state.summary);
  const samples = useRideState((state) => state.samples);
  const [finishedRide, setFinishedRide] = useState(summary && { summary, samples });
  if (summary && summary !== finishedRide?.summary) setFinishedRide({ summary, samples });
  return finishedRide;
}

function FinishedRideScreen({ summary, samples }: FinishedRide) {
  const controller = useRideController();
  const today = useToday();
  const finishReason = useRideState((state) => state.finishReason);
  const [isUploadRequested, setIsUploadRequested] = useState(false);
  const entry = useRideEntry(summary.id, { enabled: isUploadRequested }).data;
  const uploadedRide = entry?.kind === 'saved' && entry.overview;

  return (
    <Screen
      title="Ride complete"
      subtitle={`${summary.workoutName} · ${formatRideStart(summary, today)}`}
      maxWidth="wide"
      actions={
        finishReason === 'rider' && (
          <Button label="Ride on" isCompact onPress={controller.reopenRide} />
        )
      }
      footer={
        isUploadRequested ? (
          <>
            {uploadedRide && <UploadCard ride={uploadedRide} />}
            <Button label="Done" variant="accent" onPress={() => router.dismissTo('/history')} />
          </>
        ) : (
          <SummaryFooter rideId={summary.id} onUploadRequested={() => setIsUploadRequested(true)} />
        )
      }
    >
      {finishReason === 'time_limit' && (
        <Notice message="A ride can last at most 24 hours, so this one has ended." />
      )}
      <RideReport
        ride={summary}
        samples={samples}
        effortCard={
          uploadedRide ? (
            <SavedEffortCard ride={uploadedRide} />
          ) : (
            <EffortCard effortRating={summary.effortRating} onRate={controller.setEffortRating} />
          )
        }
      />
    </Screen>
  );
}

export function SummaryScreen() {
  const isActive = useRideState(isRideActive);
  const finishedRide = useFinishedRide();
  if (isActive) return <Redirect href="/ride/player" />;
  return finishedRide ? <FinishedRideScreen {...finishedRide} /> : <Redirect href="/" />;
}
