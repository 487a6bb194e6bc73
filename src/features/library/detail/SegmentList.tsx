import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { groupRepeats, type RepeatGroup, type SegmentGroup } from '@/domain/workout/repeatGroups';
import { formatRamp, formatSegmentTarget } from '@/domain/workout/segmentSummary';
import { calculateMeanPct, stripLabelNumber } from '@/domain/workout/steps';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import type { Segment } from '@/domain/workout/workout';
import { getZoneIndex } from '@/domain/workout/zones';
import { ZONE_COLORS } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** An imported workout can have 2,000 segments that do not repeat. */
const PAGE_SIZE = 40;

interface SegmentRowProps {
  segment: Segment;
  ftpW: number;
  repeatCount?: number;
  label?: string;
}

function SegmentRow({ segment, ftpW, repeatCount, label }: SegmentRowProps) {
  const { startPct, endPct, cadenceTarget, isFreeRide } = segment;
  const zoneIndex = getZoneIndex(calculateMeanPct([segment]));
  const details = [
    label ?? stripLabelNumber(segment.label),
    !isFreeRide && `Z${zoneIndex + 1}`,
    cadenceTarget && `${cadenceTarget} rpm`,
  ];
  return (
    <Row accessible gap="md" testID="segment-row">
      <View style={[styles.zoneBar, { backgroundColor: ZONE_COLORS[zoneIndex] }]} />
      <Column fill>
        <Text variant="strong">
          {repeatCount !== undefined && `${repeatCount} × `}
          {formatSegmentTarget(segment)}
        </Text>
        <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      {!isFreeRide && (
        <Text variant="label" isTabular>
          {formatRamp(calculateTargetPower(ftpW, startPct), calculateTargetPower(ftpW, endPct))} W
        </Text>
      )}
    </Row>
  );
}

function RepeatRows({
  group: { repeatCount, children, recovery },
  ftpW,
}: {
  group: RepeatGroup;
  ftpW: number;
}) {
  const { colors } = useTheme();
  const onlyChild = children.length === 1 ? children[0] : undefined;
  const unit = children.some(({ kind }) => kind === 'repeat') ? 'sets' : 'rounds';
  if (onlyChild?.kind === 'segment') {
    return (
      <>
        <SegmentRow segment={onlyChild.segment} ftpW={ftpW} repeatCount={repeatCount} />
        {recovery && <SegmentRow segment={recovery} ftpW={ftpW} label="Between efforts" />}
      </>
    );
  }
  return (
    <Column gap="md" style={[styles.repeat, { borderColor: colors.track }]}>
      <Text variant="overline" tone="accent">
        {repeatCount} {unit}
      </Text>
      <GroupRows groups={children} ftpW={ftpW} />
      {recovery && <SegmentRow segment={recovery} ftpW={ftpW} label={`Between ${unit}`} />}
    </Column>
  );
}

function GroupRows({ groups, ftpW }: { groups: SegmentGroup[]; ftpW: number }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {groups
        .slice(0, visibleCount)
        .map((group, index) =>
          group.kind === 'segment' ? (
            <SegmentRow key={index} segment={group.segment} ftpW={ftpW} />
          ) : (
            <RepeatRows key={index} group={group} ftpW={ftpW} />
          ),
        )}
      {groups.length > visibleCount && (
        <Button
          label="Show more segments"
          isCompact
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}

export function SegmentList({ segments, ftpW }: { segments: readonly Segment[]; ftpW: number }) {
  return (
    <Card title="Segments">
      <GroupRows groups={groupRepeats(segments)} ftpW={ftpW} />
    </Card>
  );
}

const styles = StyleSheet.create({
  zoneBar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  repeat: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.small },
});
