import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, formatBadgeCount } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outline: 'text', plain: 'secondary', primary: 'onPrimary' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  badgeCount = 0,
  isDisabled,
  isRepeatable,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${formatBadgeCount(badgeCount)} new` : label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outline' && {
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
        },
        variant === 'primary' && { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={21} color={ICON_COLORS[variant]} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
  badge: { position: 'absolute', top: -6, right: -6 },
  disabled: { opacity: 0.35 },
});
