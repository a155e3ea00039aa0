import { searchPeople } from '@/navigation/actions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  hashtags: string[];
  /** Shown in bold. */
  matchedHashtags?: string[];
  isCentered?: boolean;
  /** Fills the rest of a row, and hides the hashtags that do not fit it. */
  isSingleLine?: boolean;
}

export function HashtagLinks({ hashtags, matchedHashtags = [], isCentered, isSingleLine }: Props): ReactNode {
  if (hashtags.length === 0) return null;
  return (
    <View
      style={[styles.row, isCentered && styles.centered, isSingleLine ? styles.singleLine : styles.wrapping]}
    >
      {/* Keyed by position, so a recycled row reuses its links. */}
      {hashtags.map((hashtag, index) => (
        <Touchable key={index} role="link" onPress={() => searchPeople(`#${hashtag}`)} style={styles.link}>
          <AppText
            variant={matchedHashtags.includes(hashtag) ? 'detailBold' : 'detail'}
            color="accent"
            numberOfLines={1}
          >
            #{hashtag}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  centered: { justifyContent: 'center' },
  // The touch targets are taller than the text, and extend into the gaps above and below.
  wrapping: { marginVertical: -12 },
  singleLine: { flex: 1, minWidth: 100, height: MIN_TOUCH_SIZE, overflow: 'hidden' },
  link: { maxWidth: '100%' },
});
