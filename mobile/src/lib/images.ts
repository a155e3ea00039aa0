import type { LocalFile } from '@/services/services';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const MAX_IMAGE_SIZE = 2048;
const JPEG_QUALITY = 0.85;

/** Also converts HEIC, which the server cannot decode. A PNG stays one, to keep its transparency. */
export async function resizeImage(
  source: ImageSource,
  { width, height }: { width: number; height: number },
  name: string,
): Promise<LocalFile> {
  const format = /\.png$/i.test(name) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(source);
  if (Math.max(width, height) > MAX_IMAGE_SIZE) {
    context.resize(width > height ? { width: MAX_IMAGE_SIZE } : { height: MAX_IMAGE_SIZE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri, name: `${name.replace(/\.\w+$/, '')}.${format}`, mime: `image/${format}` };
}

/** Extracts the first frame, because the server decodes no video. */
export async function createVideoPoster(video: LocalFile): Promise<LocalFile | null> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(video.uri);
    const [frame] = await player.generateThumbnailsAsync([0]);
    return frame ? await resizeImage(frame, frame, 'poster') : null;
  } finally {
    player.release();
  }
}
