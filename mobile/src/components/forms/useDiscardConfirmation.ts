import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { showConfirmation } from '../overlays/ConfirmDialog';

export function confirmDiscard(onConfirm: () => void): void {
  showConfirmation({
    title: 'Discard your changes?',
    message: "What you typed here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    onConfirm,
  });
}

/** Asks before the user leaves a screen with unsaved changes. Takes a form's `formState`. */
export function useDiscardConfirmation({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
