import { setTimeout } from 'node:timers';
import { chatEndpoints } from '@/domain/contract/chat';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { createExchange, listExchanges } from './exchanges';
import { classifyIntent } from './intentClassifier';
import { findDates } from './language/dates';
import { applyProposal } from './proposals';

const WARM_UP_DELAY_MS = 1000;

/** Trains the intent model and has V8 compile the date patterns, which it does on their second use. */
async function warmUpLanguage() {
  for (const text of ['move friday to 3 march', 'hours since last tuesday']) {
    await classifyIntent(text);
    findDates(text, '2000-01-01', 'future');
  }
}

// After a delay, so that neither the server's start nor a rider's first question waits for it.
setTimeout(() => void warmUpLanguage(), WARM_UP_DELAY_MS).unref();

export const chatFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(chatEndpoints.listExchanges, (context, { rider, query }) =>
      listExchanges(context, rider, query.beforeSequence),
    ),
    implementEndpoint(chatEndpoints.sendQuestion, (context, { rider, body }) =>
      createExchange(context, rider, body),
    ),
    implementEndpoint(chatEndpoints.applyProposal, (context, { rider, params }) =>
      applyProposal(context, rider, params.exchangeId),
    ),
  ],
};
