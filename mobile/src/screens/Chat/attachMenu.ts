import { uploadFile } from '@/api/upload';
import { showMenu } from '@/components/overlays/MenuDialog';
import { enqueueMessage } from '@/hooks/chatOutbox';
import { runAction } from '@/lib/errors';
import { pickDocument, pickFromGallery } from '@/lib/pickers';
import type { LocalFile } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';
import { startUpload } from '@/store/uploadStore';
import type { UploadInput } from '@crewfolk/contract/media';

const MAX_GALLERY_SELECTION = 10;

export const getUploadScope = (threadId: string): string => `thread:${threadId}`;

function sendFile(file: LocalFile, { threadId, as }: Required<UploadInput>): void {
  const { token } = useSessionStore.getState();
  startUpload({
    scope: getUploadScope(threadId),
    name: file.name,
    async run(reportProgress) {
      const attachment = await uploadFile(file, reportProgress, { threadId, as });
      // An upload can finish after sign-out, and must not reach the next user's outbox.
      if (useSessionStore.getState().token === token) enqueueMessage({ threadId, body: '', attachment });
    },
  });
}

async function sendFromGallery(threadId: string): Promise<void> {
  const files = await pickFromGallery({ allowsVideos: true, maxCount: MAX_GALLERY_SELECTION });
  for (const file of files) sendFile(file, { threadId, as: 'media' });
}

async function sendDocument(threadId: string): Promise<void> {
  // The picker offers every file, because the server reads the type from the bytes.
  const file = await pickDocument(['*/*']);
  if (file) sendFile(file, { threadId, as: 'document' });
}

export function showAttachMenu(threadId: string): void {
  showMenu('Attach', [
    {
      label: 'Photo or video',
      icon: 'images-outline',
      onPress: () => runAction(() => sendFromGallery(threadId)),
    },
    { label: 'File', icon: 'document-outline', onPress: () => runAction(() => sendDocument(threadId)) },
  ]);
}
