import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { MIN_HEIGHT } from '@/theme/tokens';
import { usePlayerLayout } from './playerLayout';

type PartName = 'title' | 'actions' | 'banner' | 'metrics' | 'totals' | 'chart' | 'controls';
type PlayerParts = Record<PartName, ReactNode>;

function PortraitArrangement(parts: PlayerParts) {
  const { kind, gap, bannerHeight } = usePlayerLayout();
  return (
    <>
      <Row gap="sm">
        {parts.title}
        {parts.actions}
      </Row>
      <Column fill style={{ gap }}>
        {parts.metrics}
        <Column fill style={{ gap }}>
          {parts.chart}
          {kind === 'phone' && (
            <Row style={{ height: bannerHeight }}>{!parts.banner && parts.totals}</Row>
          )}
          <View style={[styles.bannerOverlay, { height: bannerHeight }]}>{parts.banner}</View>
        </Column>
        {parts.controls}
      </Column>
    </>
  );
}

function LandscapeArrangement(parts: PlayerParts) {
  const { kind, gap, metricsWidth, bannerHeight } = usePlayerLayout();
  const isTablet = kind === 'tablet';
  return (
    <Column fill style={isTablet && { gap }}>
      <Row style={{ gap }}>
        <Row style={{ width: metricsWidth }}>{parts.title}</Row>
        <Column fill style={{ height: bannerHeight }}>
          {parts.banner}
        </Column>
        {parts.actions}
      </Row>
      <Row fill align="stretch" style={{ gap }}>
        <Column style={{ width: metricsWidth, gap }}>
          {parts.metrics}
          {isTablet && <Row style={styles.totals}>{parts.totals}</Row>}
          {isTablet && parts.controls}
        </Column>
        <Column fill style={{ gap }}>
          {parts.chart}
          {!isTablet && parts.controls}
        </Column>
      </Row>
    </Column>
  );
}

/** The banner has a fixed slot in every layout, so that nothing moves when it appears. */
export function PlayerArrangement(parts: PlayerParts) {
  const { isLandscape } = usePlayerLayout();
  return isLandscape ? <LandscapeArrangement {...parts} /> : <PortraitArrangement {...parts} />;
}

const styles = StyleSheet.create({
  bannerOverlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  totals: { height: MIN_HEIGHT.row },
});
