import type { FitWriter } from '@markw65/fit-file-writer';
import { groupRepeats } from '../../workout/repeatGroups';
import type { Step } from '../../workout/steps';
import type { Workout } from '../../workout/workout';
import { FileError } from '../fileError';
import {
  buildStepBlocks,
  CADENCE_MARGIN_RPM,
  type BlockOptions,
  type StepBlock,
} from '../workout/stepBlocks';
import { encodeFitString, finishFitFile, startFitFile } from './fitWriter';

/** A repeat is a step of its own that follows the steps that it repeats. */
type FitStep = Step | { repeatCount: number; firstIndex: number };

const MAX_STEP_COUNT = 50;
/** In order of preference: each needs fewer steps than the one before it. */
const BLOCK_OPTIONS: BlockOptions[] = [
  { maxRampStepCount: 5, canNestRepeats: false },
  { maxRampStepCount: 1, canNestRepeats: false },
  { maxRampStepCount: 1, canNestRepeats: true },
];
/** A unit alerts whenever power is outside the range, so a target needs some width. */
const POWER_MARGIN_PCT = 3;
/** Values from 1000 mean watts. */
const MAX_TARGET_PCT = 999;
const INTENSITIES_BY_ROLE = {
  warm_up: 'warmup',
  work: 'active',
  endurance: 'active',
  recovery: 'rest',
  cool_down: 'cooldown',
} as const;

/** Throws a `FileError` if `workout` needs more steps than a Garmin device accepts. */
export function encodeFitWorkout(workout: Workout, createdAtMs: number): Uint8Array {
  const steps = selectSteps(workout);
  const writer = startFitFile('workout', `${workout.id}/${workout.durationSec}`, createdAtMs);
  writer.writeMessage('workout', {
    wkt_name: encodeFitString(workout.name, 64),
    sport: 'cycling',
    num_valid_steps: steps.length,
  });
  steps.forEach((step, index) => {
    if ('repeatCount' in step) {
      writer.writeMessage('workout_step', {
        message_index: { value: index },
        duration_type: 'repeat_until_steps_cmplt',
        duration_value: step.firstIndex,
        target_type: 'open',
        target_value: step.repeatCount,
      });
    } else {
      writeTimedStep(writer, step, index);
    }
  });
  return finishFitFile(writer);
}

function selectSteps({ name, segments }: Workout): FitStep[] {
  const groups = groupRepeats(segments);
  for (const options of BLOCK_OPTIONS) {
    const steps = appendSteps([], buildStepBlocks(groups, options));
    if (steps.length <= MAX_STEP_COUNT) return steps;
  }
  throw new FileError(
    `“${name}” has more than the ${MAX_STEP_COUNT} steps that Garmin devices accept. Choose another format.`,
  );
}

function appendSteps(steps: FitStep[], blocks: StepBlock[]): FitStep[] {
  for (const block of blocks) {
    if ('blocks' in block) {
      const firstIndex = steps.length;
      appendSteps(steps, block.blocks).push({ repeatCount: block.repeatCount, firstIndex });
    } else {
      steps.push(block);
    }
  }
  return steps;
}

function writeTimedStep(writer: FitWriter, step: Step, index: number) {
  const meanPct = (step.startPct + step.endPct) / 2;
  const marginPct = Math.max(POWER_MARGIN_PCT, Math.abs(step.endPct - meanPct));
  writer.writeMessage('workout_step', {
    message_index: { value: index },
    wkt_step_name: encodeFitString(step.label, 32),
    intensity: INTENSITIES_BY_ROLE[step.role],
    duration_type: 'time',
    duration_value: step.durationSec * 1000,
    target_type: step.isFreeRide ? 'open' : 'power',
    // Zone 0 selects the custom range.
    target_value: 0,
    ...(!step.isFreeRide && {
      custom_target_value_low: Math.max(0, Math.round(meanPct - marginPct)),
      custom_target_value_high: Math.min(MAX_TARGET_PCT, Math.round(meanPct + marginPct)),
    }),
    ...(step.cadenceTarget !== null && {
      secondary_target_type: 'cadence',
      secondary_target_value: 0,
      secondary_custom_target_value_low: step.cadenceTarget - CADENCE_MARGIN_RPM,
      secondary_custom_target_value_high: step.cadenceTarget + CADENCE_MARGIN_RPM,
    }),
  });
}
