import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface Props {
  isActive: boolean;
  children: ReactNode;
}

/** While active, dims and disables content that answers an earlier input, under a spinner. */
export function PlaceholderOverlay({ isActive, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isActive} style={[styles.fill, isActive && styles.dimmed]}>
        {children}
      </View>
      {isActive && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.3 },
  overlay: { paddingTop: SPACING.lg },
});
