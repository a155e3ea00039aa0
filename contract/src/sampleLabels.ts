import type { SampleType, WorkSample } from './samples';

type LabelledSample = Pick<WorkSample, 'kind' | 'caption' | 'file' | 'preview'>;

export const SAMPLE_TYPE_LABELS: Record<SampleType, string> = {
  image: 'Picture',
  video: 'Video',
  audio: 'Audio',
  file: 'File',
  post: 'Instagram post',
  reel: 'Instagram reel',
};

export function getSampleType({ kind, file, preview }: LabelledSample): SampleType {
  if (kind === 'instagram_link') return preview?.kind ?? 'post';
  return file?.mime.startsWith('audio/') ? 'audio' : kind;
}

export function getSampleKindLabel(sample: LabelledSample): string {
  return SAMPLE_TYPE_LABELS[getSampleType(sample)];
}

/** The owner's caption, else Instagram's, else the name of a file that has nothing to look at. */
export function getSampleTitle({ kind, caption, file, preview }: LabelledSample): string | null {
  return caption ?? preview?.caption ?? (kind === 'file' ? (file?.name ?? null) : null);
}
