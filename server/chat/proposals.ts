import type { ChatExchange } from '@/domain/contract/chat';
import type { ServerContext } from '../context';
import { chatExchanges } from '../db/schema/chat';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import {
  answerReducedWeek,
  movePlanItem,
  saveAvailabilityOverride,
  swapPlanItem,
} from '../plan/planCommands';
import { getPlanItemOptions } from '../plan/planQueries';
import { convertToExchange, matchExchange } from './exchanges';
import type { PlanChange } from './reply';

const OUTDATED_MESSAGE = 'This suggestion is out of date. Ask again for a new one.';

/** The plan's commands check their own rules again, against the plan as it is now. */
async function applyPlanChange(context: ServerContext, rider: Rider, change: PlanChange) {
  switch (change.kind) {
    case 'move':
      return movePlanItem(context, rider, change.itemId, change.date);
    case 'swap': {
      const { swaps } = await getPlanItemOptions(context, rider, change.itemId);
      const swap = swaps.find(({ direction }) => direction === change.direction);
      if (swap?.workout?.workoutId !== change.workoutId)
        throw new HttpError('refused', OUTDATED_MESSAGE);
      return swapPlanItem(context, rider, change.itemId, change.direction);
    }
    case 'override':
      return saveAvailabilityOverride(context, rider, change.override);
    case 'reduced_week':
      return answerReducedWeek(context, rider, true);
  }
}

export function applyProposal(
  context: ServerContext,
  rider: Rider,
  exchangeId: string,
): Promise<ChatExchange> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    const [row] = await transaction.db
      .select()
      .from(chatExchanges)
      .where(matchExchange(rider, exchangeId));
    if (!row?.proposal) throw new HttpError('not_found', 'This message has no plan change.');
    const state = convertToExchange(context, rider, row).proposal?.state;
    if (state === 'expired') throw new HttpError('refused', OUTDATED_MESSAGE);
    if (state === 'open') {
      await applyPlanChange(transaction, rider, row.proposal.change);
      await transaction.db
        .update(chatExchanges)
        .set({ isApplied: true })
        .where(matchExchange(rider, exchangeId));
    }
    return convertToExchange(context, rider, { ...row, isApplied: true });
  });
}
