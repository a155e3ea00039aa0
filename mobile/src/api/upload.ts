import { getServices, type LocalFile } from '@/services/services';
import {
  createFileTooLargeError,
  MAX_UPLOAD_BYTES,
  mediaRoutes,
  type UploadedMedia,
  type UploadInput,
} from '@crewfolk/contract/media';
import { callApi } from './client';

export type ReportProgress = (fraction: number) => void;

// Enough for 25 MB on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export async function uploadFile(
  file: LocalFile,
  reportProgress?: ReportProgress,
  params?: UploadInput,
): Promise<UploadedMedia> {
  if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) throw createFileTooLargeError();
  const data = new FormData();
  data.append('file', await getServices().createFormPart(file));
  return callApi(
    mediaRoutes.upload,
    {},
    {
      params,
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => reportProgress?.(progress),
    },
  );
}
