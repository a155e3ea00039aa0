import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createUnsupportedFileError } from './fileTypes';
import type { MediaPaths } from './storage';

export const THUMBNAIL_MIME = 'image/webp';

const MAX_INPUT_PIXELS = 110_000_000;
const MAX_IMAGE_SIZE = 2560;
const THUMBNAIL_SIZE = 480;
const OUTPUT_FORMATS = ['jpeg', 'png', 'gif', 'webp'] as const;

// libvips would otherwise keep deleted uploads open and their pixels in memory.
sharp.cache(false);

async function encodeImage(
  source: string | Buffer,
  maxSize: number,
): Promise<{ mime: string; image: Buffer; thumbnail: Buffer }> {
  const { format: inputFormat } = await sharp(source).metadata();
  const format = OUTPUT_FORMATS.find((candidate) => candidate === inputFormat) ?? 'jpeg';
  const isAnimated = format === 'gif' || format === 'webp';
  const image = await sharp(source, {
    limitInputPixels: MAX_INPUT_PIXELS,
    animated: isAnimated,
    failOn: 'truncated',
  })
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer();
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'outside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
  return { mime: `image/${format}`, image, thumbnail };
}

/** Writes the image and its thumbnail, and returns its MIME type. Re-encoding drops EXIF, GPS included. */
export async function writeImage(
  source: string | Buffer,
  paths: MediaPaths,
  maxSize = MAX_IMAGE_SIZE,
): Promise<string> {
  const { mime, image, thumbnail } = await encodeImage(source, maxSize).catch(() => {
    throw createUnsupportedFileError(
      "That picture couldn't be read. Use a JPEG, PNG, GIF or WebP of up to 100 megapixels.",
    );
  });
  await Promise.all([writeFile(paths.filePath, image), writeFile(paths.thumbnailPath, thumbnail)]);
  return mime;
}
