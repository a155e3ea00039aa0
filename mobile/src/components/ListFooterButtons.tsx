import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';

/** A screen's main actions, fixed below its list. */
export function ListFooterButtons({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.footer}>
      <ButtonRow buttons={buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', padding: SPACING.md, paddingTop: SPACING.sm },
});
