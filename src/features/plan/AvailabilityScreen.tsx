import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { QueryView, RequestErrorNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { planEndpoints } from '@/domain/contract/plan';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { useEndpointQuery } from '@/services/useEndpoint';
import { describeWeek } from './availability/availabilityText';
import { OverridesCard } from './availability/OverridesCard';
import { useWeekForm } from './availability/useWeekForm';
import { WeekdayEditor } from './availability/WeekdayEditor';

const TITLE_BAR = { title: 'Availability', backHref: '/coach/plan' } as const;

function AvailabilityEditor() {
  const query = useEndpointQuery(planEndpoints.getAvailability, {});
  const form = useWeekForm(query.data?.days ?? []);
  return (
    <Screen
      {...TITLE_BAR}
      maxWidth="wide"
      footer={
        query.data && (
          <>
            <RequestErrorNotice error={form.error} title="Your week was not saved" />
            <Button
              label="Save usual week"
              variant="accent"
              disabled={!form.isEdited && !query.data.isDefault}
              isBusy={form.isPending}
              onPress={form.submitForm}
            />
          </>
        )
      }
    >
      <QueryView query={query} subject="your availability">
        {({ overrides, today }) => (
          <TwoColumns
            first={
              <Card title="Your usual week">
                <Text variant="detail">{describeWeek(form.drafts)}</Text>
                <Column>
                  {form.drafts.map((draft) => (
                    <WeekdayEditor key={draft.weekday} {...form.getEditorProps(draft)} />
                  ))}
                </Column>
              </Card>
            }
            second={<OverridesCard overrides={overrides} today={today} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function AvailabilityScreen() {
  return (
    <SubscriberGate {...TITLE_BAR}>
      <AvailabilityEditor />
    </SubscriberGate>
  );
}
