import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a thumb-sized target and press feedback. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
