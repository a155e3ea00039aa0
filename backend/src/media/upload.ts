import { rename, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createValidationError } from '@crewfolk/contract/errors';
import {
  createFileTooLargeError,
  MAX_UPLOAD_BYTES,
  type UploadedMedia,
  type UploadInput,
} from '@crewfolk/contract/media';
import multer, { MulterError } from 'multer';
import { assertCanAttach } from '../chat/permissions';
import { consumeRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { sanitizeFileName } from './fileNames';
import { detectAllowedMime, getFileCategory } from './fileTypes';
import { writeImage } from './images';
import { createMedia, type StoredMedia } from './records';
import { signMediaUrl } from './signedUrls';
import { getIncomingDirectory, type MediaPaths } from './storage';
import { writeVideo } from './videos';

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

async function writeUnchanged(sourcePath: string, mime: string, paths: MediaPaths): Promise<string> {
  await rename(sourcePath, paths.filePath);
  return mime;
}

function writeWithoutLocation(sourcePath: string, mime: string, paths: MediaPaths): Promise<string> {
  const category = getFileCategory(mime);
  if (category === 'image') return writeImage(sourcePath, paths);
  if (category === 'video') return writeVideo(sourcePath, mime, paths.filePath);
  return writeUnchanged(sourcePath, mime, paths);
}

async function storeUpload(context: RequestContext, input: UploadInput): Promise<StoredMedia> {
  const isDocument = input.as === 'document';
  const writeContent = isDocument ? writeUnchanged : writeWithoutLocation;
  const file = await receiveFile(context);
  try {
    const mime = await detectAllowedMime(file.path);
    return await createMedia(context, {
      ownerId: context.viewerId,
      name: sanitizeFileName(file.originalname),
      threadId: input.threadId,
      isDocument,
      writeFiles: (paths) => writeContent(file.path, mime, paths),
    });
  } finally {
    await rm(file.path, { force: true });
  }
}

export async function uploadMedia(context: RequestContext, input: UploadInput): Promise<UploadedMedia> {
  const { db, config, rateLimiters, viewerId } = context;
  const { threadId } = input;
  if (input.as === 'document' && !threadId) {
    throw createValidationError({ as: 'Only a chat attachment can be sent as a document.' });
  }
  // Checked before the body is read, so a refused file never reaches the disk.
  if (threadId) await assertCanAttach(db, viewerId, threadId);
  await consumeRateLimit(rateLimiters.uploads, viewerId, 'You have uploaded a lot of files.');

  const { id: _id, ...media } = await storeUpload(context, input);
  return threadId ? { ...media, url: signMediaUrl(config, viewerId, media.url) } : media;
}
