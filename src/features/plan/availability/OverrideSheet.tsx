import { useState } from 'react';
import { confirmDiscard } from '@/components/navigation/useUnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import type { LocalDate } from '@/domain/calendar';
import { planEndpoints } from '@/domain/contract/plan';
import { getOverrideDateRange } from '@/domain/plan/overrides';
import { useEndpointMutation } from '@/services/useEndpoint';
import { isDateInRange } from '../fields/DateField';
import { getFieldErrors } from '../fields/fieldErrors';
import { parseOverrideDraft, type OverrideDraft } from './drafts';
import { DateDurationFields, DatedEventFields, TimeOffFields } from './OverrideFields';

const FORMS = {
  event: { title: 'Event', Fields: DatedEventFields },
  time_off: { title: 'Time off', Fields: TimeOffFields },
  duration: { title: 'Time on one day', Fields: DateDurationFields },
};

interface OverrideSheetProps {
  initialDraft: OverrideDraft;
  isStored: boolean;
  today: LocalDate;
  onClose: () => void;
}

export function OverrideSheet({ initialDraft, isStored, today, onClose }: OverrideSheetProps) {
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const onSuccess = () => {
    showToast('Saved. Your plan is up to date.');
    onClose();
  };
  const save = useEndpointMutation(planEndpoints.saveAvailabilityOverride, { onSuccess });
  const deletion = useEndpointMutation(planEndpoints.deleteAvailabilityOverride, { onSuccess });
  const { title, Fields } = FORMS[draft.kind];
  const result = parseOverrideDraft(draft);
  const { minDate, maxDate } = getOverrideDateRange(draft.kind, today);
  // Time off that began earlier keeps its first day.
  const dateRange = { minDate: initialDraft.date < minDate ? initialDraft.date : minDate, maxDate };

  function submitDraft() {
    setIsSubmitted(true);
    const dates = draft.kind === 'time_off' ? [draft.date, draft.endDate] : [draft.date];
    if (result.success && dates.every((date) => isDateInRange(date, dateRange))) {
      save.mutate({ body: result.data });
    }
  }

  async function requestClose() {
    if (draft === initialDraft || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      footer={
        <>
          <RequestErrorNotice error={save.error ?? deletion.error} title="Not saved" />
          <Row gap="sm">
            {isStored && (
              <Button
                label="Remove"
                variant="danger"
                disabled={save.isPending}
                isBusy={deletion.isPending}
                onPress={() => deletion.mutate({ params: { overrideId: draft.id } })}
              />
            )}
            <Column fill>
              <Button
                label="Save"
                variant="accent"
                disabled={deletion.isPending}
                isBusy={save.isPending}
                onPress={submitDraft}
              />
            </Column>
          </Row>
        </>
      }
    >
      <Fields
        draft={draft}
        errors={isSubmitted ? getFieldErrors(result) : {}}
        dateRange={dateRange}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
    </Sheet>
  );
}
