import { useColors, type ColorName } from '@/theme/colors';
import { TEXT_STYLES } from '@/theme/typography';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
