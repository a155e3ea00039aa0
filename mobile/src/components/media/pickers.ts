import { prepareImage } from '@/services/images';
import { getServices } from '@/services/services';
import { prepareVideo } from '@/services/videos';
import { registerSessionCleanup } from '@/store/sessionStore';
import { runAction } from '@/store/toastStore';
import { setPickerScope, startUpload, type PickedFile, type UploadTarget } from '@/store/uploadStore';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from 'expo-image-picker';
import { showPhotoAccessDialog } from './PhotoAccessDialog';

interface GalleryOptions {
  allowsVideos?: boolean;
  maxCount?: number;
}

let hasChosenWithoutAccess = false;
registerSessionCleanup(() => {
  hasChosenWithoutAccess = false;
});

function convertAsset({ type, uri, width, height, ...asset }: ImagePickerAsset): PickedFile {
  const isVideo = type === 'video';
  const name = asset.fileName ?? (isVideo ? 'video.mp4' : 'photo.jpg');
  const mime = asset.mimeType ?? (isVideo ? 'video/mp4' : 'image/jpeg');
  const original = { uri, name, mime, sizeBytes: asset.fileSize };
  return {
    name,
    prepare: (task) =>
      isVideo ? prepareVideo(original, asset.duration, task) : prepareImage(original, { width, height }),
  };
}

async function openGallery(
  target: UploadTarget,
  { allowsVideos = false, maxCount = 1 }: GalleryOptions,
): Promise<void> {
  setPickerScope(target.scope);
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // On iOS this converts HEVC and HDR clips to a format that every phone plays.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  }).finally(() => setPickerScope(null));
  for (const asset of assets ?? []) startUpload(convertAsset(asset), target);
}

/** Opens the system's photo picker and uploads what the user chooses. */
export async function uploadFromGallery(target: UploadTarget, options: GalleryOptions = {}): Promise<void> {
  if (hasChosenWithoutAccess || (await getServices().requestPhotoAccess())) {
    return openGallery(target, options);
  }
  // The picker runs outside the app's process, so it works without the permission.
  showPhotoAccessDialog(() => {
    hasChosenWithoutAccess = true;
    runAction(() => openGallery(target, options));
  });
}

/** Opens the system's file picker and uploads the chosen file unchanged. */
export async function uploadFromFiles(target: UploadTarget, mimePatterns: string[]): Promise<void> {
  const asset = (await getDocumentAsync({ type: mimePatterns })).assets?.[0];
  if (!asset) return;
  const { uri, name, mimeType, size } = asset;
  const file = { uri, name, mime: mimeType || 'application/octet-stream', sizeBytes: size };
  startUpload({ name, prepare: () => Promise.resolve(file) }, target);
}
