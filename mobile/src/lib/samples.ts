import type { SampleKind, WorkSample } from '@crewfolk/contract/samples';
import type { IconName } from './iconName';
import { getPlayback, type MediaItem } from './media';

/** What the sample is, for example "Instagram reel". */
export function getSampleType({ kind, preview, file }: WorkSample): { label: string; icon: IconName } {
  if (preview) return { label: `Instagram ${preview.kind}`, icon: 'logo-instagram' };
  if (kind === 'image') return { label: 'Picture', icon: 'image-outline' };
  if (kind === 'video') return { label: 'Video', icon: 'play-circle-outline' };
  return file?.mime.startsWith('audio/')
    ? { label: 'Audio', icon: 'musical-notes-outline' }
    : { label: 'PDF', icon: 'document-text-outline' };
}

/** Returns `Thumbnail`'s props. A reel gets the play badge. */
export function getThumbnailProps({ kind, preview, thumbnailUrl, image }: WorkSample): {
  kind: SampleKind;
  url: string | null;
  thumbHash?: string;
} {
  return { kind: preview?.kind === 'reel' ? 'video' : kind, url: thumbnailUrl, thumbHash: image?.thumbHash };
}

export function getSampleTitle(sample: WorkSample): string {
  const fileName = sample.kind === 'file' ? sample.file?.name : null;
  return sample.caption ?? sample.preview?.caption ?? fileName ?? getSampleType(sample).label;
}

/** Names who posted it, which may be a client and not the sample's owner. */
export function getSampleCredit({ preview }: WorkSample): string | null {
  if (!preview?.authorHandle) return null;
  return `${preview.kind === 'reel' ? 'Reel' : 'Post'} by @${preview.authorHandle}`;
}

export function getSampleMedia(sample: WorkSample): MediaItem {
  const { url, file, imageUrl, image } = sample;
  const playback = file && getPlayback(url, file.mime);
  return { title: getSampleTitle(sample), icon: getSampleType(sample).icon, imageUrl, image, playback };
}
