import { useState } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { planEndpoints, type LoadRange } from '@/domain/contract/plan';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { useEndpointQuery } from '@/services/useEndpoint';
import { FitnessView } from './fitness/FitnessView';

const TITLE_BAR = { title: 'Fitness curves', backHref: '/coach' } as const;
const RANGE_OPTIONS = [
  { value: '6w', label: '6 weeks' },
  { value: '3m', label: '3 months' },
  { value: '1y', label: '1 year' },
] as const;

function FitnessCurves() {
  const [range, setRange] = useState<LoadRange>('6w');
  const query = useEndpointQuery(
    planEndpoints.getLoad,
    { query: { range } },
    { placeholderData: (previousLoad) => previousLoad },
  );
  const rangeSelector = (
    <ChoiceGroup label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
  );
  return (
    <>
      {!query.data && rangeSelector}
      <QueryView query={query} subject="your fitness">
        {(load) => <FitnessView load={load} rangeSelector={rangeSelector} />}
      </QueryView>
    </>
  );
}

export function FitnessScreen() {
  return (
    <SubscriberGate {...TITLE_BAR}>
      <Screen {...TITLE_BAR} maxWidth="wide">
        <FitnessCurves />
      </Screen>
    </SubscriberGate>
  );
}
