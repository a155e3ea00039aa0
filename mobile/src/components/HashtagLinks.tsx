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
}

export function HashtagLinks({ hashtags, matchedHashtags = [], isCentered }: Props): ReactNode {
  if (hashtags.length === 0) return null;
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      {hashtags.map((hashtag) => (
        <Touchable key={hashtag} role="link" onPress={() => searchHashtag(hashtag)} style={styles.link}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -12 },
  centered: { justifyContent: 'center' },
  link: { maxWidth: '100%' },
});
