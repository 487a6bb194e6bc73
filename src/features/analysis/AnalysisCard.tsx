import { router } from 'expo-router';
import { describeRequestError, hasErrorCode } from '@/api/requestError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { analysisEndpoints, type RideAnalysis } from '@/domain/contract/analysis';
import { useIsSubscriber } from '@/features/subscription/useEntitlement';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useCurrentUserId } from '@/storage/sessionStore';
import { AnalysisFindings } from './AnalysisFindings';
import { WorkoutLink } from './WorkoutLink';

interface AnalysisCardProps {
  rideId: string;
  /** False while only this device has the ride. */
  isSynced?: boolean;
}

function AnalysisContent({ analysis }: { analysis: RideAnalysis }) {
  const { npW, efficiencyFactor, decouplingPct, nextWorkout } = analysis;
  return (
    <>
      {npW !== null && (
        <Row gap="sm" align="flex-start">
          <Figure label="NP" term="np" value={npW} unit="W" />
          {efficiencyFactor !== null && (
            <Figure label="Efficiency" term="ef" value={efficiencyFactor.toFixed(2)} />
          )}
          {decouplingPct !== null && (
            <Figure
              label="Decoupling"
              term="decoupling"
              value={Math.max(0, decouplingPct).toFixed(1)}
              unit="%"
            />
          )}
        </Row>
      )}
      <AnalysisFindings analysis={analysis} />
      {nextWorkout && <WorkoutLink workout={nextWorkout} />}
    </>
  );
}

function AnalysisQuery({ rideId, isSynced = true }: AnalysisCardProps) {
  const query = useEndpointQuery(
    analysisEndpoints.getRideAnalysis,
    { params: { rideId } },
    { enabled: isSynced },
  );
  if (query.data) return <AnalysisContent analysis={query.data} />;
  if (!isSynced || hasErrorCode(query.error, 'not_found')) {
    return <Text variant="detail">Your coach analyses this ride once it is in your account.</Text>;
  }
  if (!query.isError)
    return (
      <Text variant="detail" role="status">
        Analysing your ride…
      </Text>
    );
  return (
    <>
      <Text variant="detail" role="alert">
        {describeRequestError(query.error)}
      </Text>
      <Button label="Load analysis" isCompact onPress={() => void query.refetch()} />
    </>
  );
}

/** The coach's analysis of one ride. It renders nothing without an account. */
export function AnalysisCard(props: AnalysisCardProps) {
  const isSignedIn = useCurrentUserId() !== null;
  const isSubscriber = useIsSubscriber();
  if (!isSignedIn) return null;
  return (
    <Card title="Coach’s analysis" testID="analysis-card">
      {isSubscriber ? (
        <AnalysisQuery {...props} />
      ) : (
        <>
          <Text variant="detail">
            With Coach, every ride comes with what went well, what to fix and what to do next.
          </Text>
          <Button label="See Coach" isCompact onPress={() => router.navigate('/coach')} />
        </>
      )}
    </Card>
  );
}
