import { randomUUID } from 'node:crypto';
import { joinSentences } from '@/domain/analysis/wording';
import { shiftDate, type LocalDate } from '@/domain/calendar';
import { EXAMPLE_QUESTIONS, OFF_TOPIC_NOTES, SCOPE_NOTE } from '../knowledge/conversation';
import { listNotes } from '../knowledge/notes';
import {
  GENERAL_MEDICAL_NOTE,
  HEALTH_FALLBACK,
  MEDICAL_NOTES,
  POSSIBLE_HEALTH_NOTE,
  SAME_DAY_COMBINATIONS,
  SAME_DAY_NOTE,
  URGENT_NOTES,
  WARNING_COMBINATIONS,
} from '../knowledge/safety';
import { findPossibleMedicalName, hasMedicalTerm } from '../language/healthRules';
import type { KnownIntent } from '../language/intentModel';
import type { Concept } from '../language/lexicon';
import { hasConcept, hasConceptCombination } from '../language/utterance';
import type { Proposal, Reply } from '../reply';
import type { Turn } from '../turn';
import { linkScreen } from './phrases';

const ILLNESS_DAY_COUNT = 3;
const SUGGESTION_COUNT = 3;

function findUrgentText(turn: Turn): string | undefined {
  const isMatch = (conceptGroups: Concept[][]) => hasConceptCombination(turn, conceptGroups);
  const [note] = listNotes(URGENT_NOTES, turn);
  if (note) return note;
  if (WARNING_COMBINATIONS.some(isMatch)) return URGENT_NOTES.warningSymptom;
  return SAME_DAY_COMBINATIONS.some(isMatch) ? SAME_DAY_NOTE : undefined;
}

function proposeIllnessBreak(date: LocalDate): Proposal {
  const endDate = shiftDate(date, ILLNESS_DAY_COUNT - 1);
  return {
    label: `Take ${ILLNESS_DAY_COUNT} days off ill`,
    change: {
      kind: 'override',
      override: { kind: 'time_off', id: randomUUID(), date, endDate, cause: 'illness' },
    },
  };
}

function selectRefusal(turn: Turn): Reply {
  const urgentText = findUrgentText(turn);
  if (urgentText) return { text: urgentText, isUrgent: true };
  if (hasMedicalTerm(turn)) {
    const [text = GENERAL_MEDICAL_NOTE] = listNotes(MEDICAL_NOTES, turn);
    const isIllness = text === MEDICAL_NOTES.illness;
    return { text, proposal: isIllness ? proposeIllnessBreak(turn.today) : undefined };
  }
  const name = findPossibleMedicalName(turn);
  if (!name) return { text: POSSIBLE_HEALTH_NOTE };
  return {
    text: `I don’t know the word “${name}”. If it is a medicine, a supplement or a health condition, I can’t advise on training with it, so ask your doctor or pharmacist. Otherwise, ask again without it.`,
  };
}

export function declineMedical(turn: Turn): Reply {
  // "Can I just ride easy, then?" gets the same advice as the message before it.
  const { intent, concepts: previousConcepts = [] } = turn.previous;
  const concepts = new Set([
    ...turn.concepts,
    ...(intent === 'decline_medical' ? previousConcepts : []),
  ]);
  return { ...selectRefusal({ ...turn, concepts }), topic: { concepts: [...concepts] } };
}

export function declineOffTopic(turn: Turn): Reply {
  // An abnormal heart rate gets this intent only if the rider attributes it to the sensor.
  if (hasConceptCombination(turn, [['heartRate'], ['abnormality', 'symptom']]))
    return {
      text: `${OFF_TOPIC_NOTES.deviceSupport} If the readings may be real, or you felt unwell, see a doctor before you ride.`,
      links: linkScreen('devices'),
    };
  const isUnrelated = hasConcept(turn, 'unrelated');
  const [note] = isUnrelated ? [] : listNotes(OFF_TOPIC_NOTES, turn);
  if (note === OFF_TOPIC_NOTES.appSupport) return { text: note, links: linkScreen('settings') };
  if (note === OFF_TOPIC_NOTES.deviceSupport) return { text: note, links: linkScreen('devices') };
  return {
    text:
      note ??
      joinSentences('That is outside what I do.', SCOPE_NOTE, !isUnrelated && HEALTH_FALLBACK),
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
