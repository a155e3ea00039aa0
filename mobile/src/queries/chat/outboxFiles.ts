import { uploadFile, uploadPoster } from '@/api/upload';
import { getServices, type UploadTask } from '@/services/services';
import { findOutboxEntry, useOutboxStore, type StoredFile } from '@/store/outboxStore';
import type { PickedFile } from '@/store/uploadStore';
import {
  createFileTooLargeError,
  MAX_UPLOAD_BYTES,
  type UploadedMedia,
  type UploadInput,
} from '@crewfolk/contract/media';
import { create } from 'zustand';

/** The completed fraction of each running preparation or upload, by the `clientId` of its entry. */
export const useFileProgressStore = create<Record<string, number>>(() => ({}));

/** Publishes the task's progress, and aborts it if the entry leaves the outbox. */
async function runFileTask<Result>(
  clientId: string,
  runTask: (task: UploadTask) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const unsubscribe = useOutboxStore.subscribe(() => {
    if (!findOutboxEntry(clientId)) controller.abort();
  });
  let isRunning = true;
  function onProgress(fraction: number): void {
    // axios throttles its progress events, so one can follow a failure.
    if (isRunning) useFileProgressStore.setState({ [clientId]: fraction });
  }

  onProgress(0);
  try {
    return await runTask({ signal: controller.signal, onProgress });
  } finally {
    isRunning = false;
    unsubscribe();
    useFileProgressStore.setState(({ [clientId]: _fraction, ...others }) => others, true);
  }
}

/** Resizes or compresses the file, and copies the result to the file store. */
export function storeFile(clientId: string, file: PickedFile, as: UploadInput['as']): Promise<StoredFile> {
  return runFileTask(clientId, async (task) => {
    const { fileStore } = getServices();
    const { uri, ...details } = await file.prepare(task);
    if ((details.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) throw createFileTooLargeError();
    // iOS reads a video's format from its extension.
    const key = clientId + (/\.\w{1,8}$/.exec(uri)?.[0] ?? '');
    await fileStore.saveFile(key, uri);
    if (task.signal.aborted) fileStore.deleteFile(key);
    return { ...details, key, as };
  });
}

export function uploadStoredFile(
  clientId: string,
  threadId: string,
  { key, as, ...details }: StoredFile,
): Promise<UploadedMedia> {
  return runFileTask(clientId, async (task) => {
    const file = { ...details, uri: await getServices().fileStore.getFileUri(key) };
    const posterUrl = await uploadPoster(file, task, threadId);
    return uploadFile(file, task, { threadId, as, posterUrl });
  });
}
