import { and, desc, eq, lt } from 'drizzle-orm';
import { getLocalDate } from '@/domain/calendar';
import type { ChatExchange } from '@/domain/contract/chat';
import { getTimestamp, type ServerContext } from '../context';
import { chatExchanges } from '../db/schema/chat';
import type { Rider } from '../db/schema/users';
import { answerMessage } from './coach';

const PAGE_SIZE = 30;
/** After this long, a message starts a new conversation instead of following up. */
const FOLLOW_UP_TIMEOUT_MS = 2 * 3_600_000;
const MAX_CONVERSATION_LENGTH = 10;

type ExchangeRow = typeof chatExchanges.$inferSelect;

export function matchExchange(rider: Rider, id: string) {
  return and(eq(chatExchanges.userId, rider.id), eq(chatExchanges.id, id));
}

export function convertToExchange(
  context: ServerContext,
  rider: Rider,
  row: ExchangeRow,
): ChatExchange {
  const { userId, localDate, topic, isApplied, proposal, ...exchange } = row;
  const isCurrent = localDate === getLocalDate(context.getEpochMs(), rider.timeZone);
  const state = isApplied ? 'applied' : isCurrent ? 'open' : 'expired';
  return { ...exchange, proposal: proposal && { label: proposal.label, state } };
}

function selectNewestRows(
  { db }: ServerContext,
  rider: Rider,
  limit: number,
  beforeSequence?: number,
) {
  return db
    .select()
    .from(chatExchanges)
    .where(
      and(
        eq(chatExchanges.userId, rider.id),
        beforeSequence ? lt(chatExchanges.sequence, beforeSequence) : undefined,
      ),
    )
    .orderBy(desc(chatExchanges.sequence))
    .limit(limit);
}

export async function listExchanges(context: ServerContext, rider: Rider, beforeSequence?: number) {
  const rows = await selectNewestRows(context, rider, PAGE_SIZE + 1, beforeSequence);
  return {
    exchanges: rows
      .slice(0, PAGE_SIZE)
      .reverse()
      .map((row) => convertToExchange(context, rider, row)),
    hasEarlier: rows.length > PAGE_SIZE,
  };
}

export async function createExchange(
  context: ServerContext,
  rider: Rider,
  { id, text: question }: { id: string; text: string },
): Promise<ChatExchange> {
  const today = getLocalDate(context.getEpochMs(), rider.timeZone);
  const conversation = (await selectNewestRows(context, rider, MAX_CONVERSATION_LENGTH))
    .filter(({ createdAt }) => createdAt > getTimestamp(context, -FOLLOW_UP_TIMEOUT_MS))
    .map((row) => ({ ...convertToExchange(context, rider, row), topic: row.topic }));
  const { text: reply, ...details } = await answerMessage(
    { context, rider, today },
    question,
    conversation,
  );

  // The update changes nothing; it makes a repeated `id` return the row that was stored first.
  const [row] = await context.db
    .insert(chatExchanges)
    .values({
      ...details,
      id,
      userId: rider.id,
      createdAt: getTimestamp(context),
      localDate: today,
      question,
      reply,
    })
    .onConflictDoUpdate({ target: [chatExchanges.userId, chatExchanges.id], set: { id } })
    .returning();
  return convertToExchange(context, rider, row!);
}
