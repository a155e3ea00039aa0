import type { IconName } from '@/components/Icon';
import type { SampleKind, WorkSample } from '@crewfolk/contract/samples';

/** What the sample is, for example "Instagram reel". */
export function getSampleType({ kind, preview, file }: WorkSample): { label: string; icon: IconName } {
  if (preview) return { label: `Instagram ${preview.kind}`, icon: 'logo-instagram' };
  if (kind === 'image') return { label: 'Picture', icon: 'image-outline' };
  if (kind === 'video') return { label: 'Video', icon: 'play-circle-outline' };
  return file?.mime.startsWith('audio/')
    ? { label: 'Audio', icon: 'musical-notes-outline' }
    : { label: 'PDF', icon: 'document-text-outline' };
}

/** A reel's thumbnail gets the play badge. */
export function getThumbnailKind({ kind, preview }: WorkSample): SampleKind {
  return preview?.kind === 'reel' ? 'video' : kind;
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
