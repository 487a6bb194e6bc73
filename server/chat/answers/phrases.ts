import { describeDuration, describeOnDay } from '@/domain/analysis/wording';
import type { LocalDate } from '@/domain/calendar';
import type { ChatLink } from '@/domain/contract/chat';
import type { PlanItem, Prescription } from '@/domain/plan/planItem';
import { formatSignedInteger } from '@/domain/units';
import { formatRange } from '@/domain/workout/segmentSummary';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import { extractPrescription } from '../../analysis/nextPlanItem';
import type { PlanTurn } from '../turn';

/** The boundaries of the form bands that Train Now uses. */
export const FORM_LIMITS = { veryTired: -25, tired: -10, fresh: 5 };

export function interpretForm(form: number): string {
  if (form < FORM_LIMITS.veryTired) return 'deep fatigue that needs recovery';
  if (form < FORM_LIMITS.tired) return 'the normal tiredness of productive training';
  return form <= FORM_LIMITS.fresh ? 'a good balance of fitness and fatigue' : 'you are fresh';
}

export function describeForm({ load: { current } }: PlanTurn): string {
  if (current.ctl === 0) return 'I have no rides from you yet to judge your form by.';
  return `Your form is ${formatSignedInteger(current.tsb)}: ${interpretForm(current.tsb)}.`;
}

/** Formats as `Steady Base (60 min)`. */
export function describeSession({
  name,
  durationSec,
}: Pick<PlanItem, 'name' | 'durationSec'>): string {
  return `${name} (${describeDuration(durationSec)})`;
}

export function describeNextItem(item: PlanItem | undefined, today: LocalDate): string {
  return item
    ? `Next up is ${describeSession(item)} ${describeOnDay(item.date, today)}.`
    : 'Nothing more is planned for now.';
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
