import { z } from 'zod';
import { createPersistedStore } from '@/storage/persistedStore';
import { useCurrentUserId } from '@/storage/sessionStore';

const unsentQuestionSchema = z.object({ id: z.uuid(), text: z.string() });
export type UnsentQuestion = z.infer<typeof unsentQuestionSchema>;

const outboxSchema = z.object({
  userId: z.string().nullable(),
  draft: z.string(),
  unsentQuestions: z.array(unsentQuestionSchema),
});
type Outbox = z.infer<typeof outboxSchema>;

const EMPTY_OUTBOX: Outbox = { userId: null, draft: '', unsentQuestions: [] };

const useOutboxStore = createPersistedStore({
  key: 'chatOutbox',
  label: 'unsent chat messages',
  schema: outboxSchema,
  initialState: EMPTY_OUTBOX,
});

function selectOwnOutbox(outbox: Outbox, userId: string | null): Outbox {
  return outbox.userId === userId ? outbox : EMPTY_OUTBOX;
}

type OutboxUpdate = (outbox: Outbox) => Partial<Outbox>;

function updateOutbox(userId: string | null, getChanges: OutboxUpdate) {
  const outbox = selectOwnOutbox(useOutboxStore.getState(), userId);
  useOutboxStore.setState({ ...outbox, ...getChanges(outbox), userId });
}

/** What the signed-in rider has typed and the server does not have. It survives a restart. */
export function useOutbox() {
  const userId = useCurrentUserId();
  const outbox = useOutboxStore((state) => selectOwnOutbox(state, userId));
  return [outbox, (getChanges: OutboxUpdate) => updateOutbox(userId, getChanges)] as const;
}
