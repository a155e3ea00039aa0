import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** The two ends of a range, side by side. */
export function FieldPair({ first, second }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
