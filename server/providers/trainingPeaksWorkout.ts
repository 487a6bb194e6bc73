import { hash } from 'node:crypto';
import {
  buildStepBlocks,
  CADENCE_MARGIN_RPM,
  type StepBlock,
} from '@/domain/formats/workout/stepBlocks';
import { groupRepeats } from '@/domain/workout/repeatGroups';
import type { CalendarEntry } from './calendarProvider';

const INTENSITY_CLASSES_BY_ROLE = {
  warm_up: 'WarmUp',
  work: 'Active',
  endurance: 'Active',
  recovery: 'Rest',
  cool_down: 'CoolDown',
};

/** The last line of a description. It identifies the entry, since the API has no external ids. */
export function buildEntryReference(entryKey: string): string {
  return `Crankwise #${hash('sha256', entryKey).slice(0, 8)}`;
}

/** Returns the body of a request to `/v2/workouts/plan`. */
export function buildPlannedWorkout(athleteId: string, { entryKey, date, workout }: CalendarEntry) {
  const blocks = buildStepBlocks(groupRepeats(workout.segments), {
    maxRampStepCount: 5,
    canNestRepeats: false,
  });
  return {
    AthleteId: athleteId,
    WorkoutDay: date,
    WorkoutType: 'bike',
    Title: workout.name,
    Description: `${workout.description}\n\n${buildEntryReference(entryKey)}`.trim(),
    TotalTimePlanned: workout.durationSec / 3600,
    Structure: JSON.stringify(blocks.map(convertBlock)),
  };
}

function convertBlock(block: StepBlock): object {
  if ('blocks' in block) {
    return {
      Type: 'Repetition',
      Length: { Unit: 'Repetition', Value: block.repeatCount },
      Steps: block.blocks.map(convertBlock),
    };
  }
  const { label, role, durationSec, startPct, endPct, cadenceTarget } = block;
  return {
    Type: 'Step',
    Name: label,
    IntensityClass: INTENSITY_CLASSES_BY_ROLE[role],
    Length: { Unit: 'Second', Value: durationSec },
    IntensityTarget: { Unit: 'PercentOfFtp', Value: Math.round((startPct + endPct) / 2) },
    ...(cadenceTarget !== null && {
      CadenceTarget: {
        Unit: 'rpm',
        MinValue: cadenceTarget - CADENCE_MARGIN_RPM,
        MaxValue: cadenceTarget + CADENCE_MARGIN_RPM,
      },
    }),
  };
}
