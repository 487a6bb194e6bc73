import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/useTheme';
import type { Delivery } from '../useConversation';
import { CoachBubble, QuestionBubble } from './Bubble';

interface PendingQuestionProps {
  text: string;
  delivery: Delivery;
  onRetry: () => void;
  onRemove: () => void;
}

export function PendingQuestion({ text, delivery, onRetry, onRemove }: PendingQuestionProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <>
      <QuestionBubble text={text} />
      {delivery.state === 'sending' ? (
        <CoachBubble>
          <Row gap="sm">
            <ActivityIndicator aria-hidden color={colors.secondary} />
            <Text variant="detail">Sending…</Text>
          </Row>
        </CoachBubble>
      ) : (
        <Column gap="xs" align="flex-end">
          <Text role="alert" variant="detail" tone="danger" align="right">
            Not sent. {delivery.cause}
          </Text>
          <Row gap="sm">
            <Button label="Delete" variant="plainDanger" isCompact onPress={onRemove} />
            <Button
              label="Retry"
              icon={RotateCw}
              isCompact
              disabled={!isOnline}
              onPress={onRetry}
            />
          </Row>
        </Column>
      )}
    </>
  );
}
