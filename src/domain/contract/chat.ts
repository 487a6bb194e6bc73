import { z } from 'zod';
import { prescriptionSchema } from '../plan/planItem';
import { createTextSchema } from '../text';
import type { Endpoint } from './endpoint';

const MAX_QUESTION_LENGTH = 2000;
export const questionTextSchema = createTextSchema(MAX_QUESTION_LENGTH).min(
  1,
  'Type a question first.',
);

const chatLinkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('workout'), workout: prescriptionSchema }),
  z.object({ kind: z.literal('ride'), rideId: z.uuid(), name: z.string() }),
  z.object({
    kind: z.literal('screen'),
    screen: z.enum(['plan', 'availability', 'fitness', 'ramp_test', 'settings', 'devices']),
  }),
]);
export type ChatLink = z.infer<typeof chatLinkSchema>;

/** A rider's message and the coach's reply, which are stored together or not at all. */
const chatExchangeSchema = z.object({
  id: z.uuid(),
  /** Increases with each exchange. */
  sequence: z.int(),
  createdAt: z.iso.datetime(),
  question: z.string(),
  reply: z.string(),
  /** The reply tells the rider to stop and get help. */
  isUrgent: z.boolean(),
  links: z.array(chatLinkSchema),
  /** Questions that the rider can send with one tap. */
  suggestions: z.array(z.string()),
  /** A change of the plan, which happens only when the rider applies it on the same day. */
  proposal: z
    .object({ label: z.string(), state: z.enum(['open', 'applied', 'expired']) })
    .nullable(),
});
export type ChatExchange = z.infer<typeof chatExchangeSchema>;

export const chatEndpoints = {
  /** Returns the newest page before `beforeSequence`, oldest exchange first. */
  listExchanges: {
    method: 'GET',
    path: '/chat',
    access: 'subscriber',
    query: z.object({ beforeSequence: z.coerce.number<number>().int().min(1).optional() }),
    response: z.object({ exchanges: z.array(chatExchangeSchema), hasEarlier: z.boolean() }),
  },
  /** Idempotent: a repeated `id` returns the stored exchange. */
  sendQuestion: {
    method: 'POST',
    path: '/chat',
    access: 'subscriber',
    body: z.object({ id: z.uuid(), text: questionTextSchema }),
    response: chatExchangeSchema,
  },
  /** Idempotent. Refused if the proposal has expired or the plan's rules no longer allow it. */
  applyProposal: {
    method: 'POST',
    path: '/chat/:exchangeId/apply',
    access: 'subscriber',
    params: z.object({ exchangeId: z.uuid() }),
    response: chatExchangeSchema,
  },
} as const satisfies Record<string, Endpoint>;
