import { rename, rm } from 'node:fs/promises';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { promisify } from 'node:util';
import { createValidationError } from '@crewfolk/contract/errors';
import { createFileTooLargeError, MAX_UPLOAD_BYTES, type UploadedMedia } from '@crewfolk/contract/media';
import multer, { MulterError } from 'multer';
import { consumeRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { detectAllowedMime, getFileCategory } from './fileTypes';
import { writeImage } from './images';
import { createMedia } from './records';
import { getIncomingDirectory, type MediaPaths } from './storage';
import { writeVideo } from './videos';

const MAX_FILE_NAME_LENGTH = 200;

/** Streams the multipart field `file` to a temporary file. */
async function receiveFile({ config, request, response }: RequestContext): Promise<Express.Multer.File> {
  const parseForm = multer({
    dest: getIncomingDirectory(config),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  }).single('file');

  try {
    await promisify(parseForm)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw createFileTooLargeError();
    // A file system error is the server's fault; any other means that the form is malformed.
    if (error instanceof Error && 'syscall' in error) throw error;
    throw createValidationError({ file: 'Send one file, in the form field "file".' });
  }
  if (!request.file) throw createValidationError({ file: 'Choose a file to upload.' });
  return request.file;
}

function sanitizeFileName(originalName: string): string {
  // React Native percent-encodes file names. Bidirectional controls could disguise an extension.
  const name = decodePercentEscapes(originalName)
    .replace(/[\p{Cc}\p{Bidi_Control}/\\]/gu, '')
    .normalize('NFC');
  // The end is kept, because it holds the extension.
  return Array.from(name).slice(-MAX_FILE_NAME_LENGTH).join('').trim() || 'file';
}

async function writeWithoutLocation(sourcePath: string, mime: string, paths: MediaPaths): Promise<string> {
  const category = getFileCategory(mime);
  if (category === 'image') return writeImage(sourcePath, paths);
  if (category === 'video') return writeVideo(sourcePath, mime, paths.filePath);
  await rename(sourcePath, paths.filePath);
  return mime;
}

export async function uploadMedia(context: RequestContext): Promise<UploadedMedia> {
  await consumeRateLimit(context.rateLimiters.uploads, context.viewerId, 'You have uploaded a lot of files.');
  const file = await receiveFile(context);
  try {
    const mime = await detectAllowedMime(file.path);
    const { id: _id, ...media } = await createMedia(context, {
      ownerId: context.viewerId,
      name: sanitizeFileName(file.originalname),
      writeFiles: (paths) => writeWithoutLocation(file.path, mime, paths),
    });
    return media;
  } finally {
    await rm(file.path, { force: true });
  }
}
