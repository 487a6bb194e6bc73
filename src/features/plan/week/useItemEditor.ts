import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui/toast';
import { getWeekdayName, type LocalDate } from '@/domain/calendar';
import { planEndpoints } from '@/domain/contract/plan';
import type { PlanItem, SwapDirection } from '@/domain/plan/planItem';
import { useServices } from '@/services/services';
import { formatMoveConfirmation } from '../planText';

type ItemEdit =
  { kind: 'move' | 'rest'; value: LocalDate } | { kind: 'swap'; value: SwapDirection };

export type ItemEditor = ReturnType<typeof useItemEditor>;

/** Sends one edit of `item` at a time, and calls `onSaved` once the screen shows its result. */
export function useItemEditor(item: PlanItem, onSaved: () => void) {
  const { callEndpoint, queryClient } = useServices().api;
  const params = { itemId: item.id };

  /** Resolves with the confirmation to show. */
  async function sendEdit({ kind, value }: ItemEdit): Promise<string> {
    switch (kind) {
      case 'move':
        await callEndpoint(planEndpoints.movePlanItem, { params, body: { date: value } });
        return formatMoveConfirmation(value);
      case 'swap':
        await callEndpoint(planEndpoints.swapPlanItem, { params, body: { direction: value } });
        return `${getWeekdayName(item.date)} is now ${value}`;
      case 'rest':
        await callEndpoint(planEndpoints.saveAvailabilityOverride, {
          body: { kind: 'duration', id: randomUUID(), date: value, minutes: 0 },
        });
        return `${getWeekdayName(value)} is now off. Undo this in Availability.`;
    }
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: sendEdit,
    onSuccess: async (confirmation) => {
      await queryClient.invalidateQueries();
      showToast(confirmation);
      onSaved();
    },
  });

  return {
    isPending,
    error,
    getOptionProps: (edit: ItemEdit) => ({
      disabled: isPending,
      isBusy: isPending && variables.value === edit.value,
      onPress: () => mutate(edit),
    }),
  };
}
