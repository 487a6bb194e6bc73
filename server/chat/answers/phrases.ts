import { describeDuration, describeOnDay } from '@/domain/analysis/wording';
import type { LocalDate } from '@/domain/calendar';
import type { ChatLink } from '@/domain/contract/chat';
import type { PlanItem, Prescription } from '@/domain/plan/planItem';
import { formatSignedInteger, POUNDS_PER_KILOGRAM } from '@/domain/units';
import { formatRange } from '@/domain/workout/segmentSummary';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import { extractPrescription } from '../../analysis/nextPlanItem';
import type { PlanTurn, Turn } from '../turn';

/** The boundaries of the form bands that Train Now uses. */
export const FORM_LIMITS = { veryTired: -25, tired: -10, fresh: 5 };

export function interpretForm(form: number): string {
  if (form < FORM_LIMITS.veryTired) return 'deep fatigue that needs recovery';
  if (form < FORM_LIMITS.tired) return 'the normal tiredness of productive training';
  return form <= FORM_LIMITS.fresh ? 'a good balance of fitness and fatigue' : 'you are fresh';
}

/** False until the rider has a ride or an estimate of their weekly hours. */
export function hasTrainingLoad({ load }: PlanTurn): boolean {
  return load.current.ctl > 0;
}

export function describeForm(turn: PlanTurn): string {
  const { current } = turn.load;
  if (!hasTrainingLoad(turn)) return 'I have no rides from you yet to judge your form by.';
  return `Your form is ${formatSignedInteger(current.tsb)}: ${interpretForm(current.tsb)}.`;
}

/** Formats as `Steady Base (60 min)`. */
export function describeSession({
  name,
  durationSec,
}: Pick<PlanItem, 'name' | 'durationSec'>): string {
  return `${name} (${describeDuration(durationSec)})`;
}

/** Formats as `Steady Base (60 min) on Friday`. */
export function describeDatedSession(item: PlanItem, today: LocalDate): string {
  return `${describeSession(item)} ${describeOnDay(item.date, today)}`;
}

export function describeNextItem(item: PlanItem | undefined, today: LocalDate): string {
  return item
    ? `Next up is ${describeDatedSession(item, today)}.`
    : 'Nothing more is planned for now.';
}

export function describeWeight({ rider }: Turn, weightKg: number): string {
  return rider.units === 'metric'
    ? `${Math.round(weightKg)} kg`
    : `${Math.round(weightKg * POUNDS_PER_KILOGRAM)} lb`;
}

export function describePowerRange(ftpW: number, ftpPcts: number[]): string {
  return `${formatRange(calculateTargetPower(ftpW, Math.min(...ftpPcts)), calculateTargetPower(ftpW, Math.max(...ftpPcts)))} W`;
}

export function linkWorkout(item: PlanItem | Prescription | null | undefined): ChatLink[] {
  const workout = extractPrescription(item);
  return workout ? [{ kind: 'workout', workout }] : [];
}

export function linkScreen(screen: Extract<ChatLink, { kind: 'screen' }>['screen']): ChatLink[] {
  return [{ kind: 'screen', screen }];
}

export function linkRide({ id, workoutName }: { id: string; workoutName: string }): ChatLink[] {
  return [{ kind: 'ride', rideId: id, name: workoutName }];
}
