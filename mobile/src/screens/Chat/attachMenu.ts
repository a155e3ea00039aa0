import { uploadFile, uploadPoster } from '@/api/upload';
import { showMenu } from '@/components/overlays/MenuDialog';
import { enqueueMessage } from '@/hooks/chatOutbox';
import { runAction } from '@/lib/errors';
import { uploadFromFiles, uploadFromGallery } from '@/lib/pickers';
import type { UploadTarget } from '@/store/uploadStore';
import type { UploadInput } from '@crewfolk/contract/media';

const MAX_GALLERY_SELECTION = 10;

export const getUploadScope = (threadId: string): string => `thread:${threadId}`;

function createUploadTarget(threadId: string, as: UploadInput['as']): UploadTarget {
  return {
    scope: getUploadScope(threadId),
    async transfer(file, task) {
      const posterUrl = await uploadPoster(file, task, threadId);
      const attachment = await uploadFile(file, task, { threadId, as, posterUrl });
      return () => enqueueMessage({ threadId, body: '', attachment });
    },
  };
}

function sendFromGallery(threadId: string): Promise<void> {
  const options = { allowsVideos: true, maxCount: MAX_GALLERY_SELECTION };
  return uploadFromGallery(createUploadTarget(threadId, 'media'), options);
}

function sendDocument(threadId: string): Promise<void> {
  // The picker offers every file, because the server reads the type from the bytes.
  return uploadFromFiles(createUploadTarget(threadId, 'document'), ['*/*']);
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
