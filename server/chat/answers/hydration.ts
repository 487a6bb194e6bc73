import { joinSentences } from '@/domain/analysis/wording';
import { findRideDemand } from '../data/rideDemand';
import {
  BOTTLE_LITRES,
  FLUID_LITRES_PER_HOUR,
  PRE_RIDE_FLUID_ML_PER_KG,
  REHYDRATION_LITRES_PER_KG,
  scaleRange,
} from '../knowledge/nutrition';
import { findMassKg } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';

const MAX_WATER_ONLY_SEC = 90 * 60;
const MAX_SWEAT_LOSS_KG = 6;
const SWEAT_TEST =
  'To find your sweat rate, weigh yourself before and after an hour’s ride: each kilogram lost is a litre, plus whatever you drank.';

function findSweatLossKg({ text }: PlanTurn): number | undefined {
  const lossKg = findMassKg(text);
  return lossKg > 0 && lossKg <= MAX_SWEAT_LOSS_KG ? lossKg : undefined;
}

function adviseRehydration(turn: PlanTurn): Reply {
  const lossKg = findSweatLossKg(turn);
  const amount = lossKg
    ? `${scaleRange(REHYDRATION_LITRES_PER_KG, lossKg, 0.1)} L`
    : `${REHYDRATION_LITRES_PER_KG.join('–')} L for each kilogram you lost,`;
  return {
    text: `Drink ${amount} over the next few hours, with something salty. While riding, aim to lose under 2 % of your weight, and never to gain any.`,
  };
}

function advisePreHydration({ rider: { weightKg } }: PlanTurn): Reply {
  const amount = weightKg
    ? `${scaleRange(PRE_RIDE_FLUID_ML_PER_KG, weightKg, 50)} ml`
    : `${PRE_RIDE_FLUID_ML_PER_KG.join('–')} ml for each kilogram you weigh`;
  return {
    text: `Drink ${amount} about four hours before, then sip to thirst. Pale urine means you are ready.`,
  };
}

async function adviseElectrolytes(turn: PlanTurn): Promise<Reply> {
  const { description, durationSec, topic } = await findRideDemand(turn);
  const needsSodium = durationSec > MAX_WATER_ONLY_SEC || hasConcept(turn, 'heat', 'sweat');
  return {
    text: needsSodium
      ? `For ${description}, add sodium: about 300–600 mg an hour, which is one electrolyte tablet or sports drink in each bottle. Go higher if your kit dries with salt marks.`
      : `For ${description}, water is usually enough. Add sodium, about 300–600 mg an hour, when a ride is over 90 minutes, hot or very sweaty.`,
    topic,
  };
}

async function adviseFluid(turn: PlanTurn): Promise<Reply> {
  const { description, durationSec, restNote, topic } = await findRideDemand(turn);
  const hours = durationSec / 3600;
  const bottleCount = scaleRange(FLUID_LITRES_PER_HOUR, hours / BOTTLE_LITRES, 1);
  return {
    text: joinSentences(
      restNote,
      `Drink ${FLUID_LITRES_PER_HOUR.join('–')} L an hour. For ${description} that is ${scaleRange(FLUID_LITRES_PER_HOUR, hours, 0.1)} L, or about ${bottleCount} ${bottleCount === '1' ? 'bottle' : 'bottles'} of ${BOTTLE_LITRES * 1000} ml.`,
      hasConcept(turn, 'heat')
        ? `In heat, aim for the full ${FLUID_LITRES_PER_HOUR[1]} L an hour, cold and with electrolytes, and use a strong fan indoors.`
        : 'Go to the top of the range in heat, indoors or if you sweat heavily, but don’t drink more than you lose.',
      hasConcept(turn, 'sweat', 'dehydration') && SWEAT_TEST,
    ),
    topic,
  };
}

export const adviseHydration = routeByAspect<PlanTurn>(
  [
    [
      (turn) => turn.text.includes('too much') && !hasConcept(turn, 'electrolyte', 'sweat'),
      () => ({
        text: `Drinking more than you sweat dilutes your blood sodium, which is dangerous, so never finish heavier than you started. ${FLUID_LITRES_PER_HOUR.join('–')} L an hour suits most riders. ${SWEAT_TEST}`,
      }),
    ],
    [['electrolyte'], adviseElectrolytes],
    [(turn) => findSweatLossKg(turn) !== undefined, adviseRehydration],
    [['sweat', 'dehydration'], adviseFluid],
    [['after'], adviseRehydration],
    [['before'], advisePreHydration],
  ],
  adviseFluid,
);
