import { isClientError } from '@/api/queryClient';
import type { ReportProgress } from '@/api/upload';
import { getErrorMessage, reportUnexpectedError } from '@/lib/errors';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

interface NewUpload {
  /** Identifies the `UploadList` that shows it. */
  scope: string;
  name: string;
  /** Uploads the file and attaches it. It runs again on retry. */
  run: (reportProgress: ReportProgress) => Promise<unknown>;
}

export interface Upload extends NewUpload {
  id: string;
  progress: number;
  failure: { message: string; canRetry: boolean } | null;
}

// Uploads live outside any screen, so they continue when the user navigates away.
export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

registerSessionCleanup(() => useUploadStore.setState({ uploads: [] }));

// The uploads of a scope run one at a time, so files arrive in the order in which they were picked.
const queueTails = new Map<string, Promise<void>>();

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(id: string): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
}

async function runUpload(id: string): Promise<void> {
  try {
    // The upload is gone if its user signed out while it waited.
    const upload = useUploadStore.getState().uploads.find((candidate) => candidate.id === id);
    await upload?.run((progress) => updateUpload(id, { progress }));
    removeUpload(id);
  } catch (error) {
    reportUnexpectedError(error);
    const isFileRejected = isClientError(error) && [413, 415].includes(error.status);
    updateUpload(id, { failure: { message: getErrorMessage(error), canRetry: !isFileRejected } });
  }
}

export function enqueueUpload({ id, scope }: Upload): void {
  updateUpload(id, { progress: 0, failure: null });
  queueTails.set(
    scope,
    Promise.resolve(queueTails.get(scope)).then(() => runUpload(id)),
  );
}

export function startUpload(newUpload: NewUpload): void {
  const upload = { ...newUpload, id: randomUUID(), progress: 0, failure: null };
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  enqueueUpload(upload);
}
