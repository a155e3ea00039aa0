import { getServices, type LocalFile, type UploadTask } from '@/services/services';
import { createVideoPoster } from '@/services/videos';
import {
  createFileTooLargeError,
  MAX_UPLOAD_BYTES,
  mediaRoutes,
  type UploadedMedia,
  type UploadInput,
} from '@crewfolk/contract/media';
import { UPLOAD_TIMEOUT_MS } from '@crewfolk/contract/route';
import { callApi } from './client';

const isTooLarge = (file: LocalFile): boolean => (file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES;

export async function uploadFile(
  file: LocalFile,
  { signal, onProgress }: Partial<UploadTask>,
  params?: UploadInput,
): Promise<UploadedMedia> {
  if (isTooLarge(file)) throw createFileTooLargeError();
  const data = new FormData();
  data.append('file', await getServices().createFormPart(file));
  return callApi(
    mediaRoutes.upload,
    {},
    {
      params,
      data,
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    },
  );
}

/** Returns the URL of a video's poster, or `undefined` for any other file and for a video that has none. */
export async function uploadPoster(
  file: LocalFile,
  { signal }: UploadTask,
  threadId?: string,
): Promise<string | undefined> {
  if (!file.mime.startsWith('video/') || isTooLarge(file)) return undefined;
  const poster = await createVideoPoster(file);
  return poster ? (await uploadFile(poster, { signal }, { threadId })).url : undefined;
}
