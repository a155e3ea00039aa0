import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** `toggle` is a checkbox to screen readers; `soft` has no border. */
  variant?: 'outline' | 'toggle' | 'soft';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'outline',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: Props): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'text';
  const pillStyle = {
    borderWidth: variant === 'soft' ? 0 : 1,
    borderColor: isSelected ? colors.accent : colors.border,
    backgroundColor: isSelected || variant === 'soft' ? colors.selected : colors.surface,
  };

  return (
    <Touchable
      role={variant === 'toggle' ? 'checkbox' : 'button'}
      aria-checked={variant === 'toggle' ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <View style={[styles.pill, pillStyle]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="detailBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** Chips in one line that scrolls from edge to edge of the screen. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 288 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
