import { useWrite } from '@/hooks/useWrite';
import { getErrorMessage } from '@/lib/errors';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { useState, type ReactNode } from 'react';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { ErrorText } from '../forms/Field';
import { Dialog } from './Dialog';

interface Texts {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `onConfirm` runs after the dialog has closed. With `saveChange`, it stays open until that succeeds. */
type Confirmation = Texts &
  ({ onConfirm: () => void; saveChange?: never } | { saveChange: () => Promise<unknown>; onConfirm?: never });

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  saveChange,
}: Confirmation): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { startWrite, isPending } = useWrite<void, unknown>(async () => saveChange?.(), {
    onSuccess: closeDialog,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function handleConfirm(): void {
    if (!onConfirm) return startWrite();
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog title={title} isDismissible={!isPending}>
      <AppText color="secondary">{message}</AppText>
      {!isPending && <ErrorText message={errorMessage} />}
      <ButtonRow
        buttons={[
          { variant: 'outline', label: cancelLabel, isDisabled: isPending, onPress: closeDialog },
          {
            variant: isDestructive ? 'danger' : 'primary',
            label: confirmLabel,
            isLoading: isPending,
            onPress: handleConfirm,
          },
        ]}
      />
    </Dialog>
  );
}

export function showConfirmation(confirmation: Confirmation): void {
  openDialog(<ConfirmDialog {...confirmation} />);
}
