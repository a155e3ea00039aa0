import { ApiError } from '@crewfolk/contract/errors';
import { MAX_UPLOAD_BYTES } from '@crewfolk/contract/media';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { SaveFormat } from 'expo-image-manipulator';
import { reportUnexpectedError } from './errorReports';
import { encodeImage } from './images';
import { getServices, type LocalFile, type UploadTask } from './services';

const MAX_VIDEO_SIZE = 1280;
const MAX_VIDEO_BITRATE = 5_000_000;
// Below this, 720p is too poor to judge someone's work by.
const MIN_VIDEO_BITRATE = 1_000_000;
// Android copies the audio track without re-encoding it.
const AUDIO_BITRATE_ALLOWANCE = 320_000;
// Hardware encoders overshoot the requested bitrate.
const TARGET_BIT_COUNT = MAX_UPLOAD_BYTES * 8 * 0.85;

const createTrimError = (message: string): ApiError => new ApiError(413, 'file_too_large', message);

function getVideoBitrate(durationMs: number): number {
  const totalBitrate = TARGET_BIT_COUNT / (durationMs / millisecondsInSecond);
  return Math.min(Math.floor(totalBitrate - AUDIO_BITRATE_ALLOWANCE), MAX_VIDEO_BITRATE);
}

/** Returns the file to upload for a gallery video: the original if it fits, else a compressed copy. */
export async function prepareVideo(
  original: LocalFile,
  durationMs: number | null | undefined,
  task: UploadTask,
): Promise<LocalFile> {
  if ((original.sizeBytes ?? 0) <= MAX_UPLOAD_BYTES) return original;
  const bitrate = getVideoBitrate(durationMs ?? millisecondsInMinute);
  if (bitrate < MIN_VIDEO_BITRATE) {
    throw createTrimError(
      'That video is too long to fit 25 MB. Trim it to two minutes or less in your gallery.',
    );
  }

  const compressed = await getServices()
    .compressVideo(original.uri, { ...task, bitrate, maxSize: MAX_VIDEO_SIZE })
    .catch((error: unknown) => {
      if (!task.signal.aborted) reportUnexpectedError(error);
      return null;
    });
  if (!compressed || compressed.sizeBytes > MAX_UPLOAD_BYTES) {
    throw createTrimError(
      "That video couldn't be made to fit 25 MB. Trim it in your gallery and add it again.",
    );
  }
  return { ...compressed, name: original.name.replace(/(\.\w+)?$/, '.mp4'), mime: 'video/mp4' };
}

/** The server decodes no video, so the poster is made here. Resolves with `null` if that fails. */
export async function createVideoPoster(video: LocalFile): Promise<LocalFile | null> {
  try {
    const frame = await getServices().extractFirstFrame(video.uri);
    return frame && (await encodeImage(frame, 'poster', SaveFormat.JPEG));
  } catch (error) {
    reportUnexpectedError(error);
    return null;
  }
}
