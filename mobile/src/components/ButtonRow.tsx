import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';

interface Props {
  buttons: ButtonProps[];
  /** Gives each button only the width of its label. */
  isCompact?: boolean;
}

/** Buttons of equal width, which wrap onto more lines when their labels need the room. */
export function ButtonRow({ buttons, isCompact }: Props): ReactNode {
  const minWidth = `${Math.floor(92 / buttons.length)}%` as const;
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={[styles.button, !isCompact && { minWidth }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
