import { convertToTile, getSampleName, isPlainLink } from '@/lib/samples';
import { navigationRef } from '@/navigation/actions';
import { openExternalUrl, openMediaExternally } from '@/navigation/externalLinks';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme/layout';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowErrorBoundary } from '../ErrorBoundary';
import { VideoPlayer } from '../media/VideoPlayer';
import { Touchable } from '../Touchable';
import { SampleTile } from './SampleTile';

/** A video's first tap plays it in its tile. Other taps open the viewer, or Instagram for a plain card. */
export function SampleGrid({ samples }: { samples: WorkSample[] }): ReactNode {
  const [playingId, setPlayingId] = useState<string | null>(null);
  useEffect(() => navigationRef.addListener('state', () => setPlayingId(null)), []);

  function openViewer({ id, userId }: WorkSample): void {
    navigationRef.navigate('SampleViewer', { userId, sampleId: id });
  }
  function handlePress(sample: WorkSample): void {
    const shouldPlayInline = sample.kind === 'video' && sample.id !== playingId;
    setPlayingId(shouldPlayInline ? sample.id : null);
    if (isPlainLink(sample)) openExternalUrl(sample.url);
    else if (!shouldPlayInline) openViewer(sample);
  }
  function handlePlaybackError({ url }: WorkSample): void {
    setPlayingId(null);
    showToast("This video can't be played here.", [
      { label: 'Open', onPress: () => openMediaExternally(url) },
    ]);
  }

  function renderTile(sample: WorkSample): ReactNode {
    const player = sample.id === playingId && (
      <VideoPlayer isInline url={sample.url} onError={() => handlePlaybackError(sample)} />
    );
    return (
      <Touchable aria-label={getSampleName(sample)} onPress={() => handlePress(sample)}>
        <SampleTile sample={convertToTile(sample)}>{player}</SampleTile>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {samples.map((sample) => (
        <View key={sample.id} style={styles.cell}>
          <RowErrorBoundary item={sample} renderRow={() => renderTile(sample)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
});
