import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_DATED_EVENT_MINUTES } from '@/domain/plan/availability';
import { DateField, isDateInRange, type DateRange } from '../fields/DateField';
import { AvailableTimeField } from './AvailableTimeField';
import type { DraftFieldProps, OverrideDraft } from './drafts';
import { EventFields } from './EventFields';

const CAUSE_OPTIONS = [
  { value: 'travel', label: 'Travel' },
  { value: 'illness', label: 'Illness' },
  { value: 'other', label: 'Other' },
] as const;

interface OverrideFieldsProps extends DraftFieldProps<OverrideDraft> {
  dateRange: DateRange;
}

function SingleDateField({ draft, dateRange, onChange }: OverrideFieldsProps) {
  return (
    <DateField
      label="Date"
      value={draft.date}
      {...dateRange}
      onChange={(date) => onChange({ date })}
    />
  );
}

export function DatedEventFields(props: OverrideFieldsProps) {
  const { draft, onChange } = props;
  return (
    <>
      <SingleDateField {...props} />
      <EventFields {...props} maxMinutes={MAX_DATED_EVENT_MINUTES} />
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

export function DateDurationFields(props: OverrideFieldsProps) {
  const { draft, onChange } = props;
  return (
    <>
      <SingleDateField {...props} />
      <SwitchRow
        title="No time to ride"
        value={draft.isDayOff}
        onChange={(isDayOff) => onChange({ isDayOff })}
      />
      {!draft.isDayOff && <AvailableTimeField {...props} />}
    </>
  );
}
