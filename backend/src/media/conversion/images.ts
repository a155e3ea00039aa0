import { getStoredDimensions, MAX_IMAGE_PIXEL_COUNT } from '@crewfolk/contract/images';
import sharp, { type Metadata } from 'sharp';
import { createUnsupportedFileError } from '../fileTypes';
import { eraseLocation } from '../location/erase';
import { readPngChunks } from '../location/png';
import type { FileContent } from './types';

const MAX_INPUT_PIXEL_COUNT = 110_000_000;
const MAX_DECODED_BYTES = 200_000_000;
const MAX_FRAME_COUNT = 3000;
// Encoding a larger WebP with alpha could exceed the converter's memory.
const MAX_ALPHA_WEBP_PIXEL_COUNT = 5_000_000;

/** libvips reads only the first frame of an animated PNG, and does not report the others. */
function countFrames(content: Buffer, { format, pages = 1 }: Metadata): number {
  if (format === 'gif' || format === 'webp') return pages;
  if (format !== 'png') return 1;
  for (const { type, data } of readPngChunks(content)) {
    if (type === 'acTL') return data.readUInt32BE(0);
  }
  return 1;
}

/** The bytes that decoding an interlaced or progressive picture holds at once; 0 for any other. */
function estimateDecodedBytes(metadata: Metadata): number {
  const { format, isProgressive, chromaSubsampling, width, height, channels, depth } = metadata;
  if (!isProgressive) return 0;
  const sampleCount = width * height * channels * (chromaSubsampling === '4:2:0' ? 0.5 : 1);
  // A progressive JPEG is held as 16-bit coefficients.
  return sampleCount * (depth === 'uchar' && format !== 'jpeg' ? 1 : 2);
}

function chooseOutputFormat({ format, hasAlpha, width, height }: Metadata): 'jpeg' | 'png' | 'webp' {
  if (format === 'webp') return hasAlpha && width * height > MAX_ALPHA_WEBP_PIXEL_COUNT ? 'png' : 'webp';
  return format === 'png' || hasAlpha ? 'png' : 'jpeg';
}

/** Encoding every frame again would be slow and lossy, so an animation keeps its frames. */
function copyAnimation(
  content: Buffer,
  { format, width, height }: Metadata,
  frameCount: number,
): FileContent {
  if (frameCount > MAX_FRAME_COUNT || width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw createUnsupportedFileError(
      'That animation is too large. Use one with up to 3,000 frames of up to 16 megapixels.',
    );
  }
  const mime = `image/${format}`;
  eraseLocation(content, mime);
  return { content, mime };
}

/** Re-encoding drops all metadata, the location included. */
export async function convertImage(content: Buffer, maxSide = Infinity): Promise<FileContent> {
  const source = sharp(content, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
  const metadata = await source.metadata();
  const frameCount = countFrames(content, metadata);
  if (frameCount > 1 || metadata.format === 'gif') return copyAnimation(content, metadata, frameCount);

  if (metadata.width * metadata.height > MAX_INPUT_PIXEL_COUNT) {
    throw createUnsupportedFileError('That picture has over 110 megapixels. Export it smaller.');
  }
  if (estimateDecodedBytes(metadata) > MAX_DECODED_BYTES) {
    throw createUnsupportedFileError(
      "That picture is too large in this format. Export it smaller, or as a JPEG or PNG that isn't progressive or interlaced.",
    );
  }
  const { width, height } = getStoredDimensions(metadata.autoOrient);
  const format = chooseOutputFormat(metadata);
  source.resize(Math.min(width, maxSide), Math.min(height, maxSide), { fit: 'inside' }).toFormat(format);
  return { content: await source.toBuffer(), mime: `image/${format}` };
}
