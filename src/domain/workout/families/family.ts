import type { Step } from '../steps';

/** One stage of a family's progression. It yields one workout for each of `durationsMin`. */
export interface Stage {
  name: string;
  durationsMin: readonly number[];
  /** A continuous main set lasts `availableSec`; an interval set has a length of its own. */
  buildMainSet: (availableSec: number) => Step[];
}

export interface WorkoutFamily {
  id: string;
  description: string;
  stages: Stage[];
}

interface FamilyDefinition<Parameters> extends Omit<WorkoutFamily, 'stages'> {
  formatName: (parameters: Parameters) => string;
  buildMainSet: (parameters: Parameters, availableSec: number) => Step[];
  /** From easiest to hardest. Names and durations form the permanent workout ids. */
  stages: Parameters[];
}

export function defineFamily<Parameters extends Pick<Stage, 'durationsMin'>>({
  id,
  description,
  formatName,
  buildMainSet,
  stages,
}: FamilyDefinition<Parameters>): WorkoutFamily {
  return {
    id,
    description,
    stages: stages.map((parameters) => ({
      name: formatName(parameters),
      durationsMin: parameters.durationsMin,
      buildMainSet: (availableSec) => buildMainSet(parameters, availableSec),
    })),
  };
}
