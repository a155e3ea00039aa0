import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, borderWidth: 1, borderRadius: RADIUS.card },
});
