import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface Props {
  title: string;
  action?: ButtonProps | null;
}

export function SectionHeader({ title, action }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="accent" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACING.sm },
});
