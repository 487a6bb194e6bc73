import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import type { LoadDay } from '@/domain/load/loadDay';
import { formatSignedInteger } from '@/domain/units';

export function LoadFigures({ day: { ctl, atl, tsb } }: { day: LoadDay }) {
  return (
    <Row gap="sm" align="flex-start">
      <Figure label="Fitness" term="fitness" value={Math.round(ctl)} testID="fitness-value" />
      <Figure label="Fatigue" term="fatigue" value={Math.round(atl)} testID="fatigue-value" />
      <Figure label="Form" term="form" value={formatSignedInteger(tsb)} testID="form-value" />
    </Row>
  );
}
