import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { LoadingView } from '@/components/ui/StatusView';
import { getWeekStartDate, type LocalDate } from '@/domain/calendar';
import { planEndpoints } from '@/domain/contract/plan';
import { ExportWeekButton } from '@/features/exports/ExportWeekButton';
import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { useEndpointQuery } from '@/services/useEndpoint';
import { DragPreview } from './drag/DragPreview';
import { useItemDrag, type ItemDrag } from './drag/useItemDrag';
import { formatRelativeWeek } from './planText';
import { useCurrentWeek } from './useCurrentWeek';
import { WeekView } from './week/WeekView';

const TITLE_BAR = { title: 'Weekly plan', backHref: '/coach' } as const;

function WeeklyPlan({ drag }: { drag: ItemDrag }) {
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
      backHref={TITLE_BAR.backHref}
      maxWidth="wide"
      scrollViewProps={drag.scrollViewProps}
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
        {(data) => <WeekView week={data} today={today} drag={drag} onSelectWeek={selectWeek} />}
      </QueryView>
    </Screen>
  );
}

/** The plan works without dragging if the gesture code fails to load. */
function DraggableWeeklyPlan() {
  const drag = useItemDrag();
  const gestureViews = useQuery(gestureViewsQuery);
  if (!gestureViews.isFetched) {
    return (
      <Screen {...TITLE_BAR} maxWidth="wide">
        <LoadingView label="Loading your plan…" />
      </Screen>
    );
  }
  // The root view encloses the scroll view, which on Android would otherwise intercept a drag.
  const RootView = gestureViews.data?.GestureHandlerRootView ?? View;
  return (
    <RootView style={styles.fill}>
      <WeeklyPlan drag={drag} />
      <DragPreview drag={drag} />
    </RootView>
  );
}

export function PlanScreen() {
  return (
    <SubscriberGate {...TITLE_BAR}>
      <DraggableWeeklyPlan />
    </SubscriberGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
