import type { IconName } from '@/lib/iconName';
import { useColors, type ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'text',
  tonal: 'accent',
  text: 'accent',
  danger: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Read by screen readers in place of `label`, where that alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isLoading,
  isDisabled,
  isInert,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const hasBorder = variant === 'outline' || variant === 'danger';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled || isInert}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        hasBorder && { borderWidth: 1, borderColor: colors.border },
        variant === 'tonal' && { backgroundColor: colors.selected },
        variant === 'primary' && { backgroundColor: colors.primary },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={colors.primaryGradient}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={17} color={labelColor} />}
      <AppText variant="bodyBold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
