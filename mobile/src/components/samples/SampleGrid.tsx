import { openExternalUrl } from '@/lib/links';
import { getSampleTitle, getSampleType, getThumbnailKind } from '@/lib/samples';
import { navigationRef } from '@/navigation/actions';
import { SPACING } from '@/theme/layout';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconText } from '../IconText';
import { Touchable } from '../Touchable';
import { SamplePlayer } from './SamplePlayer';
import { Thumbnail } from './Thumbnail';

const isPlainLink = (sample: WorkSample): boolean => sample.kind === 'instagram_link' && !sample.imageUrl;

function SampleTile({ sample, isPlaying }: { sample: WorkSample; isPlaying: boolean }): ReactNode {
  if (isPlaying) {
    return (
      <Thumbnail kind="video" url={null}>
        <SamplePlayer url={sample.url} isInline />
      </Thumbnail>
    );
  }
  return (
    <Thumbnail kind={getThumbnailKind(sample)} url={sample.thumbnailUrl}>
      {!sample.thumbnailUrl && (
        <View style={styles.plainCard}>
          <Icon name={getSampleType(sample).icon} size={26} color="accent" />
          <AppText variant="caption" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {getSampleTitle(sample)}
          </AppText>
          {isPlainLink(sample) && (
            <IconText icon="open-outline" color="secondary">
              Open
            </IconText>
          )}
        </View>
      )}
    </Thumbnail>
  );
}

/** A video's first tap plays it in its tile. Other taps open the viewer, or Instagram for a plain card. */
export function SampleGrid({ samples }: { samples: WorkSample[] }): ReactNode {
  const [playingId, setPlayingId] = useState<string | null>(null);
  useEffect(() => navigationRef.addListener('state', () => setPlayingId(null)), []);

  function handlePress(sample: WorkSample): void {
    const shouldPlayInline = sample.kind === 'video' && sample.id !== playingId;
    setPlayingId(shouldPlayInline ? sample.id : null);
    if (isPlainLink(sample)) openExternalUrl(sample.url);
    else if (!shouldPlayInline)
      navigationRef.navigate('SampleViewer', { userId: sample.userId, sampleId: sample.id });
  }

  return (
    <View style={styles.grid}>
      {samples.map((sample) => (
        <Touchable
          key={sample.id}
          aria-label={getSampleTitle(sample)}
          onPress={() => handlePress(sample)}
          style={styles.cell}
        >
          <SampleTile sample={sample} isPlaying={sample.id === playingId} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  plainCard: { alignItems: 'center', maxWidth: '100%', gap: 2, padding: SPACING.xs },
});
