import { stemmer } from 'stemmer';
import { ASPECT_TERMS, SUBJECT_TERMS } from './concepts';
import { HARMLESS_PHRASES, MEDICAL_TERMS } from './medicalTerms';
import healthWords from './wordnet/healthWords.json';
import { splitWords } from './words';

const TERMS_BY_CONCEPT = { ...SUBJECT_TERMS, ...ASPECT_TERMS, ...MEDICAL_TERMS };
export type Concept = keyof typeof TERMS_BY_CONCEPT | 'workoutName';

const MAX_TERM_WORD_COUNT = 4;

/** No medical concept is negatable: "no pain, just numb" is still a health question. */
const NEGATABLE_CONCEPTS: Concept[] = ['tired', 'easier', 'harder'];
const NEGATION_PATTERN =
  /\b(not|dont|isnt|arent|wasnt)( (feel|feeling|want|make|it|that|very|too|so|even|really))*$/;

/** Words whose stem is another word with another meaning, as "fasted" and "fast". */
const UNSTEMMED_WORDS = new Set(
  splitWords(`squeezing shaking expecting crashed ringing collapsed ate stands stretching bailed
    fitness freshness normalized literally cooked fried smoked billing politics ironic fasted fasting
    tired skipped fatigued opener openers sweets chills poorly standing racing races operation logged
    busy sitting heading heads legs quads thighs hamstrings doored visiting runs shakes piles
    boiling periodization periodisation`),
);

export function stemWord(word: string): string {
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
}

function stemTerms(terms: string): string[] {
  return terms.split(',').map((term) => splitWords(term).map(stemWord).join(' '));
}

const harmlessTerms = new Set(stemTerms(HARMLESS_PHRASES));

const conceptsByTerm = new Map<string, Concept[]>();
for (const [concept, terms] of Object.entries(TERMS_BY_CONCEPT)) {
  for (const term of stemTerms(terms))
    conceptsByTerm.set(term, [...(conceptsByTerm.get(term) ?? []), concept as Concept]);
}

/** Matched whole, because the stems of so many words collide with everyday ones. */
export const CONCEPTS_BY_DICTIONARY_WORD = new Map(
  Object.entries(healthWords).flatMap(([concept, words]) =>
    words
      .split(' ')
      .flatMap((word) => [word, `${word}s`])
      .filter((word) => !conceptsByTerm.has(stemWord(word)))
      .map((word) => [word, concept as Concept] as const),
  ),
);

export const LEXICON_WORDS = [...Object.values(TERMS_BY_CONCEPT), HARMLESS_PHRASES].flatMap(
  splitWords,
);

/** Returns every run of up to `MAX_TERM_WORD_COUNT` words, with the concepts that it names. */
function listSpans(words: readonly string[]) {
  const stems = words.map(stemWord);
  return words.flatMap((word, startIndex) =>
    stems.slice(startIndex, startIndex + MAX_TERM_WORD_COUNT).map((_stem, offset) => {
      const endIndex = startIndex + offset + 1;
      const term = stems.slice(startIndex, endIndex).join(' ');
      const dictionaryConcept = offset === 0 && CONCEPTS_BY_DICTIONARY_WORD.get(word);
      const concepts = dictionaryConcept ? [dictionaryConcept] : (conceptsByTerm.get(term) ?? []);
      return { startIndex, endIndex, term, concepts };
    }),
  );
}

type Span = ReturnType<typeof listSpans>[number];

function isOverlapping(a: Span, b: Span): boolean {
  return a.startIndex < b.endIndex && b.startIndex < a.endIndex;
}

function isInside(inner: Span, outer: Span): boolean {
  return (
    inner !== outer && outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

function isNegated(words: readonly string[], { startIndex }: Span): boolean {
  return NEGATION_PATTERN.test(words.slice(Math.max(0, startIndex - 4), startIndex).join(' '));
}

/** Leaves out the pain of "pain cave", the food of "piece of cake" and the tiredness of "not tired". */
export function findConcepts(words: readonly string[]): Set<Concept> {
  const spans = listSpans(words);
  const harmlessSpans = spans.filter(({ term }) => harmlessTerms.has(term));
  const subjectSpans = spans.filter(({ concepts }) => concepts.some(isSubjectConcept));

  function isMeant(concept: Concept, span: Span): boolean {
    // The harmless "spots" does not cancel the longer term "seeing spots".
    if (concept in MEDICAL_TERMS)
      return !harmlessSpans.some((other) => isOverlapping(span, other) && !isInside(other, span));
    if (NEGATABLE_CONCEPTS.includes(concept) && isNegated(words, span)) return false;
    return !isSubjectConcept(concept) || !subjectSpans.some((other) => isInside(span, other));
  }

  return new Set(
    spans.flatMap((span) => span.concepts.filter((concept) => isMeant(concept, span))),
  );
}

export function isSubjectConcept(concept: Concept): boolean {
  return concept in SUBJECT_TERMS;
}
