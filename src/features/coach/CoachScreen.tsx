import { usePrefetchQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button, IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { LoadingView } from '@/components/ui/StatusView';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { planEndpoints } from '@/domain/contract/plan';
import { LatestAnalysisCard } from '@/features/analysis/LatestAnalysisCard';
import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import { useCurrentWeek } from '@/features/plan/useCurrentWeek';
import { ReducedWeekNotice } from '@/features/plan/week/PlanNotices';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useIsWide } from '@/theme/useIsWide';
import { CoachLinks } from './overview/CoachLinks';
import { ScoreCard } from './overview/ScoreCard';
import { TodayCard } from './overview/TodayCard';
import { WeekCard } from './overview/WeekCard';
import { WeeklyHoursCard } from './overview/WeeklyHoursCard';

function RidingDaysNotice() {
  return (
    <Notice message="This plan assumes a typical week. Tell your coach when you can really ride.">
      <Button
        label="Set your riding days"
        isCompact
        onPress={() => router.navigate('/coach/availability')}
      />
    </Notice>
  );
}

function CoachOverview() {
  const isWide = useIsWide();
  const { query: weekQuery, today } = useCurrentWeek();
  const load = useEndpointQuery(planEndpoints.getLoad, { query: { range: '6w' } });
  const trainNow = useEndpointQuery(planEndpoints.getTrainNow, {});
  const availability = useEndpointQuery(planEndpoints.getAvailability, {});
  usePrefetchQuery(gestureViewsQuery);
  const failedQueries = [load, trainNow].filter(({ isError }) => isError);

  // The cards appear together, so that none moves under the rider's finger.
  if ([load, trainNow, availability].some(({ isPending }) => isPending)) {
    return <LoadingView label="Loading your plan…" />;
  }
  return (
    <QueryView query={weekQuery} subject="your plan">
      {(week) => (
        <TwoColumns
          first={
            <>
              {failedQueries.length > 0 && !weekQuery.isError && (
                <Notice
                  severity="warning"
                  message="Your score or today’s workout may be out of date."
                >
                  <Button
                    label="Refresh"
                    isCompact
                    onPress={() => failedQueries.forEach((query) => void query.refetch())}
                  />
                </Notice>
              )}
              {week.needsWeeklyHours ? (
                <WeeklyHoursCard />
              ) : (
                availability.data?.isDefault && <RidingDaysNotice />
              )}
              {load.data && <ScoreCard load={load.data} />}
              <TodayCard
                day={week.days.find(({ date }) => date === today)}
                trainNow={trainNow.data?.date === today ? trainNow.data : undefined}
              />
              {week.reducedWeek?.state === 'offered' && (
                <ReducedWeekNotice reducedWeek={week.reducedWeek} />
              )}
              {isWide && <CoachLinks />}
            </>
          }
          second={
            <>
              <WeekCard week={week} today={today} />
              {!isWide && <CoachLinks />}
              <LatestAnalysisCard />
            </>
          }
        />
      )}
    </QueryView>
  );
}

export function CoachScreen() {
  return (
    <SubscriberGate title="Coach">
      <Screen
        title="Coach"
        maxWidth="wide"
        actions={
          <IconButton
            label="Coach chat"
            icon={MessageCircle}
            onPress={() => router.navigate('/coach/chat')}
          />
        }
      >
        <CoachOverview />
      </Screen>
    </SubscriberGate>
  );
}
