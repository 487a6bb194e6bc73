import type { ReactNode } from 'react';
import { RideChart } from '@/components/charts/RideChart';
import { Card } from '@/components/ui/Card';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { RAMP_TEST_PROGRAM } from '@/domain/player/rampTest';
import type { RideSummary, Sample } from '@/domain/ride/ride';
import { SaveRideFileButton } from '@/features/exports/SaveRideFileButton';
import { useIsWide } from '@/theme/useIsWide';
import { BestPowerCard } from './BestPowerCard';
import { IntervalTableCard } from './IntervalTableCard';
import { RampTestCard } from './RampTestCard';
import { ManualEntryCard, RideLoadCard, RideTotalsCard } from './RideFigureCards';
import { ZoneTimeCard } from './ZoneTimeCard';

interface RideReportProps {
  ride: RideSummary;
  samples: readonly Sample[];
  effortCard: ReactNode;
  analysisCard?: ReactNode;
  uploadCard?: ReactNode;
  repeatButton?: ReactNode;
}

/** The figures of one ride, as Summary and Ride detail both show them. */
export function RideReport({
  ride,
  samples,
  effortCard,
  analysisCard,
  uploadCard,
  repeatButton,
}: RideReportProps) {
  const isWide = useIsWide();
  const chartHeight = isWide ? 220 : 130;
  return (
    <TwoColumns
      first={
        <>
          {ride.workoutId === RAMP_TEST_PROGRAM.id && <RampTestCard ride={ride} />}
          {samples.length > 0 ? (
            <>
              <RideLoadCard ride={ride} />
              <Card>
                <RideChart
                  laps={ride.laps}
                  samples={samples}
                  ftpW={ride.ftpW}
                  height={chartHeight}
                />
              </Card>
              <RideTotalsCard ride={ride} />
            </>
          ) : (
            <ManualEntryCard ride={ride} />
          )}
          {uploadCard}
        </>
      }
      second={
        <>
          {effortCard}
          {analysisCard}
          <ZoneTimeCard timeInZoneSec={ride.timeInZoneSec} />
          <BestPowerCard ride={ride} />
          <IntervalTableCard laps={ride.laps} />
          {repeatButton}
          <SaveRideFileButton ride={ride} samples={samples} />
        </>
      }
    />
  );
}
