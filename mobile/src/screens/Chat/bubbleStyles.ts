import { SPACING } from '@/theme/layout';
import { StyleSheet } from 'react-native';

export const bubbleStyles = StyleSheet.create({
  bubble: { maxWidth: '82%', marginVertical: 3, padding: SPACING.xs, borderWidth: 1, borderRadius: 18 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  text: { paddingHorizontal: 10, paddingVertical: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
});
