import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  badgeCounts?: Partial<Record<Key, number>>;
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

const MIN_FULL_SIZE_TAB_WIDTH = 92;

/** Underlined tabs within a screen. They scroll when their labels do not fit. */
export function TabBar<Key extends string>({
  labels,
  badgeCounts,
  selectedKey,
  onSelect,
}: Props<Key>): ReactNode {
  const colors = useColors();
  const keys = Object.keys(labels) as Key[];
  const isCompact = useWindowDimensions().width / keys.length < MIN_FULL_SIZE_TAB_WIDTH;
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {keys.map((key) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === selectedKey && { borderColor: colors.accent }]}
          >
            <AppText
              variant={isCompact ? 'detailBold' : 'bodyBold'}
              color={key === selectedKey ? 'text' : 'secondary'}
            >
              {labels[key]}
            </AppText>
            <Badge count={badgeCounts?.[key] ?? 0} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SPACING.md, borderBottomWidth: 1 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
