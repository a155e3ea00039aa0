import { useIsProlonged } from '@/hooks/useIsProlonged';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface Props {
  isActive: boolean;
  children: ReactNode;
}

/** Most responses arrive within it, so typing does not make the results flash. */
export const PLACEHOLDER_DELAY_MS = 300;

/** While active, disables content that answers an earlier input. After a delay it also dims it, under a spinner. */
export function PlaceholderOverlay({ isActive, children }: Props): ReactNode {
  const colors = useColors();
  const isDimmed = useIsProlonged(isActive, PLACEHOLDER_DELAY_MS);
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isActive} style={[styles.fill, isDimmed && styles.dimmed]}>
        {children}
      </View>
      {isActive && (
        <View style={[StyleSheet.absoluteFill, styles.overlay, !isDimmed && styles.transparent]}>
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.3 },
  transparent: { opacity: 0 },
  overlay: { paddingTop: SPACING.lg },
});
