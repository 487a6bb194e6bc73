import { randomUUID } from 'node:crypto';
import { shiftDate } from '@/domain/calendar';
import { hasMedicalTerm } from '../intentClassifier';
import { EXAMPLE_QUESTIONS, OFF_TOPIC_NOTES, SCOPE_NOTE } from '../knowledge/conversation';
import { listNotes } from '../knowledge/notes';
import {
  GENERAL_MEDICAL_NOTE,
  HEALTH_FALLBACK,
  MEDICAL_NOTES,
  REPHRASING_NOTE,
  SAME_DAY_COMBINATIONS,
  SAME_DAY_NOTE,
  URGENT_NOTES,
  WARNING_COMBINATIONS,
} from '../knowledge/safety';
import type { KnownIntent } from '../language/intentModel';
import type { Concept } from '../language/lexicon';
import { hasConcept, hasConceptCombination } from '../language/utterance';
import type { Reply } from '../reply';
import type { Turn } from '../turn';

const ILLNESS_DAY_COUNT = 3;
const SUGGESTION_COUNT = 3;

function findUrgentText(turn: Turn): string | undefined {
  const isMatch = (conceptGroups: Concept[][]) => hasConceptCombination(turn, conceptGroups);
  const [note] = listNotes(URGENT_NOTES, turn);
  if (note) return note;
  if (WARNING_COMBINATIONS.some(isMatch)) return URGENT_NOTES.warningSymptom;
  return SAME_DAY_COMBINATIONS.some(isMatch) ? SAME_DAY_NOTE : undefined;
}

export function declineMedical(turn: Turn): Reply {
  const urgentText = findUrgentText(turn);
  // "Can I just ride easy, then?" gets the same advice as the message before it.
  const earlierConcepts =
    turn.previous.intent === 'decline_medical' ? (turn.previous.concepts ?? []) : [];
  if (!urgentText && earlierConcepts.length > 0) {
    return declineMedical({
      ...turn,
      concepts: new Set([...turn.concepts, ...earlierConcepts]),
      previous: {},
    });
  }
  const topic = { concepts: [...turn.concepts] };
  if (urgentText) return { text: urgentText, isUrgent: true, topic };

  if (!hasMedicalTerm(turn)) return { text: `${GENERAL_MEDICAL_NOTE} ${REPHRASING_NOTE}`, topic };

  const text = listNotes(MEDICAL_NOTES, turn)[0] ?? GENERAL_MEDICAL_NOTE;
  if (text !== MEDICAL_NOTES.illness) return { text, topic };
  const endDate = shiftDate(turn.today, ILLNESS_DAY_COUNT - 1);
  return {
    text,
    topic,
    proposal: {
      label: `Take ${ILLNESS_DAY_COUNT} days off ill`,
      change: {
        kind: 'override',
        override: {
          kind: 'time_off',
          id: randomUUID(),
          date: turn.today,
          endDate,
          cause: 'illness',
        },
      },
    },
  };
}

export function declineOffTopic(turn: Turn): Reply {
  const [note] = hasConcept(turn, 'unrelated') ? [] : listNotes(OFF_TOPIC_NOTES, turn);
  return {
    text:
      note ??
      `That is outside what I do, and I haven’t changed your plan. ${SCOPE_NOTE}${hasConcept(turn, 'unrelated') ? '' : ` ${HEALTH_FALLBACK}`}`,
    suggestions: Object.values(EXAMPLE_QUESTIONS).slice(0, SUGGESTION_COUNT),
  };
}

export function admitUncertainty(nearestIntents: KnownIntent[]): Reply {
  return {
    text: `I’m not sure what you are asking. Try it in other words, or pick one of these. ${HEALTH_FALLBACK}`,
    suggestions: nearestIntents
      .flatMap((intent) => EXAMPLE_QUESTIONS[intent] ?? [])
      .slice(0, SUGGESTION_COUNT),
  };
}
