import { Button, type ButtonProps } from '@/components/Button';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** The main action below a list. */
export function AddButton(buttonProps: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button icon="add" {...buttonProps} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
});
