import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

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
    showConfirmation({
      title: 'Discard your changes?',
      message: "What you typed here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
