import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getWeekStartDate, type LocalDate } from '@/domain/calendar';
import { planEndpoints } from '@/domain/contract/plan';
import { ExportWeekButton } from '@/features/exports/ExportWeekButton';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { useEndpointQuery } from '@/services/useEndpoint';
import { formatRelativeWeek } from './planText';
import { useCurrentWeek } from './useCurrentWeek';
import { WeekView } from './week/WeekView';

function WeeklyPlan() {
  const { query: currentQuery, today } = useCurrentWeek();
  // Undefined follows the current week, also past midnight on Sunday.
  const [otherWeekStartDate, setOtherWeekStartDate] = useState<LocalDate>();
  const otherQuery = useEndpointQuery(
    planEndpoints.getPlan,
    { query: { weekStartDate: otherWeekStartDate } },
    { enabled: otherWeekStartDate !== undefined, placeholderData: (previousWeek) => previousWeek },
  );
  const query = otherWeekStartDate ? otherQuery : currentQuery;
  const week = query.data;
  const weekStartDate = week?.weekStartDate ?? otherWeekStartDate ?? getWeekStartDate(today);

  function selectWeek(date: LocalDate) {
    setOtherWeekStartDate(date === currentQuery.data?.weekStartDate ? undefined : date);
  }

  return (
    <Screen
      title={formatRelativeWeek(weekStartDate, today)}
      subtitle={weekStartDate > today ? 'Preview' : undefined}
      backHref="/coach"
      maxWidth="wide"
      actions={
        <>
          {week && week.period !== 'past' && <ExportWeekButton weekStartDate={weekStartDate} />}
          <Button
            label="Availability"
            isCompact
            onPress={() => router.navigate('/coach/availability')}
          />
        </>
      }
      footer={
        otherWeekStartDate &&
        !week && (
          <Button label="Back to this week" onPress={() => setOtherWeekStartDate(undefined)} />
        )
      }
    >
      <QueryView query={query} subject="your plan">
        {(data) => <WeekView week={data} today={today} onSelectWeek={selectWeek} />}
      </QueryView>
    </Screen>
  );
}

export function PlanScreen() {
  return (
    <SubscriberGate title="Weekly plan" backHref="/coach">
      <WeeklyPlan />
    </SubscriberGate>
  );
}
