import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { shiftDate } from '@/domain/calendar';
import { rideEndpoints } from '@/domain/contract/rides';
import { TSS_PER_HOUR_BY_EFFORT } from '@/domain/ride/estimatedTss';
import { parseTypedNumber } from '@/domain/text';
import { DateField, isDateInRange } from '@/features/plan/fields/DateField';
import { getFieldErrors } from '@/features/plan/fields/fieldErrors';
import { MinutesField } from '@/features/plan/fields/MinutesField';
import { useFormExit } from '@/features/plan/fields/useFormExit';
import { useServices } from '@/services/services';
import { useEndpointMutation } from '@/services/useEndpoint';
import { useToday } from '@/services/useToday';
import { useProfileStore } from '@/storage/profileStore';
import { createManualRide, DEFAULT_RIDE_NAME, manualRideSchema, MINUTE_RANGE } from './manualRide';

const MAX_AGE_DAY_COUNT = 365;
const EFFORT_OPTIONS = [
  { value: 'easy', label: 'Easy' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'hard', label: 'Hard' },
] as const;
const EFFORT_HINTS = {
  easy: 'You could chat the whole way.',
  moderate: 'Steady, with some harder stretches.',
  hard: 'A race, a fast group or long efforts.',
};

interface ManualRideDraft {
  name: string;
  date: string;
  minutesText: string;
  effortRating: keyof typeof EFFORT_HINTS;
}

export function ManualRideCard() {
  const { clock } = useServices();
  const today = useToday();
  const ftpW = useProfileStore((profile) => profile.ftpW);
  // One id for all attempts, so that a retry after a lost response cannot add the ride twice.
  const [id] = useState(randomUUID);
  const [edits, setEdits] = useState<Partial<ManualRideDraft> | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useEndpointMutation(rideEndpoints.saveRide);
  useFormExit({
    isEdited: edits !== null,
    isSaved: save.isSuccess,
    confirmation: 'Ride added, with estimated TSS',
  });

  const draft: ManualRideDraft = {
    name: '',
    date: today,
    minutesText: '60',
    effortRating: 'moderate',
    ...edits,
  };
  const editDraft = (changes: Partial<ManualRideDraft>) => setEdits({ ...edits, ...changes });
  const dateRange = { minDate: shiftDate(today, -MAX_AGE_DAY_COUNT), maxDate: today };
  const result = manualRideSchema.safeParse({
    ...draft,
    minutes: parseTypedNumber(draft.minutesText),
  });
  const errors = isSubmitted ? getFieldErrors(result) : {};
  const estimatedTss =
    result.data &&
    Math.round((TSS_PER_HOUR_BY_EFFORT[draft.effortRating] * result.data.minutes) / 60);

  function submitDraft() {
    setIsSubmitted(true);
    if (!result.success || !isDateInRange(draft.date, dateRange)) return;
    save.mutate({ body: createManualRide(result.data, { id, ftpW, nowMs: clock.getEpochMs() }) });
  }

  return (
    <Card title="Without a file">
      <DateField
        label="Date"
        value={draft.date}
        {...dateRange}
        onChange={(date) => editDraft({ date })}
      />
      <MinutesField
        label="Riding time"
        text={draft.minutesText}
        range={MINUTE_RANGE}
        error={errors.minutes}
        onChange={(minutesText) => editDraft({ minutesText })}
      />
      <Column gap="xs">
        <Text variant="label">Effort</Text>
        <ChoiceGroup
          label="Effort"
          options={EFFORT_OPTIONS}
          value={draft.effortRating}
          onChange={(effortRating) => editDraft({ effortRating })}
        />
        <Text variant="detail">
          {EFFORT_HINTS[draft.effortRating]}
          {estimatedTss !== undefined && ` Estimated at ${estimatedTss} TSS.`}
        </Text>
      </Column>
      <TextField
        label="Name (optional)"
        placeholder={DEFAULT_RIDE_NAME}
        enterKeyHint="done"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => editDraft({ name })}
      />
      <RequestErrorNotice error={save.error} title="The ride was not added" />
      <Button label="Add ride" isBusy={save.isPending} onPress={submitDraft} />
    </Card>
  );
}
