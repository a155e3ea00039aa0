import { closeDialog, openDialog } from '@/store/dialogStore';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
}: Confirmation): void {
  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }
  openDialog(
    <Dialog title={title}>
      <AppText color="secondary">{message}</AppText>
      <ButtonRow
        buttons={[
          { variant: 'outline', label: cancelLabel, onPress: closeDialog },
          { variant: isDestructive ? 'danger' : 'primary', label: confirmLabel, onPress: handleConfirm },
        ]}
      />
    </Dialog>,
  );
}
