import { AppText } from '@/components/AppText';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function NewMessagesLine(): ReactNode {
  const rule = <View style={[styles.rule, { backgroundColor: useColors().accent }]} />;
  return (
    <View style={styles.line}>
      {rule}
      <AppText variant="label" color="accent">
        New messages
      </AppText>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  rule: { flex: 1, height: StyleSheet.hairlineWidth },
});
