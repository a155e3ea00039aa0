import type { IconName } from '@/lib/iconName';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 ** 2;

const ICONS_BY_MEDIA_TYPE: Record<string, IconName> = {
  image: 'image-outline',
  video: 'play-circle-outline',
  audio: 'musical-notes-outline',
};

export function getFileIcon(mime: string): IconName {
  const [mediaType = ''] = mime.split('/');
  return ICONS_BY_MEDIA_TYPE[mediaType] ?? 'document-text-outline';
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
