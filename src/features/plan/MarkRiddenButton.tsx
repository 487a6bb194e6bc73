import { describeRequestError } from '@/api/requestError';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { planEndpoints } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { useEndpointMutation } from '@/services/useEndpoint';

export function MarkRiddenButton({
  item,
  ...props
}: Omit<ButtonProps, 'label'> & { item: PlanItem }) {
  const markRidden = useEndpointMutation(planEndpoints.markEventRidden, {
    onSuccess: () => showToast(`${item.name} added, with estimated TSS`),
    onError: (error) => showToast(describeRequestError(error), 'error'),
  });
  return (
    <Button
      label="I rode this"
      isBusy={markRidden.isPending}
      onPress={() => markRidden.mutate({ params: { itemId: item.id } })}
      {...props}
    />
  );
}
