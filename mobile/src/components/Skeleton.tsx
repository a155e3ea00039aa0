import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

export function Skeleton(): ReactNode {
  const fill = { backgroundColor: useColors().raised };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.avatar, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.sm, padding: SPACING.md, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  avatar: { width: 48, height: 48, borderRadius: RADIUS.pill },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill },
  shortLine: { width: '55%' },
});
