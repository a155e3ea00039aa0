import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordTap } from './DoubleTapGuard';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on Next. */
  isRepeatable?: boolean;
}

/** The base of every control: a button role, a thumb-sized target and press feedback. */
export function Touchable({ style, isRepeatable, onPress, ...pressableProps }: Props): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable) recordTap(event?.nativeEvent);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
