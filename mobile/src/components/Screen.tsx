import { useColors } from '@/theme/colors';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from './ErrorBoundary';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: the gradient, the safe area, the offline banner and an error boundary. */
export function Screen({ header, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={[0.3, 0]}
      end={[0.7, 1]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}
    >
      {header}
      <OfflineBanner />
      <ErrorBoundary>{children}</ErrorBoundary>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
