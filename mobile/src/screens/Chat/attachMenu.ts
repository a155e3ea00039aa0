import { uploadFromFiles, uploadFromGallery } from '@/components/media/pickers';
import { showMenu } from '@/components/overlays/MenuDialog';
import { createAttachmentTarget } from '@/queries/chat/attachments';
import { runAction } from '@/store/toastStore';

const MAX_GALLERY_SELECTION = 10;

function sendFromGallery(threadId: string): Promise<void> {
  const options = { allowsVideos: true, maxCount: MAX_GALLERY_SELECTION };
  return uploadFromGallery(createAttachmentTarget(threadId, 'media'), options);
}

function sendDocument(threadId: string): Promise<void> {
  // The picker offers every file, because the server reads the type from the bytes.
  return uploadFromFiles(createAttachmentTarget(threadId, 'document'), ['*/*']);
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
