import { randomUUID } from 'node:crypto';
import { shiftDate } from '@/domain/calendar';
import { EXAMPLE_QUESTIONS, OFF_TOPIC_NOTES, SCOPE_NOTE } from '../knowledge/conversation';
import { listNotes } from '../knowledge/notes';
import {
  GENERAL_MEDICAL_NOTE,
  HEALTH_FALLBACK,
  MEDICAL_NOTES,
  URGENT_NOTES,
} from '../knowledge/safety';
import type { KnownIntent } from '../language/intentModel';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import type { Turn } from '../turn';

const ILLNESS_DAY_COUNT = 3;
const SUGGESTION_COUNT = 3;

export function declineMedical(turn: Turn): Reply {
  const isVitalComplaint =
    hasConcept(turn, 'vitalSign') && hasConcept(turn, 'complaint', 'symptom');
  const urgentText =
    listNotes(URGENT_NOTES, turn)[0] ?? (isVitalComplaint && URGENT_NOTES.warningSymptom);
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
