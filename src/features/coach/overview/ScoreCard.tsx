import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { SvgSurface } from '@/components/charts/surface/SvgSurface';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LoadResponse } from '@/domain/contract/plan';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { buildSparklinePath } from '../fitness/loadGeometry';
import { LoadFigures } from '../LoadFigures';

export function ScoreCard({ load }: { load: LoadResponse }) {
  const { colors } = useTheme();
  return (
    <Card isTinted>
      <Row gap="md" align="flex-start">
        <Figure
          label="Fitness score"
          term="score"
          variant="heroMetric"
          value={load.score}
          unit="of 100"
          testID="score-value"
        />
        <Touchable
          accessibilityHint="Opens your fitness curves"
          onPress={() => router.navigate('/coach/fitness')}
          style={styles.trend}
        >
          <Row justify="flex-end">
            <Text variant="label" tone="accent">
              {load.band.label}
            </Text>
            <Icon icon={ChevronRight} tone="accent" size={16} />
          </Row>
          <ChartFrame height={48}>
            {(size) => (
              <SvgSurface
                {...size}
                shapes={[
                  {
                    key: 'ctl',
                    path: buildSparklinePath(load.days, size),
                    color: colors.accent,
                    strokeWidth: 2.5,
                  },
                ]}
              />
            )}
          </ChartFrame>
        </Touchable>
      </Row>
      <LoadFigures day={load.current} />
      {load.isEstimated && (
        <Text variant="caption">Estimated from your weekly hours, until your rides take over.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ trend: { flex: 1, gap: SPACE.xs } });
