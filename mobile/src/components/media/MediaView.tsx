import type { MediaItem } from '@/lib/media';
import { openMediaExternally } from '@/navigation/externalLinks';
import { SPACING } from '@/theme/layout';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { ErrorState } from '../EmptyState';
import { Icon } from '../Icon';
import { AudioPlayer } from './AudioPlayer';
import { VideoPlayer } from './VideoPlayer';
import { ZoomableImage } from './ZoomableImage';

interface Props {
  item: MediaItem;
  /** While `false`, as for a pager's other pages, nothing plays and the zoom is reset. */
  isActive?: boolean;
  /** A pager must not scroll while the image is zoomed, because dragging then pans it. */
  onZoomChange?: (isZoomed: boolean) => void;
}

function MediaFailure({ item, onRetry }: { item: MediaItem; onRetry: () => void }): ReactNode {
  const retryButton = { label: 'Try again', onPress: onRetry };
  if (!item.playback) {
    return (
      <ErrorState icon="cloud-offline-outline" message="This picture didn't load." action={retryButton} />
    );
  }
  // A player's error does not tell an unsupported format from a network failure.
  const { url } = item.playback;
  return (
    <>
      <ErrorState
        icon={item.icon}
        title="This can't be played here"
        message="Your phone may not support its format, or the connection dropped."
        action={{
          label: 'Open in another app',
          icon: 'open-outline',
          onPress: () => openMediaExternally(url),
        }}
      />
      <Button variant="text" {...retryButton} style={styles.retry} />
    </>
  );
}

function MediaContent({
  item,
  isActive = true,
  onZoomChange,
  onError,
}: Props & { onError: () => void }): ReactNode {
  const { title, icon, imageUrl, image, playback } = item;
  if (isActive && playback?.type === 'video') return <VideoPlayer url={playback.url} onError={onError} />;
  if (isActive && playback?.type === 'audio') {
    return (
      <AudioPlayer url={playback.url} onError={onError}>
        <MediaView item={{ ...item, playback: null }} onZoomChange={onZoomChange} />
      </AudioPlayer>
    );
  }
  if (!imageUrl) return <Icon name={icon} size={96} color="accent" />;
  return (
    <ZoomableImage
      url={imageUrl}
      details={image}
      label={title}
      isActive={isActive}
      onZoomChange={onZoomChange}
      onError={playback ? undefined : onError}
    />
  );
}

/** Shows one picture, video, audio track or file at full size. It fills its parent. */
export function MediaView(props: Props): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const url = props.item.playback?.url ?? props.item.imageUrl;
  return (
    <View key={url} style={styles.view}>
      {url === failedUrl ? (
        <MediaFailure item={props.item} onRetry={() => setFailedUrl(undefined)} />
      ) : (
        <MediaContent {...props} onError={() => setFailedUrl(url)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  retry: { marginTop: -SPACING.lg },
});
