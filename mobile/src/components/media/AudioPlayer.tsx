import { useColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import Slider from '@react-native-community/slider';
import { secondsInMinute } from 'date-fns/constants';
import { useEvent, useEventListener } from 'expo';
import { VideoView, type VideoPlayer } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { usePlayer, type PlayerProps } from './usePlayer';

interface Props extends PlayerProps {
  /** The artwork. */
  children: ReactNode;
}

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

function formatPlaybackTime(seconds: number): string {
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(Math.floor(seconds % secondsInMinute)).padStart(2, '0')}`;
}

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function AudioControls({ player }: { player: VideoPlayer }): ReactNode {
  const colors = useColors();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [playedSeconds, setPlayedSeconds] = useState(0);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  // A stream without an index has no known duration.
  const duration = Number.isFinite(player.duration) ? player.duration : 0;
  const positionText = formatPlaybackTime(draggedSeconds ?? playedSeconds);

  function setPosition(seconds: number): void {
    seekPlayer(player, seconds);
    setPlayedSeconds(seconds);
    setDraggedSeconds(null);
  }
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (draggedSeconds === null) setPlayedSeconds(currentTime);
  });
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    setPosition(0);
  });

  return (
    <>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <AppText variant="detailBold" style={styles.time}>
        {positionText}
      </AppText>
      <Slider
        accessibilityLabel="Position"
        aria-valuenow={Math.floor(playedSeconds)}
        tapToSeek
        disabled={duration === 0}
        value={playedSeconds}
        maximumValue={duration || 1}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onSlidingStart={setDraggedSeconds}
        // A screen reader changes the value without a drag.
        onValueChange={draggedSeconds === null ? setPosition : setDraggedSeconds}
        onSlidingComplete={setPosition}
        style={styles.slider}
      />
      {duration > 0 && (
        <AppText variant="detail" color="secondary" style={styles.time}>
          {formatPlaybackTime(duration)}
        </AppText>
      )}
    </>
  );
}

/** Fills its parent, and plays for as long as it is mounted. */
export function AudioPlayer({ children, ...playerProps }: Props): ReactNode {
  const colors = useColors();
  const { player, isLoaded } = usePlayer(playerProps, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });

  return (
    <View style={styles.player}>
      {/* Where expo-video uses an HTML element, it plays only through a mounted view. */}
      <VideoView player={player} nativeControls={false} style={styles.output} />
      {children}
      <Card style={styles.controls}>
        {isLoaded ? (
          <AudioControls player={player} />
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.slider} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignSelf: 'stretch', gap: SPACING.sm },
  output: { display: 'none' },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});
