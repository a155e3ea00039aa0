import { useColors } from '@/theme/colors';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlayer, type PlayerProps } from './usePlayer';

interface Props extends PlayerProps {
  /** Plays muted, looped and without controls, to fill a grid tile. */
  isInline?: boolean;
}

/** Fills its parent, and plays for as long as it is mounted. */
export function VideoPlayer({ isInline = false, ...playerProps }: Props): ReactNode {
  const colors = useColors();
  const { player, isLoaded } = usePlayer(playerProps, (newPlayer) => {
    newPlayer.loop = isInline;
    newPlayer.muted = isInline;
  });

  return (
    <View style={[StyleSheet.absoluteFill, isInline ? styles.inline : { backgroundColor: colors.letterbox }]}>
      <VideoView
        player={player}
        playsInline
        nativeControls={isLoaded && !isInline}
        contentFit={isInline ? 'cover' : 'contain'}
        // Android's default surface ignores a tile's rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      {!isLoaded && (
        <ActivityIndicator aria-label="Loading" color={colors.onPrimary} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  inline: { pointerEvents: 'none' },
});
