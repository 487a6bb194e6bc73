import { requestConfirmation } from '../ui/dialog';
import { useLeaveGuard } from './useLeaveGuard';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before a back button or gesture closes a form that has unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  useLeaveGuard(hasUnsavedChanges, (leaveScreen) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && leaveScreen());
  });
}
