import { formatLink } from '@/lib/format';
import { getPostCredit, PREVIEW_FAILURE_TEXTS } from '@/lib/samples';
import { openLookup } from '@/navigation/actions';
import { useLinkedPost } from '@/queries/instagram';
import { SPACING } from '@/theme/layout';
import type { LinkedPost } from '@crewfolk/contract/instagram';
import { findPostLinks, type SampleLink } from '@crewfolk/contract/instagram/posts';
import { SAMPLE_TYPE_LABELS } from '@crewfolk/contract/sampleLabels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconText } from '../IconText';
import { SampleTile } from '../samples/SampleTile';
import { Touchable } from '../Touchable';
import { OpenPostLink } from './OpenPostLink';

interface Props {
  post: LinkedPost;
  /** A second action, after "Open on Instagram". */
  children?: ReactNode;
}

const MAX_CARDS_PER_TEXT = 3;

function describePost(post: LinkedPost): string | null {
  if (post.status === 'pending') return 'Getting the preview…';
  return getPostCredit(post) ?? (post.failure && PREVIEW_FAILURE_TEXTS[post.failure]);
}

export function PostPreview({ post, children }: Props): ReactNode {
  const { url, kind, caption, thumbnailUrl } = post;
  return (
    <Card role="group" aria-label={SAMPLE_TYPE_LABELS[kind]} style={styles.card}>
      <SampleTile
        sample={{ id: url, type: kind, title: null, imageUrl: thumbnailUrl, thumbHash: null }}
        size={88}
      />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {caption ?? SAMPLE_TYPE_LABELS[kind]}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {describePost(post) ?? formatLink(url)}
        </AppText>
        <OpenPostLink url={url} />
        {children}
      </View>
    </Card>
  );
}

/** Fetches the link's preview, and shows the plain card until it arrives or if it cannot be loaded. */
export function LinkPreview({
  link: { url, kind },
  children,
}: {
  link: SampleLink;
  children?: ReactNode;
}): ReactNode {
  const { data, isLoading } = useLinkedPost({ url });
  const plainPost: LinkedPost = {
    url,
    kind,
    status: isLoading ? 'pending' : 'unavailable',
    caption: null,
    authorHandle: null,
    failure: null,
    thumbnailUrl: null,
    mentionedHandles: [],
  };
  return <PostPreview post={data ?? plainPost}>{children}</PostPreview>;
}

/** The preview cards of the Instagram posts that a message or an idea links to. */
export function LinkedPosts({ text }: { text: string }): ReactNode {
  return findPostLinks(text)
    .slice(0, MAX_CARDS_PER_TEXT)
    .map((link) => (
      <LinkPreview key={link.url} link={link}>
        <Touchable onPress={() => openLookup(link.url)} style={styles.secondAction}>
          <IconText icon="people-outline" isBold>
            Who made it
          </IconText>
        </Touchable>
      </LinkPreview>
    ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12, padding: 12 },
  texts: { flex: 1, minWidth: 140, marginBottom: -SPACING.sm },
  secondAction: { marginTop: -SPACING.sm },
});
