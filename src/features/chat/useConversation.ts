import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { describeRequestError } from '@/api/requestError';
import { chatEndpoints } from '@/domain/contract/chat';
import { useServices } from '@/services/services';
import { useOutbox, type UnsentQuestion } from './outboxStore';
import { useChatHistory } from './useChatHistory';

export type Delivery = { state: 'sending' } | { state: 'failed'; cause?: string };

/** A question that an earlier visit to the screen left unsent. */
const INTERRUPTED_DELIVERY: Delivery = { state: 'failed' };

export function useConversation() {
  const { api } = useServices();
  const { query, exchanges, appendExchange } = useChatHistory();
  const [{ draft, unsentQuestions }, updateOutbox] = useOutbox();
  const [deliveries, setDeliveries] = useState<Record<string, Delivery>>({});

  function removeQuestion({ id }: UnsentQuestion) {
    updateOutbox((outbox) => ({
      unsentQuestions: outbox.unsentQuestions.filter((other) => other.id !== id),
    }));
  }

  /** A retry repeats the question's id, so the server stores it at most once. */
  async function deliverQuestion(question: UnsentQuestion) {
    const setDelivery = (delivery: Delivery) =>
      setDeliveries((others) => ({ ...others, [question.id]: delivery }));
    setDelivery({ state: 'sending' });
    try {
      await appendExchange(await api.callEndpoint(chatEndpoints.sendQuestion, { body: question }));
      removeQuestion(question);
    } catch (error) {
      setDelivery({ state: 'failed', cause: describeRequestError(error) });
    }
  }

  function sendQuestion(text: string) {
    const question = { id: randomUUID(), text };
    void deliverQuestion(question);
    updateOutbox((outbox) => ({
      unsentQuestions: [...outbox.unsentQuestions.filter(isUnanswered), question],
    }));
  }

  /** False once the history shows that a question arrived although its response was lost. */
  function isUnanswered({ id }: UnsentQuestion) {
    return !exchanges.some((exchange) => exchange.id === id);
  }

  return {
    query,
    exchanges,
    pendingQuestions: unsentQuestions
      .filter(isUnanswered)
      .map((question) => ({ question, delivery: deliveries[question.id] ?? INTERRUPTED_DELIVERY })),
    draft,
    setDraft: (text: string) => updateOutbox(() => ({ draft: text })),
    sendQuestion,
    retryQuestion: (question: UnsentQuestion) => void deliverQuestion(question),
    removeQuestion,
  };
}
export type Conversation = ReturnType<typeof useConversation>;
