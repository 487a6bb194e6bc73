import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { MIN_HEIGHT } from '@/theme/tokens';
import { usePlayerLayout } from './playerLayout';

type PartName = 'title' | 'actions' | 'banner' | 'metrics' | 'totals' | 'chart' | 'controls';
type PlayerParts = Record<PartName, ReactNode>;

function PortraitArrangement({
  title,
  actions,
  banner,
  metrics,
  totals,
  chart,
  controls,
}: PlayerParts) {
  const { kind, gap, bannerHeight } = usePlayerLayout();
  return (
    <>
      <Row gap="sm">
        {title}
        {actions}
      </Row>
      <Column fill style={{ gap }}>
        {metrics}
        <Column fill style={{ gap }}>
          {chart}
          {kind === 'phone' && <Row style={{ height: bannerHeight }}>{!banner && totals}</Row>}
          <View style={[styles.bannerOverlay, { height: bannerHeight }]}>{banner}</View>
        </Column>
        {controls}
      </Column>
    </>
  );
}

function LandscapeArrangement({
  title,
  actions,
  banner,
  metrics,
  totals,
  chart,
  controls,
}: PlayerParts) {
  const { kind, gap, metricsWidth, bannerHeight } = usePlayerLayout();
  const isTablet = kind === 'tablet';
  return (
    <Column fill style={isTablet && { gap }}>
      <Row style={{ gap }}>
        <Row style={{ width: metricsWidth }}>{title}</Row>
        <Column fill style={{ height: bannerHeight }}>
          {banner}
        </Column>
        {actions}
      </Row>
      <Row fill align="stretch" style={{ gap }}>
        <Column style={{ width: metricsWidth, gap }}>
          {metrics}
          {isTablet && <Row style={styles.totals}>{totals}</Row>}
          {isTablet && controls}
        </Column>
        <Column fill style={{ gap }}>
          {chart}
          {!isTablet && controls}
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
