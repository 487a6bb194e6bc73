import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  MAX_DATED_EVENT_MINUTES,
  MAX_DAY_MINUTES,
  MIN_DAY_MINUTES,
} from '@/domain/plan/availability';
import { DateField, isDateInRange, type DateRange } from '../fields/DateField';
import type { FieldErrors } from '../fields/fieldErrors';
import { MinutesField } from '../fields/MinutesField';
import type { OverrideDraft } from './drafts';
import { EventFields } from './EventFields';

const CAUSE_OPTIONS = [
  { value: 'travel', label: 'Travel' },
  { value: 'illness', label: 'Illness' },
  { value: 'other', label: 'Other' },
] as const;

interface OverrideFieldsProps {
  draft: OverrideDraft;
  errors: FieldErrors;
  dateRange: DateRange;
  onChange: (changes: Partial<OverrideDraft>) => void;
}

export function DatedEventFields({ draft, errors, dateRange, onChange }: OverrideFieldsProps) {
  return (
    <>
      <DateField
        label="Date"
        value={draft.date}
        {...dateRange}
        onChange={(date) => onChange({ date })}
      />
      <EventFields
        draft={draft}
        errors={errors}
        maxMinutes={MAX_DATED_EVENT_MINUTES}
        onChange={onChange}
      />
      {draft.eventKind === 'race' && (
        <SwitchRow
          title="Priority race"
          detail="The two weeks before it get shorter, so that you arrive fresh."
          value={draft.isPriority}
          onChange={(isPriority) => onChange({ isPriority })}
        />
      )}
    </>
  );
}

export function TimeOffFields({ draft, errors, dateRange, onChange }: OverrideFieldsProps) {
  function changeFirstDay(date: string) {
    const isAfterLastDay = isDateInRange(date, dateRange) && date > draft.endDate;
    onChange(isAfterLastDay ? { date, endDate: date } : { date });
  }

  return (
    <>
      <ChoiceGroup
        label="Reason"
        options={CAUSE_OPTIONS}
        value={draft.cause}
        onChange={(cause) => onChange({ cause })}
      />
      <DateField label="First day" value={draft.date} {...dateRange} onChange={changeFirstDay} />
      <DateField
        label="Last day"
        value={draft.endDate}
        {...dateRange}
        error={errors.endDate}
        onChange={(endDate) => onChange({ endDate })}
      />
    </>
  );
}

export function DateDurationFields({ draft, errors, dateRange, onChange }: OverrideFieldsProps) {
  return (
    <>
      <DateField
        label="Date"
        value={draft.date}
        {...dateRange}
        onChange={(date) => onChange({ date })}
      />
      <SwitchRow
        title="No time to ride"
        value={draft.isDayOff}
        onChange={(isDayOff) => onChange({ isDayOff })}
      />
      {!draft.isDayOff && (
        <MinutesField
          label="Time available"
          text={draft.minutesText}
          range={[MIN_DAY_MINUTES, MAX_DAY_MINUTES]}
          error={errors.minutes}
          onChange={(minutesText) => onChange({ minutesText })}
        />
      )}
    </>
  );
}
