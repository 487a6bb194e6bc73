import { useMutation, useQuery } from '@tanstack/react-query';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/services/services';
import { useFakeBillingStore } from '../billing.fake';
import { callDevRoute } from '../devServerClient';
import { faultsSchema, type Faults } from '../server/devApi';
import { SimulatorSection } from './SimulatorSection';

const DELAY_OPTIONS = [
  { value: 0, label: 'No delay' },
  { value: 3000, label: '3 s' },
  { value: 20_000, label: '20 s' },
];

const REFUSAL_OPTIONS = [
  { value: null, label: 'Accept' },
  { value: 401, label: '401' },
  { value: 403, label: '403' },
  { value: 500, label: '500' },
] as const;

const PURCHASE_OPTIONS = [
  { value: 'succeeds', label: 'Succeeds' },
  { value: 'slow', label: 'Slow' },
  { value: 'cancels', label: 'Cancels' },
  { value: 'fails', label: 'Fails' },
] as const;

const fetchFaults = async () =>
  faultsSchema.parse(await (await callDevRoute('GET', '/faults')).json());

export function ServerControls() {
  const { queryClient } = useServices().api;
  const { outcome } = useFakeBillingStore();
  const { data: faults, refetch } = useQuery(
    { queryKey: ['faults'], queryFn: fetchFaults, meta: { isPersisted: false } },
    queryClient,
  );
  const { mutate: changeFaults } = useMutation(
    {
      mutationFn: (changes: Partial<Faults>) =>
        callDevRoute('PUT', '/faults', { ...faults, ...changes }),
      onSuccess: () => refetch(),
    },
    queryClient,
  );

  return (
    <>
      {faults && (
        <SimulatorSection title="Server">
          <SwitchRow
            title="Server unreachable"
            value={faults.isOffline}
            onChange={(isOffline) => changeFaults({ isOffline })}
          />
          <ChoiceGroup
            label="Delay"
            options={DELAY_OPTIONS}
            value={faults.delayMs}
            onChange={(delayMs) => changeFaults({ delayMs })}
          />
          <ChoiceGroup
            label="Refusal"
            options={REFUSAL_OPTIONS}
            value={faults.refusalStatus}
            onChange={(refusalStatus) => changeFaults({ refusalStatus })}
          />
        </SimulatorSection>
      )}
      <SimulatorSection title="Next purchase">
        <ChoiceGroup
          label="Next purchase"
          options={PURCHASE_OPTIONS}
          value={outcome}
          onChange={(value) => useFakeBillingStore.setState({ outcome: value })}
        />
      </SimulatorSection>
    </>
  );
}
