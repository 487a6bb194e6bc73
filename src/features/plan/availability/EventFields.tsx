import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import {
  EVENT_KIND_LABELS,
  MAX_EVENT_LABEL_LENGTH,
  MIN_DAY_MINUTES,
} from '@/domain/plan/availability';
import { MinutesField } from '../fields/MinutesField';
import type { DraftFieldProps, EventDraft } from './drafts';

const KIND_OPTIONS = (['group_ride', 'race'] as const).map((value) => ({
  value,
  label: EVENT_KIND_LABELS[value],
}));

interface EventFieldsProps extends DraftFieldProps<EventDraft> {
  maxMinutes: number;
}

export function EventFields({ draft, errors, maxMinutes, onChange }: EventFieldsProps) {
  return (
    <>
      <ChoiceGroup
        label="Kind of event"
        options={KIND_OPTIONS}
        value={draft.eventKind}
        onChange={(eventKind) => onChange({ eventKind })}
      />
      <TextField
        label="Name (optional)"
        placeholder={EVENT_KIND_LABELS[draft.eventKind]}
        maxLength={MAX_EVENT_LABEL_LENGTH}
        enterKeyHint="done"
        value={draft.label}
        error={errors.label}
        onChangeText={(label) => onChange({ label })}
      />
      <MinutesField
        label="Duration"
        text={draft.minutesText}
        range={[MIN_DAY_MINUTES, maxMinutes]}
        error={errors.minutes}
        onChange={(minutesText) => onChange({ minutesText })}
      />
      {draft.eventKind === 'group_ride' && (
        <SwitchRow
          title="Easy pace"
          detail="A social ride does not count as a hard day."
          value={draft.isEasy}
          onChange={(isEasy) => onChange({ isEasy })}
        />
      )}
    </>
  );
}
