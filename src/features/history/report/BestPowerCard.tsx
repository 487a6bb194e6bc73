import Trophy from 'lucide-react-native/icons/trophy';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { rideEndpoints } from '@/domain/contract/rides';
import { markPersonalRecords } from '@/domain/ride/bestPower';
import { BEST_POWER_DURATIONS_SEC, type RideSummary } from '@/domain/ride/ride';
import { useRideQuery } from '@/services/rideQueries';
import { useEndpointQuery } from '@/services/useEndpoint';

/** Marks nothing until the earlier bests of this device and of the account are both known. */
function usePersonalRecords({ startedAt, bestPowersW }: RideSummary): boolean[] {
  const deviceBestsW = useRideQuery(['bestPowers', startedAt], ({ findBestPowersBefore }) =>
    findBestPowersBefore(startedAt),
  ).data;
  const accountQuery = useEndpointQuery(
    rideEndpoints.getBestPowers,
    { query: { before: startedAt } },
    { gcTime: 0, meta: { isPersisted: false } },
  );
  const accountBestsW = accountQuery.isEnabled ? accountQuery.data?.bestPowersW : [];
  return deviceBestsW && accountBestsW
    ? markPersonalRecords(bestPowersW, [deviceBestsW, accountBestsW])
    : [];
}

export function BestPowerCard({ ride }: { ride: RideSummary }) {
  const recordFlags = usePersonalRecords(ride);
  if (ride.bestPowersW.every((powerW) => powerW === null)) return null;
  return (
    <Card title="Best power">
      <Row gap="xs" align="flex-start">
        {BEST_POWER_DURATIONS_SEC.map((durationSec, index) => (
          <Column key={durationSec} accessible fill testID="best-power">
            <Row>
              <Figure
                label={durationSec < 60 ? `${durationSec} sec` : `${durationSec / 60} min`}
                value={ride.bestPowersW[index] ?? null}
                unit="W"
                tone={recordFlags[index] ? 'accent' : 'text'}
              />
            </Row>
            {recordFlags[index] && (
              <Row gap="xs" wrap>
                <Icon icon={Trophy} tone="accent" size={12} />
                <Text variant="caption" tone="accent">
                  Record
                </Text>
              </Row>
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}
