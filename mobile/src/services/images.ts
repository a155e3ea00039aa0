import { getStoredDimensions, type Dimensions } from '@crewfolk/contract/images';
import { MAX_UPLOAD_BYTES } from '@crewfolk/contract/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from './services';

interface SourceImage extends Dimensions {
  source: Parameters<typeof ImageManipulator.manipulate>[0];
}

const LOSSY_QUALITY = 0.85;
const ANIMATABLE_MIME_PATTERN = /^image\/(gif|a?png|webp)$/;
// A larger image is taken to be a still.
const MAX_ANIMATION_PIXEL_COUNT = 4096 ** 2;
const ALPHA_FORMATS: Record<string, SaveFormat> = {
  'image/png': SaveFormat.PNG,
  'image/apng': SaveFormat.PNG,
  'image/gif': SaveFormat.PNG,
  'image/tiff': SaveFormat.PNG,
  'image/bmp': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
  'image/avif': SaveFormat.WEBP,
};

function exceedsPixelBudget(dimensions: Dimensions): boolean {
  const { width, height } = getStoredDimensions(dimensions);
  return width < dimensions.width || height < dimensions.height;
}

/** Writes the image to a new file, within the server's pixel budget. */
export async function encodeImage(image: SourceImage, name: string, format: SaveFormat): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(image.source);
  try {
    if (exceedsPixelBudget(image)) context.resize({ width: getStoredDimensions(image).width });
    const rendered = await context.renderAsync();
    const { uri } = await rendered
      .saveAsync({ format, compress: LOSSY_QUALITY })
      .finally(() => rendered.release());
    return { uri, name: `${name.replace(/\.\w+$/, '')}.${format}`, mime: `image/${format}` };
  } finally {
    context.release();
  }
}

/** Re-encoding keeps only the first frame, so a format that can be animated is re-encoded only if it must be. */
function shouldKeepOriginal({ mime, sizeBytes = 0 }: LocalFile, dimensions: Dimensions): boolean {
  if (!ANIMATABLE_MIME_PATTERN.test(mime)) return false;
  if (!exceedsPixelBudget(dimensions)) return true;
  return sizeBytes <= MAX_UPLOAD_BYTES && dimensions.width * dimensions.height <= MAX_ANIMATION_PIXEL_COUNT;
}

/** Returns the file to upload for a gallery image. Converts HEIC, which the server cannot decode. */
export async function prepareImage(original: LocalFile, dimensions: Dimensions): Promise<LocalFile> {
  if (shouldKeepOriginal(original, dimensions)) return original;
  const format = ALPHA_FORMATS[original.mime] ?? SaveFormat.JPEG;
  // The server may decode what the device cannot, such as a TIFF on Android, and says why if it cannot.
  return encodeImage({ ...dimensions, source: original.uri }, original.name, format).catch(() => original);
}
