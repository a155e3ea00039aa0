import { getFileSize, Video } from 'react-native-compressor';
import type { LocalFile } from './services';

interface CompressionOptions {
  /** The video track's bits per second. */
  bitrate: number;
  /** The longest side, in pixels. */
  maxSize: number;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Re-encodes the video at `uri` as H.264 in MP4. */
export type VideoCompressor = (
  uri: string,
  options: CompressionOptions,
) => Promise<Required<Pick<LocalFile, 'uri' | 'sizeBytes'>>>;

const PROGRESS_STEP_PERCENT = 2;

export const compressVideo: VideoCompressor = async (sourceUri, { bitrate, maxSize, signal, onProgress }) => {
  const uri = await Video.compress(
    sourceUri,
    {
      compressionMethod: 'manual',
      bitrate,
      maxSize,
      progressDivider: PROGRESS_STEP_PERCENT,
      getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  );
  return { uri, sizeBytes: Number(await getFileSize(uri)) };
};
