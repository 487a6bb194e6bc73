import { createEndurance, indexSteps } from './steps';
import type { Workout } from './workout';

/** Returns `workout` with `extraEnduranceSec` of zone 2 before its cool-down, under the same id. */
export function extendWithEndurance<T extends Workout>(workout: T, extraEnduranceSec: number): T {
  if (extraEnduranceSec <= 0) return workout;
  const { segments } = workout;
  let coolDownIndex = segments.length;
  while (segments[coolDownIndex - 1]?.role === 'cool_down') coolDownIndex--;
  return {
    ...workout,
    durationSec: workout.durationSec + extraEnduranceSec,
    segments: indexSteps([
      ...segments.slice(0, coolDownIndex),
      { ...createEndurance(extraEnduranceSec), label: 'Extra zone 2' },
      ...segments.slice(coolDownIndex),
    ]),
  };
}
