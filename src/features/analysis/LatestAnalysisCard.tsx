import dayjs from 'dayjs';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { analysisEndpoints } from '@/domain/contract/analysis';
import { useEndpointQuery } from '@/services/useEndpoint';
import { AnalysisFindings } from './AnalysisFindings';

/** For a subscriber. It renders nothing until loaded; the screen around it reports connection errors. */
export function LatestAnalysisCard() {
  const { data: analysis } = useEndpointQuery(analysisEndpoints.getLatestAnalysis, {});
  if (analysis === undefined) return null;
  return (
    <Card title="Latest ride" testID="latest-analysis-card">
      {analysis ? (
        <>
          <MenuRow
            role="link"
            title={analysis.rideName}
            detail={dayjs(analysis.localDate).format('dddd D MMMM')}
            onPress={() => router.push(`/history/${analysis.rideId}`)}
          />
          <AnalysisFindings analysis={analysis} />
        </>
      ) : (
        <Text variant="detail">
          Save a workout or add an outdoor ride, and your coach’s analysis appears here.
        </Text>
      )}
    </Card>
  );
}
