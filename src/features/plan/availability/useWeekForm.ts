import { useState } from 'react';
import { planEndpoints } from '@/domain/contract/plan';
import type { Availability } from '@/domain/plan/availability';
import { useEndpointMutation } from '@/services/useEndpoint';
import { getFieldErrors } from '../fields/fieldErrors';
import { useFormExit } from '../fields/useFormExit';
import { createWeekdayDraft, parseWeekdayDraft, type WeekdayDraft } from './drafts';

/** The form of the usual week. It leaves the screen after a successful save. */
export function useWeekForm(storedDays: Availability[]) {
  const [editedDrafts, setEditedDrafts] = useState<Record<number, WeekdayDraft>>({});
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate, isPending, isSuccess, error } = useEndpointMutation(
    planEndpoints.saveAvailability,
  );
  const storedDrafts = storedDays.map(createWeekdayDraft);
  const drafts = storedDrafts.map((draft) => editedDrafts[draft.weekday] ?? draft);
  const isEdited = JSON.stringify(drafts) !== JSON.stringify(storedDrafts);

  useFormExit({ isEdited, isSaved: isSuccess, confirmation: 'Saved. Your plan has been rebuilt.' });

  function submitForm() {
    setIsSubmitted(true);
    const days = drafts.map((draft) => parseWeekdayDraft(draft).data);
    if (days.every((day) => day !== undefined)) mutate({ body: { days } });
    else setExpandedWeekday(days.indexOf(undefined));
  }

  function getEditorProps(draft: WeekdayDraft) {
    const isExpanded = draft.weekday === expandedWeekday;
    return {
      draft,
      errors: isSubmitted ? getFieldErrors(parseWeekdayDraft(draft)) : {},
      isExpanded,
      onToggle: () => setExpandedWeekday(isExpanded ? null : draft.weekday),
      onChange: (changes: Partial<WeekdayDraft>) =>
        setEditedDrafts({ ...editedDrafts, [draft.weekday]: { ...draft, ...changes } }),
    };
  }

  return { drafts, isEdited, isPending, error, submitForm, getEditorProps };
}
