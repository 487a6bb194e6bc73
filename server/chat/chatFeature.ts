import { chatEndpoints } from '@/domain/contract/chat';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { createExchange, listExchanges } from './exchanges';
import { applyProposal } from './proposals';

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
