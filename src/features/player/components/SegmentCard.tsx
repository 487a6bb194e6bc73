import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Dot';
import { Column, Row } from '@/components/ui/Flex';
import { ZONE_COLORS } from '@/theme/palettes';
import { MIN_HEIGHT } from '@/theme/tokens';
import { useRideController, useRideState } from '../controller/useRideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { describeNextSegment, describeSegment, selectTargetZone } from '../segmentText';
import { PlayerText } from './PlayerText';

function CurrentSegment() {
  const segment = useRideState((state) => state.segment);
  const zoneIndex = useRideState(selectTargetZone);
  const difficultyPct = useRideState((state) => state.difficultyPct);
  return (
    <Column fill accessible aria-live="polite" testID="current-segment">
      <PlayerText variant="cardTitle" headingLevel={1}>
        {segment.label || `Segment ${segment.index + 1}`}
      </PlayerText>
      <Row gap="xs">
        {zoneIndex !== null && <Dot color={ZONE_COLORS[zoneIndex]} />}
        <PlayerText variant="detail" tone="secondary" style={styles.fill}>
          {describeSegment(segment, zoneIndex, difficultyPct)}
        </PlayerText>
      </Row>
    </Column>
  );
}

function NextSegment() {
  const { isLandscape } = usePlayerLayout();
  const { extendLastSegment } = useRideController();
  const nextSegment = useRideState((state) => state.nextSegment);
  const canExtend = useRideState((state) => state.canExtend);
  const ftpW = useRideState((state) => state.ftpW);
  const difficultyPct = useRideState((state) => state.difficultyPct);
  if (!nextSegment) {
    return (
      canExtend && (
        <Button
          label="5 min"
          aria-label="Add 5 minutes"
          icon={Plus}
          isCompact
          onPress={extendLastSegment}
        />
      )
    );
  }
  return (
    <Column accessible testID="next-segment" style={styles.next}>
      <PlayerText variant="detail" tone="secondary" align="right">
        {isLandscape && nextSegment.label ? `Next: ${nextSegment.label}` : 'Next'}
      </PlayerText>
      <PlayerText variant="strong" align="right">
        {describeNextSegment(nextSegment, ftpW, difficultyPct)}
      </PlayerText>
    </Column>
  );
}

/** The current and the next segment, above `children`. */
export function SegmentCard({ children }: { children: ReactNode }) {
  const { cardPadding, gap } = usePlayerLayout();
  return (
    <Card style={[styles.fill, cardPadding, { gap, paddingBottom: cardPadding.paddingHorizontal }]}>
      <Row gap="sm" style={styles.heading}>
        <CurrentSegment />
        <NextSegment />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { minHeight: MIN_HEIGHT.control },
  next: { maxWidth: '50%' },
});
