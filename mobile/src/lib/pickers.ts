import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { getServices, type LocalFile } from '@/services/services';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from 'expo-image-picker';
import { runAction } from './errors';
import { resizeImage } from './images';

interface GalleryOptions {
  allowsVideos?: boolean;
  maxCount?: number;
}

function explainDeniedAccess(): void {
  showConfirmation({
    title: 'Allow access to your photos',
    message:
      'Crewfolk needs access so that you can choose pictures and videos. It only sees the ones you pick.',
    confirmLabel: 'Open Settings',
    onConfirm: () => runAction(getServices().openSettings),
  });
}

async function prepareAsset(asset: ImagePickerAsset): Promise<LocalFile> {
  const isVideo = asset.type === 'video';
  const name = asset.fileName ?? (isVideo ? 'video.mp4' : 'photo.jpg');
  const mime = asset.mimeType ?? (isVideo ? 'video/mp4' : 'image/jpeg');
  const original = { uri: asset.uri, name, mime, sizeBytes: asset.fileSize };
  // Resizing would drop a GIF's animation.
  if (isVideo || mime === 'image/gif') return original;
  // The original of an unreadable picture is sent, so the server's reason shows and the other files go on.
  return resizeImage(asset.uri, asset, name).catch(() => original);
}

/** Returns no files if the user cancels or denies access. */
export async function pickFromGallery({ allowsVideos = false, maxCount = 1 }: GalleryOptions = {}): Promise<
  LocalFile[]
> {
  if (!(await getServices().requestPhotoAccess())) {
    explainDeniedAccess();
    return [];
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    // On iOS this keeps clips small and playable on every phone.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });

  // One at a time, because each decoded photo takes tens of megabytes.
  const files: LocalFile[] = [];
  for (const asset of assets ?? []) files.push(await prepareAsset(asset));
  return files;
}

export async function pickDocument(mimePatterns: string[]): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: mimePatterns })).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mime: asset.mimeType || 'application/octet-stream',
    sizeBytes: asset.size,
  };
}
