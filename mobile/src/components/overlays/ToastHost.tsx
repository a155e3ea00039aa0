import { announceMessage } from '@/hooks/useAnnouncement';
import { useDialogStore } from '@/store/dialogStore';
import { hidePersistentToast, hideToast, useToastStore, type Toast } from '@/store/toastStore';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DURATION_MS = 4500;
const DURATION_WITH_ACTIONS_MS = 8000;
// Clears the header, the tab bar and a form's main button.
const EDGE_OFFSET = 76;

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactNode {
  const colors = useColors();
  useEffect(() => announceMessage(toast.message), [toast]);

  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <AppText color="inverseText" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onHide();
            onPress?.();
          }}
        >
          <AppText variant="bodyBold" color="inverseAccent" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The control that was tapped responds first.
  const { toast, persistentToasts, topRequestCount } = useDeferredValue(useToastStore());
  const isDialogOpen = useDialogStore(({ dialog }) => dialog !== null);
  // A toast's action could replace a dialog that holds typed text, so such a toast waits.
  const persistentToast = isDialogOpen ? undefined : persistentToasts[0];

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast && !persistentToast) return null;
  const isAtTop = topRequestCount > 0 || isDialogOpen;
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        isAtTop ? { top: insets.top + EDGE_OFFSET } : { bottom: insets.bottom + EDGE_OFFSET },
      ]}
    >
      {toast && !(isDialogOpen && toast.actions.length > 0) && <ToastView toast={toast} onHide={hideToast} />}
      {persistentToast && <ToastView toast={persistentToast} onHide={hidePersistentToast} />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 12, right: 12, gap: SPACING.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flexGrow: 1, flexBasis: 100, paddingVertical: 14 },
});
