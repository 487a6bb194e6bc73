import { describeDay, describeDuration } from '@/domain/analysis/wording';
import { isEasyCategory } from '@/domain/plan/catalog';
import { findNextItem } from '../../analysis/nextPlanItem';
import { describeDatedSession } from '../answers/phrases';
import { findBareNumber, findDurationSec } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Topic } from '../reply';
import { findCategories, type PlanTurn } from '../turn';
import { createItemMatcher, findReferencedSession } from './planLookup';

const ASSUMED_DURATION_SEC = {
  longEvent: 5 * 3600,
  longRide: 3 * 3600,
  event: 2 * 3600,
  workout: 3600,
};

/** The ride that a question about food or drink refers to. */
export interface RideDemand {
  /** Completes "For …". */
  description: string;
  durationSec: number;
  isIntense: boolean;
  /** Says that the day in question has no ride. */
  restNote?: string;
  topic: Partial<Topic>;
}

function describeUnplannedRide(turn: PlanTurn, durationSec: number): RideDemand {
  const category = findCategories(turn).at(-1) ?? turn.previous.category;
  const isIntense = category
    ? !isEasyCategory(category)
    : hasConcept(turn, 'hard', 'interval', 'event', 'groupRide');
  return {
    description: `a ride of ${describeDuration(durationSec)}`,
    durationSec,
    isIntense,
    topic: { durationSec, category },
  };
}

/** In "porridge 30 minutes before", the duration is a lead time and not the ride's. */
const LEAD_TIME_PATTERN = /[\d.]+ (minutes?|hours?) (before|after|ahead|beforehand)\b/g;
/** A larger number without a unit is minutes. */
const MAX_BARE_HOURS = 12;

function findStatedDurationSec({ text, previous }: PlanTurn): number | undefined {
  const number = previous.durationSec && findBareNumber(text);
  return findDurationSec(
    number
      ? `${number} ${number <= MAX_BARE_HOURS ? 'hours' : 'minutes'}`
      : text.replace(LEAD_TIME_PATTERN, ''),
  );
}

export async function findRideDemand(turn: PlanTurn): Promise<RideDemand> {
  const namesKind = createItemMatcher(turn) !== undefined;
  const namesSession = namesKind || hasConcept(turn, 'today', 'tomorrow', 'weekday');
  const statedSec =
    findStatedDurationSec(turn) ?? (namesSession ? undefined : turn.previous.durationSec);
  if (statedSec) return describeUnplannedRide(turn, statedSec);

  const reference = hasConcept(turn, 'longEvent') ? {} : await findReferencedSession(turn);
  const item =
    reference.item ??
    (namesKind ? undefined : await findNextItem(turn, ({ date }) => date > (reference.date ?? '')));
  if (!item) {
    const kind = (['longEvent', 'longRide', 'event'] as const).find((concept) =>
      hasConcept(turn, concept),
    );
    return describeUnplannedRide(turn, ASSUMED_DURATION_SEC[kind ?? 'workout']);
  }
  return {
    description: describeDatedSession(item, turn.today),
    durationSec: item.durationSec,
    isIntense: item.isHard || item.category === 'sweet_spot',
    restNote:
      !reference.item && reference.date
        ? `${describeDay(reference.date, turn.today)} is a day off, so eat and drink normally.`
        : undefined,
    topic: { itemId: item.id, date: item.date },
  };
}
