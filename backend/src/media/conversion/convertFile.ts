import { readFile, writeFile } from 'node:fs/promises';
import { ApiError } from '@crewfolk/contract/errors';
import { getFileCategory } from '../fileTypes';
import { UnerasableLocationError } from '../location/bytes';
import { eraseLocation } from '../location/erase';
import { getImageSizePath } from '../storage';
import { convertImage } from './images';
import { reduceImage, type ReducedImage } from './imageSizes';
import type { ConversionReply, ConversionTask } from './types';
import { convertVideo, copyVideo } from './videos';

interface Conversion extends Partial<ReducedImage> {
  mime: string;
  content?: Buffer;
}

async function convertContent(content: Buffer, { mode, mime, maxSide }: ConversionTask): Promise<Conversion> {
  const category = getFileCategory(mime);
  if (mode === 'sizes') return { mime, ...(await reduceImage(content)) };
  if (category === 'video')
    return mode === 'media' ? convertVideo({ content, mime }) : copyVideo({ content, mime });
  if (category === 'image' && mode === 'media') {
    const picture = await convertImage(content, maxSide);
    return { ...picture, ...(await reduceImage(picture.content)) };
  }
  eraseLocation(content, mime);
  return { content, mime };
}

function describeRefusal(error: unknown, { mode, mime }: ConversionTask): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof UnerasableLocationError) {
    return "That file records where it was made, and we couldn't remove that. Export it again without its location.";
  }
  const category = mode === 'document' ? null : getFileCategory(mime);
  if (category === 'image') return "That picture couldn't be read. Use a JPEG, PNG, GIF or WebP.";
  if (category === 'video') return "That video couldn't be read. Use an MP4 or MOV in H.264 or HEVC.";
  return "That file is damaged, so we couldn't check that it holds no location. Export it again.";
}

/** Converts in memory and then writes, so that a fault of the disk is never reported as one of the file. */
export async function convertFile(task: ConversionTask): Promise<ConversionReply> {
  const { source, targetPath } = task;
  const sourceContent = typeof source === 'string' ? await readFile(source) : source;
  let conversion: Conversion;
  try {
    conversion = await convertContent(sourceContent, task);
  } catch (error) {
    return { type: 'refused', message: describeRefusal(error, task) };
  }

  const { mime, content, image, sizes = [] } = conversion;
  if (content) await writeFile(targetPath, content);
  for (const [size, bytes] of sizes) await writeFile(getImageSizePath(targetPath, size), bytes);
  return { type: 'written', file: { mime, image } };
}
