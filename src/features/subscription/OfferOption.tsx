import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Offer } from '@/domain/contract/entitlement';
import { useTheme } from '@/theme/useTheme';
import { formatPrice, PLAN_LABELS } from './offerText';

interface OfferOptionProps {
  offer: Offer;
  description: string;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferOption({ offer, description, isSelected, ...props }: OfferOptionProps) {
  const { colors } = useTheme();
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      style={{ borderWidth: 1, borderColor: isSelected ? colors.accent : colors.border }}
      {...props}
    >
      <Row gap="md">
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          tone={isSelected ? 'accent' : 'secondary'}
          size={24}
        />
        <Column fill>
          <Text variant="strong">{PLAN_LABELS[offer.plan]}</Text>
          <Text variant="detail">{description}</Text>
        </Column>
        <Text variant="smallMetric">{formatPrice(offer)}</Text>
      </Row>
    </TouchableCard>
  );
}
