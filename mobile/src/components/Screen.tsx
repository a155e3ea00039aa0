import { useIsOnline } from '@/api/network';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconText } from './IconText';

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: the gradient, the safe area and the offline banner. */
export function Screen({ header, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={[0.3, 0]}
      end={[0.7, 1]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}
    >
      {header}
      {!isOnline && (
        <View role="alert" style={[styles.banner, { backgroundColor: colors.raised }]}>
          <IconText icon="cloud-offline-outline" color="warning">
            {"You're offline. Showing what's saved."}
          </IconText>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { alignItems: 'center', padding: SPACING.sm, marginBottom: SPACING.sm },
});
