import type { Notes } from './notes';

export type Range = readonly [min: number, max: number];

export const GEL_CARBOHYDRATE_G = 25;
export const BOTTLE_LITRES = 0.6;
export const FLUID_LITRES_PER_HOUR: Range = [0.4, 0.8];
export const PRE_RIDE_FLUID_ML_PER_KG: Range = [5, 7];
export const REHYDRATION_LITRES_PER_KG: Range = [1.25, 1.5];

/** Grams for each kilogram of body mass; carbohydrate unless named otherwise. */
export const GRAMS_PER_KG = {
  preEvent: [1, 4],
  preWorkout: [1, 2],
  recovery: [1, 1.2],
  recoveryProtein: [0.3, 0.4],
  lightDay: [3, 5],
  heavyDay: [6, 10],
  loadingDay: [8, 12],
} satisfies Record<string, Range>;

/** Returns null if the ride needs no carbohydrate. Intake does not depend on body mass. */
export function getCarbohydratePerHour(durationSec: number, isIntense: boolean): Range | null {
  const hours = durationSec / 3600;
  if (hours <= 1) return isIntense && hours >= 0.75 ? [20, 30] : null;
  if (hours <= 2) return isIntense ? [45, 60] : [30, 45];
  return hours <= 3 && !isIntense ? [50, 60] : [60, 90];
}

/** Formats `range` times `factor`, rounded to a multiple of `step`, as `60–250`. */
export function scaleRange(range: Range, factor: number, step: number): string {
  const bounds = range.map((bound) =>
    Number((Math.max(1, Math.round((bound * factor) / step)) * step).toFixed(1)),
  );
  return [...new Set(bounds)].join('–');
}

export const FUELLING_NOTES: Notes = {
  fasted:
    'Riding fasted is fine for an easy ride of up to about an hour. For anything hard or longer, have 25–30 g of quick carbohydrate just before or in your bottle; a banana, a gel or juice goes down even when breakfast won’t. Eat properly afterwards.',
  weightLoss:
    'Keep fuelling your rides, and take any small deficit from the rest of the day, mainly on easy days: under-fuelled training costs fitness and health. For a weight target, work with a registered dietitian.',
  bonk: 'Running empty is nearly always too little carbohydrate, too late. Have a meal two to three hours before, start eating in the first half hour, and take 30–60 g an hour on rides of up to two hours and 60–90 g on longer ones. If it hits, stop and have 50 g of sugar straight away.',
  supplement:
    'I don’t advise on supplements. Enough carbohydrate, sleep and consistent training matter far more; ask a doctor or sports dietitian before you take one.',
  alcohol:
    'Alcohol slows refuelling and spoils sleep. Eat and rehydrate first, keep it to one drink, and skip it the night before a hard day.',
  caffeine:
    'A coffee 30–60 minutes before a hard session makes the effort feel a little easier for most riders. Skip it within about eight hours of bed, and try it in training before an event.',
};

export const CARBOHYDRATE_SOURCE_NOTE = `The grams an hour matter more than the form: a gel, a banana, a handful of sweets and half a bottle of drink mix each give about ${GEL_CARBOHYDRATE_G} g. Liquids and gels go down best in hard efforts. Test what your stomach tolerates in training, never first in an event.`;
