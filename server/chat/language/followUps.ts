import { hasConcept, hasSubject, type Utterance } from './utterance';
import { splitWords } from './words';

/** What the previous intent adds to its own score. */
const CONTEXT_BONUSES = {
  fragment: { withSubject: 0.6, withoutSubject: 1.3 },
  reference: { withSubject: 0.35, withoutSubject: 0.8 },
  none: { withSubject: 0.1, withoutSubject: 0.2 },
};
const MAX_WORD_COUNTS = { fragment: 2, reference: 4 };
const FOLLOW_UP_OPENING =
  /^(and|but|so|or|ok|okay|then|also|even|actually|by how|for \d+|(what|how) (about|if))\b/;
const REFERRING_WORDS = new Set(splitWords('it that those them they instead then one though'));

/** How much the wording relies on the previous message: "and for 3 hours?" is a fragment. */
export function assessDependence(utterance: Utterance): keyof typeof CONTEXT_BONUSES {
  const { words } = utterance;
  if (hasConcept(utterance, 'greeting', 'thanks', 'identity', 'nextSession')) return 'none';
  if (words.length <= MAX_WORD_COUNTS.fragment || FOLLOW_UP_OPENING.test(words.join(' ')))
    return 'fragment';
  return words.length <= MAX_WORD_COUNTS.reference ||
    words.some((word) => REFERRING_WORDS.has(word))
    ? 'reference'
    : 'none';
}

export function calculateContextBonus(utterance: Utterance): number {
  return CONTEXT_BONUSES[assessDependence(utterance)][
    hasSubject(utterance) ? 'withSubject' : 'withoutSubject'
  ];
}
