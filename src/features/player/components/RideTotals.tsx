import { StyleSheet } from 'react-native';
import { showExplanation } from '@/components/ui/dialog';
import { Row } from '@/components/ui/Flex';
import { GLOSSARY } from '@/components/ui/glossary';
import { Touchable } from '@/components/ui/Touchable';
import { formatDistance } from '@/domain/units';
import { useProfileStore } from '@/storage/profileStore';
import { MIN_HEIGHT } from '@/theme/tokens';
import { useRideState } from '../controller/useRideController';
import { LiveValue, PlayerText, type ValueSelector } from './PlayerText';

function Total({ unit, selectValue }: { unit: string; selectValue: ValueSelector }) {
  return (
    <Row fill align="baseline" justify="center" gap="xs">
      <PlayerText variant="smallMetric">
        <LiveValue selectValue={selectValue} />
      </PlayerText>
      <PlayerText variant="detail">{unit}</PlayerText>
    </Row>
  );
}

export function RideTotals() {
  const units = useProfileStore((profile) => profile.units);
  const hasDistanceTile = useRideState(({ mode }) => mode === 'free_ride');
  return (
    <>
      <Touchable
        accessibilityHint="Explains TSS"
        onPress={() => showExplanation(GLOSSARY.tss)}
        style={styles.button}
      >
        <Total unit="TSS" selectValue={({ tss }) => tss && Math.round(tss)} />
      </Touchable>
      <Total unit="kJ" selectValue={({ workKj }) => workKj && Math.round(workKj)} />
      {!hasDistanceTile && (
        <Total
          unit={formatDistance(0, units).unit}
          selectValue={({ distanceM }) => formatDistance(distanceM, units).value}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_HEIGHT.control },
});
