import { useEffect } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useUnsavedChangesGuard } from '@/components/navigation/useUnsavedChangesGuard';
import { showToast } from '@/components/ui/toast';

interface FormState {
  isEdited: boolean;
  isSaved: boolean;
  confirmation: string;
}

/** Asks before an edited form is left, and leaves it with `confirmation` once it is saved. */
export function useFormExit({ isEdited, isSaved, confirmation }: FormState) {
  useUnsavedChangesGuard(isEdited && !isSaved);
  // An effect, because the guard must be off before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast(confirmation);
    navigateBack('/coach/plan');
  }, [isSaved, confirmation]);
}
