import { joinParagraphs, joinSentences } from '@/domain/analysis/wording';
import { findRideDemand, type RideDemand } from '../data/rideDemand';
import { listNotes } from '../knowledge/notes';
import {
  CARBOHYDRATE_SOURCE_NOTE,
  FUELLING_NOTES,
  GEL_CARBOHYDRATE_G,
  getCarbohydratePerHour,
  GRAMS_PER_KG,
  scaleRange,
} from '../knowledge/nutrition';
import { findWeightKg } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import type { PlanTurn } from '../turn';
import { adviseHydration } from './hydration';
import { describeWeight } from './phrases';

/** The gut absorbs no more glucose than this in an hour. */
const MAX_GLUCOSE_G_PER_HOUR = 60;

function getWeightKg({ text, rider }: PlanTurn): number | null {
  return findWeightKg(text) ?? rider.weightKg;
}

function describeAmount(turn: PlanTurn, purpose: keyof typeof GRAMS_PER_KG): string {
  const weightKg = getWeightKg(turn);
  return weightKg
    ? `${scaleRange(GRAMS_PER_KG[purpose], weightKg, 5)} g`
    : `${GRAMS_PER_KG[purpose].join('–')} g/kg`;
}

function describeBasis(turn: PlanTurn, purpose: keyof typeof GRAMS_PER_KG): string {
  const weightKg = getWeightKg(turn);
  if (!weightKg) return 'Add your weight in Settings and I can give this in grams.';
  return `That is ${GRAMS_PER_KG[purpose].join('–')} g/kg of carbohydrate at ${describeWeight(turn, weightKg)}.`;
}

function adviseDuringRide(
  turn: PlanTurn,
  { description, durationSec, isIntense }: RideDemand,
): string {
  const perHour = getCarbohydratePerHour(durationSec, isIntense);
  if (!perHour)
    return `For ${description} you need no carbohydrate on the bike: water and normal meals cover it.`;
  const hours = durationSec / 3600;
  const gelCount = scaleRange(perHour, hours / GEL_CARBOHYDRATE_G, 1);
  return joinSentences(
    `For ${description}, take ${perHour.join('–')} g of carbohydrate an hour${hours === 1 ? '' : `, ${scaleRange(perHour, hours, 5)} g in all`}: about ${gelCount} ${gelCount === '1' ? 'gel or banana' : 'gels or bananas, starting in the first half hour'}.`,
    perHour[1] > MAX_GLUCOSE_G_PER_HOUR &&
      `Above ${MAX_GLUCOSE_G_PER_HOUR} g an hour, use a mix of glucose and fructose, and build up to it in training.`,
    !hasConcept(turn, 'during', 'gel') &&
      `Have a meal with ${describeAmount(turn, 'preWorkout')} of carbohydrate two to three hours before.`,
  );
}

function adviseBeforeRide(
  turn: PlanTurn,
  { description, durationSec, isIntense }: RideDemand,
): string {
  if (hasConcept(turn, 'event') || durationSec > 2 * 3600) {
    return `Eat ${describeAmount(turn, 'preEvent')} of carbohydrate one to four hours before the start: the low end with an hour to go, the high end with four. ${describeBasis(turn, 'preEvent')} Keep it familiar and low in fat and fibre, such as porridge, rice or toast with jam.`;
  }
  if (!getCarbohydratePerHour(durationSec, isIntense))
    return `For ${description} you need nothing special beforehand; have a banana if you are hungry.`;
  return `For ${description}, eat ${describeAmount(turn, 'preWorkout')} of carbohydrate two to three hours before, such as porridge, rice or toast. ${describeBasis(turn, 'preWorkout')} With under an hour to go, have just a banana or a gel.`;
}

function selectAdvice(turn: PlanTurn, demand: RideDemand): string {
  if (hasConcept(turn, 'carbLoading')) {
    return `Before an event of over 90 minutes, eat ${describeAmount(turn, 'loadingDay')} of carbohydrate across the day before, with a familiar, low-fibre dinner. ${describeBasis(turn, 'loadingDay')} For anything shorter, a normal dinner with rice or pasta is enough.`;
  }
  if (hasConcept(turn, 'daily', 'restDay')) {
    return `Eat ${describeAmount(turn, 'lightDay')} of carbohydrate on easy days and days off, and ${describeAmount(turn, 'heavyDay')} on long or hard days.`;
  }
  if (hasConcept(turn, 'after', 'protein') && !turn.text.includes('before or after')) {
    return `After a hard or long ride, eat ${describeAmount(turn, 'recovery')} of carbohydrate and ${describeAmount(turn, 'recoveryProtein')} of protein within an hour or so. ${describeBasis(turn, 'recovery')} After a short, easy one, your next normal meal is enough.`;
  }
  if (hasConcept(turn, 'gel') && hasConcept(turn, 'comparison', 'choice'))
    return CARBOHYDRATE_SOURCE_NOTE;
  return joinSentences(
    demand.restNote,
    hasConcept(turn, 'before') ? adviseBeforeRide(turn, demand) : adviseDuringRide(turn, demand),
  );
}

export async function adviseFuelling(turn: PlanTurn): Promise<Reply> {
  const [note] = listNotes(FUELLING_NOTES, turn);
  if (note) return { text: note };
  const demand = await findRideDemand(turn);
  const fluidAdvice = hasConcept(turn, 'drink') && (await adviseHydration(turn)).text;
  return { text: joinParagraphs(selectAdvice(turn, demand), fluidAdvice), topic: demand.topic };
}
