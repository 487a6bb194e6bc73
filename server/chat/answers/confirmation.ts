import type { ChatExchange } from '@/domain/contract/chat';
import type { Utterance } from '../language/utterance';
import type { Reply } from '../reply';
import { linkScreen } from './phrases';

const ACCEPTANCE_PATTERN =
  /^(?:(?:yes|yeah|yep|yup|ok|okay|sure|please|confirm|apply(?: it)?|(?:lets )?do (?:it|that)|go (?:ahead|on)|sounds good)(?: |$))+$/;
const REJECTION_PATTERN =
  /^(?:actually )?(?:(?:no|nope|nah|never mind|(?:undo|revert|cancel|leave|forget)(?: it| that)?|dont (?:move|change|swap|do) \w+)(?: thanks)?(?: |$))+$/;

function explainUndo(opening: string): Reply {
  return {
    text: `${opening} You can move or swap a session back in the weekly plan, and remove time off or a race in your availability.`,
    links: [...linkScreen('plan'), ...linkScreen('availability')],
  };
}

export const NEGATED_CHANGE_REPLY = explainUndo('Understood. Your plan stays as it is.');

/** Answers a bare yes or no to `proposal`. Only its button applies it, so no misread word can. */
export function answerConfirmation(
  { words }: Utterance,
  { label, state }: NonNullable<ChatExchange['proposal']>,
): Reply | undefined {
  const text = words.join(' ');
  if (state === 'open' && ACCEPTANCE_PATTERN.test(text))
    return { text: `Tap “${label}” above to confirm. Your plan doesn’t change until you do.` };
  if (!REJECTION_PATTERN.test(text)) return undefined;
  return state === 'applied'
    ? explainUndo('That change is already in your plan.')
    : { text: 'No problem. Your plan stays as it is.' };
}
