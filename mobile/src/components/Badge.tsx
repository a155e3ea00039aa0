import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { MAX_BADGE_COUNT } from '@crewfolk/contract/route';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function formatBadgeCount(count: number): string {
  return count >= MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT - 1}+` : String(count);
}

export function Badge({ count, style }: Props): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <AppText variant="caption" color="onPrimary" isCentered maxFontSizeMultiplier={1.3}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: RADIUS.pill },
});
