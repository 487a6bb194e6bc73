import type { ChatExchange } from '@/domain/contract/chat';
import type { ServerContext } from '../context';
import { chatExchanges } from '../db/schema/chat';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import { convertToExchange, matchExchange } from './exchanges';
import { applyPlanChange, OUTDATED_MESSAGE } from './planChanges';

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
