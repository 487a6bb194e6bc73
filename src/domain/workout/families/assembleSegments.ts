import {
  createEndurance,
  createRecovery,
  createStep,
  indexSteps,
  MINUTE,
  numberWorkLabels,
  repeatSet,
  sumDurations,
  type Step,
} from '../steps';
import type { Segment, WorkoutCategory } from '../workout';
import type { Stage } from './family';

const EASIEST_PCT = 40;
const MIN_WARM_UP_SEC = 7 * MINUTE;
const WARM_UP_SEC = 10 * MINUTE;
const MAX_WARM_UP_SEC = 15 * MINUTE;
const MIN_COOL_DOWN_SEC = 3 * MINUTE;
const COOL_DOWN_SEC = 5 * MINUTE;
const FINAL_RECOVERY_SEC = 3 * MINUTE;
const ENDURANCE_INCREMENT_SEC = 5 * MINUTE;
/** From this much zone 2, a third of it precedes the main set. */
const MIN_SPLIT_ENDURANCE_SEC = 30 * MINUTE;

function floorToMultiple(value: number, increment: number): number {
  return Math.floor(value / increment) * increment;
}

/** Whether the category's main sets fill the workout, with no intervals or recoveries. */
export function isContinuousCategory(category: WorkoutCategory): boolean {
  return category === 'recovery' || category === 'z2';
}

function assembleContinuousSteps(stage: Stage, durationSec: number): Step[] {
  const [warmUpSec, coolDownSec] =
    durationSec < 45 * MINUTE ? [MIN_WARM_UP_SEC, MIN_COOL_DOWN_SEC] : [WARM_UP_SEC, COOL_DOWN_SEC];
  const mainSet = stage.buildMainSet(durationSec - warmUpSec - coolDownSec);
  return [
    createStep('warm_up', 'Warm-up', warmUpSec, [EASIEST_PCT, mainSet[0]!.startPct]),
    ...mainSet,
    createCoolDown(coolDownSec, Math.min(mainSet.at(-1)!.endPct, 60)),
  ];
}

function createCoolDown(durationSec: number, startPct: number): Step {
  return createStep('cool_down', 'Cool-down', durationSec, [startPct, EASIEST_PCT]);
}

/** The end of the warm-up. Work at threshold or above is preceded by two short openers. */
function createOpeners(category: WorkoutCategory): Step[] {
  const easySpin = createStep('warm_up', 'Easy spin', MINUTE, 50);
  if (category === 'sweet_spot') return [easySpin];
  const openerPct = category === 'threshold' ? 100 : 110;
  return repeatSet(2, [createStep('warm_up', 'Opener', 30, openerPct, 100), easySpin]);
}

/** Divides the time outside the main set. The cool-down takes the seconds that remain. */
function allocateSpareTime(spareSec: number) {
  const surplusSec = spareSec - WARM_UP_SEC - FINAL_RECOVERY_SEC - COOL_DOWN_SEC;
  const enduranceSec = Math.max(0, floorToMultiple(surplusSec, ENDURANCE_INCREMENT_SEC));
  const remainingSec = spareSec - (enduranceSec > 0 ? enduranceSec + FINAL_RECOVERY_SEC : 0);
  const warmUpSec = Math.min(MAX_WARM_UP_SEC, floorToMultiple((remainingSec * 7) / 10, MINUTE));
  return { warmUpSec, enduranceSec, coolDownSec: remainingSec - warmUpSec };
}

function assembleIntervalSteps(stage: Stage, durationSec: number, category: WorkoutCategory) {
  const mainSet = stage.buildMainSet(durationSec - MIN_WARM_UP_SEC - MIN_COOL_DOWN_SEC);
  const { warmUpSec, enduranceSec, coolDownSec } = allocateSpareTime(
    durationSec - sumDurations(mainSet),
  );
  const leadingSec =
    enduranceSec >= MIN_SPLIT_ENDURANCE_SEC
      ? floorToMultiple(enduranceSec / 3, ENDURANCE_INCREMENT_SEC)
      : 0;
  const openers = createOpeners(category);
  return [
    createStep('warm_up', 'Warm-up', warmUpSec - sumDurations(openers), [45, 75]),
    ...(leadingSec > 0 ? [createEndurance(leadingSec)] : []),
    ...openers,
    ...mainSet,
    ...(enduranceSec > 0
      ? [createRecovery(FINAL_RECOVERY_SEC), createEndurance(enduranceSec - leadingSec)]
      : []),
    createCoolDown(coolDownSec, 55),
  ];
}

/** Surrounds the main set of `stage` with a warm-up, zone 2 and a cool-down, to `durationSec`. */
export function assembleSegments(
  stage: Stage,
  durationSec: number,
  category: WorkoutCategory,
): Segment[] {
  const steps = isContinuousCategory(category)
    ? assembleContinuousSteps(stage, durationSec)
    : assembleIntervalSteps(stage, durationSec, category);
  return indexSteps(numberWorkLabels(steps));
}
