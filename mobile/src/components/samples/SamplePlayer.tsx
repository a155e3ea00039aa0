import { resolveMediaUrl } from '@/api/client';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  url: string;
  /** Plays muted, looped and without controls, to fill a grid tile. */
  isInline?: boolean;
}

/** Plays a video or audio file for as long as it is mounted. */
export function SamplePlayer({ url, isInline = false }: Props): ReactNode {
  const player = useVideoPlayer(resolveMediaUrl(url), (newPlayer) => {
    newPlayer.loop = isInline;
    newPlayer.muted = isInline;
  });
  useEffect(() => player.play(), [player]);

  return (
    <VideoView
      player={player}
      playsInline
      nativeControls={!isInline}
      contentFit={isInline ? 'cover' : 'contain'}
      // Android's default surface ignores a tile's rounded corners.
      surfaceType="textureView"
      style={[styles.video, isInline && styles.inline]}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  inline: { pointerEvents: 'none' },
});
