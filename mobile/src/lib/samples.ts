import type { InstagramPreview, PreviewFailure } from '@crewfolk/contract/instagram';
import { getSampleKindLabel, getSampleTitle, getSampleType } from '@crewfolk/contract/sampleLabels';
import type { CardSample, SampleType, WorkSample } from '@crewfolk/contract/samples';
import type { IconName } from './iconName';
import { getPlayback, type MediaItem } from './media';

export const SAMPLE_TYPE_ICONS: Record<SampleType, IconName> = {
  image: 'image-outline',
  video: 'play',
  audio: 'musical-notes',
  file: 'document-text-outline',
  post: 'logo-instagram',
  reel: 'logo-instagram',
};

export const PREVIEW_FAILURE_TEXTS: Record<PreviewFailure, string> = {
  gone: 'This post is private or deleted.',
  refused: "Instagram didn't share a preview.",
  paused: 'Previews are paused at the moment.',
};

export function getSampleName(sample: WorkSample): string {
  return getSampleTitle(sample) ?? getSampleKindLabel(sample);
}

export function convertToTile(sample: WorkSample): CardSample {
  const { id, thumbnailUrl, image } = sample;
  return {
    id,
    type: getSampleType(sample),
    title: getSampleTitle(sample),
    imageUrl: thumbnailUrl,
    thumbHash: image?.thumbHash ?? null,
  };
}

/** An Instagram link that has neither a preview picture nor a cover. */
export function isPlainLink({ preview, imageUrl }: WorkSample): boolean {
  return preview !== null && !imageUrl;
}

/** Names who posted it, which may be a client and not the sample's owner. */
export function getPostCredit(preview: InstagramPreview | null): string | null {
  if (!preview?.authorHandle) return null;
  return `${preview.kind === 'reel' ? 'Reel' : 'Post'} by @${preview.authorHandle}`;
}

export function getSampleMedia(sample: WorkSample): MediaItem {
  const { url, file, imageUrl, image } = sample;
  const playback = file && getPlayback(url, file.mime);
  return {
    title: getSampleName(sample),
    icon: SAMPLE_TYPE_ICONS[getSampleType(sample)],
    imageUrl,
    image,
    playback,
  };
}
