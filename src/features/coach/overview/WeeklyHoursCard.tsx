import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { planEndpoints, WEEKLY_HOURS_CHOICES } from '@/domain/contract/plan';
import { useEndpointMutation } from '@/services/useEndpoint';
import { SPACE } from '@/theme/tokens';

export function WeeklyHoursCard({ onAnswered }: { onAnswered?: () => void }) {
  const answer = useEndpointMutation(planEndpoints.saveWeeklyHours, { onSuccess: onAnswered });
  return (
    <Card>
      <Column gap="xs">
        <Text variant="cardTitle" headingLevel={2}>
          How much have you ridden in a typical week lately?
        </Text>
        <Text variant="detail">One tap starts your plan at the right level.</Text>
      </Column>
      <Row gap="sm" wrap>
        {WEEKLY_HOURS_CHOICES.map(({ label, weeklyHours }) => (
          <Button
            key={label}
            label={label}
            isCompact
            disabled={answer.isPending}
            style={styles.choice}
            onPress={() => answer.mutate({ body: { weeklyHours } })}
          />
        ))}
      </Row>
      <RequestErrorNotice error={answer.error} title="Your answer was not saved" />
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: SPACE.xs },
});
