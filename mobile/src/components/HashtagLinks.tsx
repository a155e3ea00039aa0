import { searchHashtag } from '@/navigation/actions';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  hashtags: string[];
  /** Shown in bold. */
  matchedHashtags?: string[];
  isCentered?: boolean;
  /** Truncates the later hashtags rather than wrapping. */
  isSingleLine?: boolean;
}

// Two hashtags of this length fit on one line of the narrowest card.
const MAX_UNTRUNCATED_LENGTH = 12;

export function HashtagLinks({ hashtags, matchedHashtags = [], isCentered, isSingleLine }: Props): ReactNode {
  if (hashtags.length === 0) return null;
  return (
    <View style={[styles.row, isCentered && styles.centered, !isSingleLine && styles.wrapping]}>
      {hashtags.map((hashtag, index) => (
        <Touchable
          key={hashtag}
          role="link"
          onPress={() => searchHashtag(hashtag)}
          style={[styles.link, (index > 1 || hashtag.length > MAX_UNTRUNCATED_LENGTH) && styles.shrinking]}
        >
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
  // The touch targets are taller than the text, and extend into the gaps above and below.
  row: { flexDirection: 'row', columnGap: SPACING.sm, marginVertical: -12, overflow: 'hidden' },
  centered: { justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
  link: { maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
});
