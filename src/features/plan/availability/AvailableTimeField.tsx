import { MAX_DAY_MINUTES, MIN_DAY_MINUTES } from '@/domain/plan/availability';
import { MinutesField } from '../fields/MinutesField';
import type { DraftFieldProps, EventDraft } from './drafts';

export function AvailableTimeField({
  draft,
  errors,
  onChange,
}: DraftFieldProps<Pick<EventDraft, 'minutesText'>>) {
  return (
    <MinutesField
      label="Time available"
      text={draft.minutesText}
      range={[MIN_DAY_MINUTES, MAX_DAY_MINUTES]}
      error={errors.minutes}
      onChange={(minutesText) => onChange({ minutesText })}
    />
  );
}
