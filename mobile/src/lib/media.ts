import type { ImageDetails } from '@crewfolk/contract/images';
import type { IconName } from './iconName';

/** A work sample or a chat attachment, as `MediaView` shows it. */
export interface MediaItem {
  title: string;
  /** Shown when there is no image. */
  icon: IconName;
  /** The picture itself, or the poster or cover of another kind of file. */
  imageUrl: string | null;
  image: ImageDetails | null;
  playback: { type: 'video' | 'audio'; url: string } | null;
}

/** Returns `null` for a file that is neither video nor audio. */
export function getPlayback(url: string, mime: string): MediaItem['playback'] {
  const [type] = mime.split('/');
  return type === 'video' || type === 'audio' ? { type, url } : null;
}
