import { useWindowDimensions } from 'react-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { findPeakPct } from '@/components/charts/geometry/blocks';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { RideProgram } from '@/domain/player/rideProgram';
import { formatMinutes } from '@/domain/units';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import { estimateWorkoutLoad } from '@/domain/workout/workoutLoad';
import { useIsWide } from '@/theme/useIsWide';

/** In a lower window the profile would push the devices out of view. */
const MIN_HEIGHT_WITH_PROFILE = 700;

interface ProgramCardProps {
  program: RideProgram;
  extraEnduranceSec: number;
  /** Undefined while the typed FTP is invalid. */
  ftpW: number | undefined;
}

export function ProgramCard({ program, extraEnduranceSec, ftpW }: ProgramCardProps) {
  const { mode, description, durationSec, segments } = program;
  const profileHeight = useIsWide() ? 140 : 56;
  const hasProfile =
    useWindowDimensions().height >= MIN_HEIGHT_WITH_PROFILE && mode !== 'free_ride';
  return (
    <Card isTinted>
      {durationSec === null ? (
        <Text>{description}</Text>
      ) : (
        <Row>
          <Figure label="Time" value={Math.round(durationSec / 60)} unit="min" />
          <Figure label="TSS" term="tss" value={Math.round(estimateWorkoutLoad(program).tss)} />
          <Figure
            label="Top target"
            testID="top-target-value"
            value={ftpW === undefined ? null : calculateTargetPower(ftpW, findPeakPct(segments))}
            unit="W"
          />
        </Row>
      )}
      {hasProfile && (
        <ChartFrame height={profileHeight}>
          {(size) => <MiniProfile segments={segments} {...size} />}
        </ChartFrame>
      )}
      {extraEnduranceSec > 0 && (
        <Text variant="detail">{`Includes ${formatMinutes(extraEnduranceSec)} of extra zone 2 from your plan.`}</Text>
      )}
    </Card>
  );
}
