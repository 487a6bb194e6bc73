import { router } from 'expo-router';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { planEndpoints, type PlanNotice, type PlanWeek } from '@/domain/contract/plan';
import { RAMP_TEST_PROGRAM } from '@/domain/player/rampTest';
import { openPreRideCheck } from '@/features/library/workoutRoutes';
import { useEndpointMutation } from '@/services/useEndpoint';

const NOTICE_ACTIONS = {
  edit_availability: {
    label: 'Edit availability',
    onPress: () => router.navigate('/coach/availability'),
  },
  ramp_test: {
    label: 'Take the ramp test',
    onPress: () => openPreRideCheck({ workoutId: RAMP_TEST_PROGRAM.id }),
  },
};

export function PlanNotices({ notices }: { notices: PlanNotice[] }) {
  return notices.map(({ severity, text, action }) => (
    <Notice key={text} severity={severity} message={text}>
      {action && <Button isCompact {...NOTICE_ACTIONS[action]} />}
    </Notice>
  ));
}

export function ReducedWeekNotice({ reducedWeek }: Pick<PlanWeek, 'reducedWeek'>) {
  const answer = useEndpointMutation(planEndpoints.answerReducedWeek);
  if (!reducedWeek) return null;
  const isOffered = reducedWeek.state === 'offered';
  const getAnswerProps = (isAccepted: boolean) => ({
    disabled: answer.isPending,
    isBusy: answer.isPending && answer.variables.body.isAccepted === isAccepted,
    onPress: () => answer.mutate({ body: { isAccepted } }),
  });
  return (
    <>
      <Notice
        icon={BatteryCharging}
        title={isOffered ? 'Time for a lighter week?' : 'This is a lighter week'}
        message={reducedWeek.text}
      >
        {isOffered && <Button label="Make it lighter" isCompact {...getAnswerProps(true)} />}
        <Button
          label={isOffered ? 'No thanks' : 'Restore the full week'}
          isCompact
          {...getAnswerProps(false)}
        />
      </Notice>
      <RequestErrorNotice error={answer.error} title="Your week was not changed" />
    </>
  );
}
