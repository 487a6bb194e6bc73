import type { PropsWithChildren } from 'react';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { RideSummary } from '@/domain/ride/ride';
import { formatClockTime, formatDistance, formatSpeed } from '@/domain/units';
import { sumDurations } from '@/domain/workout/steps';
import { useProfileStore } from '@/storage/profileStore';
import { formatTss } from '../rideText';

function explainTss({ tss, isTssEstimated, avgPowerW }: RideSummary): string | null {
  if (tss === null) return 'Rides under 5 minutes have no TSS.';
  if (!isTssEstimated) return null;
  return `TSS is estimated, because ${avgPowerW === null ? 'this ride' : 'part of this ride'} has no power data.`;
}

/** `children` are the figures beside the TSS. */
function TssCard({ ride, children }: PropsWithChildren<{ ride: RideSummary }>) {
  const explanation = explainTss(ride);
  return (
    <Card isTinted>
      <Row gap="xs" align="flex-start">
        <Figure
          testID="summary-tss"
          label="TSS"
          term="tss"
          variant="metric"
          value={formatTss(ride)}
        />
        {children}
      </Row>
      {explanation !== null && <Text variant="detail">{explanation}</Text>}
    </Card>
  );
}

export function RideLoadCard({ ride }: { ride: RideSummary }) {
  return (
    <TssCard ride={ride}>
      <Figure testID="summary-np" label="NP" term="np" variant="metric" value={ride.npW} unit="W" />
      <Figure
        testID="summary-if"
        label="IF"
        term="if"
        variant="metric"
        value={ride.intensityFactor?.toFixed(2) ?? null}
      />
    </TssCard>
  );
}

/** A ride without samples has only these two figures. */
export function ManualEntryCard({ ride }: { ride: RideSummary }) {
  return (
    <TssCard ride={ride}>
      <Figure
        testID="summary-duration"
        label="Time"
        variant="metric"
        value={formatClockTime(ride.durationSec)}
      />
    </TssCard>
  );
}

export function RideTotalsCard({ ride }: { ride: RideSummary }) {
  const units = useProfileStore((profile) => profile.units);
  const hasDistance = ride.distanceM > 0;
  const distance = hasDistance ? formatDistance(ride.distanceM, units) : { value: null };
  const speed = hasDistance ? formatSpeed(ride.avgSpeedMs, units) : { value: null };
  return (
    <Card>
      <Row gap="xs" align="flex-start">
        <Figure testID="summary-duration" label="Time" value={formatClockTime(ride.durationSec)} />
        <Figure label="Distance" {...distance} />
        <Figure label="Avg speed" {...speed} />
      </Row>
      <Row gap="xs" align="flex-start">
        <Figure label="Avg power" value={ride.avgPowerW} unit="W" />
        <Figure label="Avg HR" value={ride.avgHr} unit="bpm" />
        <Figure label="Cadence" value={ride.avgCadence} unit="rpm" />
      </Row>
      <Row gap="xs" align="flex-start">
        <Figure label="Work" value={ride.workKj} unit="kJ" />
        <Figure label="FTP" term="ftp" value={ride.ftpW} unit="W" />
        {ride.laps.length > 0 ? (
          <Figure label="Difficulty" value={ride.difficultyPct} unit="%" />
        ) : (
          <Figure label="Stopped" value={formatClockTime(sumDurations(ride.pauses))} />
        )}
      </Row>
    </Card>
  );
}
