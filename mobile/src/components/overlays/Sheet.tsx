import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { ErrorBoundary } from '../ErrorBoundary';
import { IconButton } from '../IconButton';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const SNAP_POINTS = ['82%'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().secondary }]} />;
}

/** A bottom sheet that is open while it is mounted. Scrolling content must use the library's scroll views. */
export function Sheet({ label, onClose, children }: Props): ReactNode {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(label);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      topInset={insets.top}
      onDismiss={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
    </BottomSheetModal>
  );
}

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="header" numberOfLines={2} style={styles.content}>
        {title}
      </AppText>
      <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

/** Holds a sheet's main action, and stays above the keyboard. */
export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { backgroundColor: colors.surface }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: RADIUS.pill },
  content: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  footer: { padding: SPACING.md, paddingTop: SPACING.sm },
});
