import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { Touchable } from '@/components/Touchable';
import { getFirstName, joinDetails } from '@/lib/format';
import { getPostCredit, getSampleMedia, getSampleName } from '@/lib/samples';
import { openLookup } from '@/navigation/actions';
import { openExternalUrl, openMediaExternally } from '@/navigation/externalLinks';
import { usePostMembers } from '@/queries/search';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import type { Profile } from '@crewfolk/contract/profiles';
import type { WorkSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  sample: WorkSample;
  owner: Profile;
  position: string;
}

function OpenSampleButton({ sample }: Pick<Props, 'sample'>): ReactNode {
  if (sample.preview)
    return (
      <Button
        variant="outline"
        icon="logo-instagram"
        label="Open"
        accessibilityLabel="Open on Instagram"
        onPress={() => openExternalUrl(sample.url)}
      />
    );
  if (sample.kind === 'file' && !getSampleMedia(sample).playback)
    return (
      <Button
        variant="outline"
        icon="open-outline"
        label="Open file"
        onPress={() => openMediaExternally(sample.url)}
      />
    );
  return null;
}

/** Names the other members who posted the post, are credited in it or show it. */
function PostMembers({ sample: { url, userId } }: Pick<Props, 'sample'>): ReactNode {
  const [first, ...others] = usePostMembers({ q: url }).data?.items.filter(({ id }) => id !== userId) ?? [];
  if (!first) return null;
  return (
    <Touchable onPress={() => openLookup(url)} style={styles.members}>
      <IconText icon="people-outline" color="secondary" numberOfLines={1}>
        Also on this post: <AppText variant="detailBold">{first.displayName}</AppText>
        {others.length > 0 && ` and ${others.length} more`}
      </IconText>
    </Touchable>
  );
}

export function SampleDetails({ sample, owner, position }: Props): ReactNode {
  const { id, preview } = sample;
  const isByOtherAccount =
    Boolean(preview?.authorHandle && owner.instagramHandle) &&
    preview?.authorHandle !== owner.instagramHandle;
  const source = joinDetails([
    getPostCredit(preview),
    isByOtherAccount && `Not ${getFirstName(owner)}'s account`,
    preview?.failure === 'gone' && 'Private or deleted',
    position,
  ]);
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <ScrollView key={id} focusable persistentScrollbar style={styles.caption}>
            <AppText variant="bodyBold">{getSampleName(sample)}</AppText>
          </ScrollView>
          <AppText variant="detail" color="secondary">
            {source}
          </AppText>
        </View>
        <OpenSampleButton sample={sample} />
      </View>
      {preview && <PostMembers sample={sample} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  // The half line shows that a longer caption scrolls.
  caption: { maxHeight: TEXT_STYLES.bodyBold.lineHeight * 2.5 },
  members: { marginBottom: -SPACING.sm },
});
