import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { bindUnits } from '@/domain/analysis/wording';
import type { RideAnalysis } from '@/domain/contract/analysis';

const SECTIONS = [
  { field: 'wentWell', title: 'What went well', icon: CircleCheck, tone: 'success' },
  { field: 'toFix', title: 'What to fix', icon: Wrench, tone: 'warning' },
  { field: 'nextStep', title: 'What to do next', icon: ArrowRight, tone: 'accent' },
] as const;

export function AnalysisFindings({ analysis }: { analysis: RideAnalysis }) {
  return SECTIONS.map(({ field, title, icon, tone }) => (
    <Row key={field} gap="md" align="flex-start">
      <Icon icon={icon} tone={tone} />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text variant="detail">{bindUnits(analysis[field])}</Text>
      </Column>
    </Row>
  ));
}
