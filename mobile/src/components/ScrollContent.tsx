import { SPACING } from '@/theme/layout';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorScrollArea } from './forms/ErrorScrollArea';

interface Props {
  children: ReactNode;
  /** The main action. It stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

// Room below the focused field for its error and the footer.
const FOCUSED_FIELD_MARGIN = 140;

/** The scrolling body of a form or detail screen. */
export function ScrollContent({ children, footer }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}
      >
        <ErrorScrollArea scrollRef={scrollRef} style={styles.content}>
          {children}
        </ErrorScrollArea>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
