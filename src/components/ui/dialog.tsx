import { create } from 'zustand';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface DialogContent {
  title: string;
  message: string;
}

interface Confirmation extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type OpenDialog = DialogContent &
  Partial<Confirmation> & { resolve: (isConfirmed: boolean) => void };

const useDialogStore = create(() => ({ dialog: null as OpenDialog | null }));

function closeDialog(isConfirmed: boolean) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

function openDialog(content: DialogContent): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...content, resolve } }));
}

/** Resolves to false if the rider cancels or closes the dialog. */
export const requestConfirmation: (confirmation: Confirmation) => Promise<boolean> = openDialog;

export function showExplanation(content: DialogContent) {
  void openDialog(content);
}

export function DialogOutlet() {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = dialog;
  return (
    <ModalFrame
      title={title}
      onClose={() => closeDialog(false)}
      footer={
        confirmLabel !== undefined && (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'accent'}
              onPress={() => closeDialog(true)}
            />
            <Button label={cancelLabel} onPress={() => closeDialog(false)} />
          </>
        )
      }
    >
      <Text tone="secondary">{message}</Text>
    </ModalFrame>
  );
}
