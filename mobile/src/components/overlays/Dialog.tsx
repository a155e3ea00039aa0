import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { closeDialog, useDialogStore } from '@/store/dialogStore';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { Fragment, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { ErrorBoundary } from '../ErrorBoundary';
import { ErrorScrollArea } from '../forms/ErrorScrollArea';

interface Props {
  title: string;
  /** `false` while a tap outside or the back button would lose typed text. */
  isDismissible?: boolean;
  /** Narrows the side margins, for content that needs nearly all of a 320-point screen. */
  isWide?: boolean;
  children: ReactNode;
}

export function Dialog({ title, isDismissible = true, isWide = false, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  function dismissDialog(): void {
    if (isDismissible) closeDialog();
  }
  useBackButton(dismissDialog);
  useAnnouncement(title);

  const panelStyle = {
    marginTop: insets.top + SPACING.md,
    marginBottom: insets.bottom + SPACING.sm,
    marginHorizontal: isWide ? SPACING.xs : SPACING.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={dismissDialog}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable role="button" aria-label="Close" onPress={dismissDialog} style={styles.fill} />
        <ScrollView keyboardShouldPersistTaps="handled" style={[styles.panel, panelStyle]} ref={scrollRef}>
          <ErrorScrollArea scrollRef={scrollRef} style={styles.content}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <ErrorBoundary>{children}</ErrorBoundary>
          </ErrorScrollArea>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Not a native modal, because iOS cannot present a picker or a second modal while one is closing. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const { dialog, openCount } = useDialogStore();
  return (
    <>
      {/* Fabric would otherwise flatten this view unless it is hidden, and reparent the app for each dialog. */}
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.fill}>
        {children}
      </View>
      <Fragment key={openCount}>{dialog}</Fragment>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexGrow: 0, borderWidth: 1, borderRadius: RADIUS.hero },
  content: { gap: 12, padding: 20 },
});
