import { getErrorMessage } from '@/lib/errors';
import { createKeyedQueue } from '@/lib/keyedQueue';
import { reportUnexpectedError } from '@/services/errorReports';
import type { LocalFile, UploadTask } from '@/services/services';
import { ApiError } from '@crewfolk/contract/errors';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

export interface PickedFile {
  name: string;
  /** Resizes or compresses the file. */
  prepare: (task: UploadTask) => Promise<LocalFile>;
}

/** Puts an uploaded file to use. It runs again on retry, so it must be idempotent. */
type SaveUpload = () => Promise<unknown> | void;

interface TransferTarget {
  /** Identifies the `UploadList` that shows its uploads. */
  scope: string;
  /** A new upload cancels the scope's earlier ones, which could otherwise overwrite it. */
  isSingle?: boolean;
  /** Uploads the file. The returned function is called unless the upload was cancelled. */
  transfer: (file: LocalFile, task: UploadTask) => Promise<SaveUpload>;
}

/** Hands each picked file to a queue that prepares and uploads it. */
interface QueueTarget extends Pick<TransferTarget, 'scope'> {
  enqueueFile: (file: PickedFile) => void;
}

export type UploadTarget = TransferTarget | QueueTarget;

export interface Upload {
  id: string;
  file: PickedFile;
  target: TransferTarget;
  controller: AbortController;
  stage: 'queued' | 'preparing' | 'uploading' | 'saving';
  /** The completed fraction of `stage`. */
  progress: number;
  failure: { message: string; canRetry: boolean } | null;
  /** The results of completed stages, which a retry skips. */
  preparedFile?: LocalFile;
  save?: SaveUpload;
}

interface UploadState {
  uploads: Upload[];
  /** Set until the photo picker returns, which is long after it closes if it must export a video. */
  pickerScope: string | null;
}

const STALL_TIMEOUT_MS = 5000;
const REJECTED_FILE_CODES = ['file_too_large', 'unsupported_file'];

// Uploads live outside any screen, so they continue when the user navigates away.
export const useUploadStore = create<UploadState>(() => ({ uploads: [], pickerScope: null }));

// A scope's next upload starts when the previous one ends or stalls, so files normally keep their order.
const runInOrder = createKeyedQueue();

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

function removeUploads(isMatch: (upload: Upload) => boolean): void {
  const { uploads } = useUploadStore.getState();
  for (const { controller } of uploads.filter(isMatch)) controller.abort();
  useUploadStore.setState({ uploads: uploads.filter((upload) => !isMatch(upload)) });
}

registerSessionCleanup(() => removeUploads(() => true));

/** Also cancels the upload, if it is queued or running. */
export function removeUpload(id: string): void {
  removeUploads((upload) => upload.id === id);
}

export function setPickerScope(pickerScope: string | null): void {
  useUploadStore.setState({ pickerScope });
}

async function runStages(upload: Upload, onActivity: () => void): Promise<void> {
  const { id, file, target, controller } = upload;
  const task: UploadTask = {
    signal: controller.signal,
    onProgress(progress) {
      onActivity();
      updateUpload(id, { progress });
    },
  };
  function startStage(stage: Upload['stage'], results?: Partial<Upload>): void {
    if (task.signal.aborted) throw new Error(`The upload was cancelled before stage "${stage}".`);
    onActivity();
    updateUpload(id, { ...results, stage, progress: stage === 'saving' ? 1 : 0 });
  }

  try {
    startStage('preparing');
    const preparedFile = upload.preparedFile ?? (await file.prepare(task));
    startStage('uploading', { preparedFile });
    const save = upload.save ?? (await target.transfer(preparedFile, task));
    startStage('saving', { save });
    await save();
    removeUpload(id);
  } catch (error) {
    if (task.signal.aborted) return;
    reportUnexpectedError(error);
    const isFileRejected = error instanceof ApiError && REJECTED_FILE_CODES.includes(error.code);
    updateUpload(id, { failure: { message: getErrorMessage(error), canRetry: !isFileRejected } });
  }
}

/** Resolves when the upload ends, is cancelled or stalls. A stalled upload keeps running. */
function runUpload(upload: Upload): Promise<void> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<void>((resolve) => {
    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(resolve, STALL_TIMEOUT_MS);
    }
    upload.controller.signal.addEventListener('abort', () => resolve());
    void runStages(upload, restartStallTimer).then(resolve);
  }).finally(() => clearTimeout(stallTimer));
}

function enqueueUpload(upload: Upload): void {
  void runInOrder(upload.target.scope, () => runUpload(upload));
}

export function retryUpload(id: string): void {
  const upload = useUploadStore.getState().uploads.find((candidate) => candidate.id === id);
  if (!upload?.failure) return;
  updateUpload(id, { stage: 'queued', progress: 0, failure: null });
  enqueueUpload(upload);
}

export function startUpload(file: PickedFile, target: UploadTarget): void {
  if ('enqueueFile' in target) return target.enqueueFile(file);
  if (target.isSingle) removeUploads((upload) => upload.target.scope === target.scope);
  const upload: Upload = {
    id: randomUUID(),
    file,
    target,
    controller: new AbortController(),
    stage: 'queued',
    progress: 0,
    failure: null,
  };
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  enqueueUpload(upload);
}
