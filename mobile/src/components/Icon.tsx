import type { IconName } from '@/lib/iconName';
import { useColors, type ColorName } from '@/theme/colors';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
});
