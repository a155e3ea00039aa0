import { rename, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createValidationError } from '@crewfolk/contract/errors';
import {
  createFileTooLargeError,
  MAX_UPLOAD_BYTES,
  parseMediaId,
  type UploadedMedia,
  type UploadInput,
} from '@crewfolk/contract/media';
import { secondsInHour } from 'date-fns/constants';
import type { Express } from 'express';
import multer, { MulterError } from 'multer';
import { assertCanAttach } from '../chat/permissions';
import { queryOptionalRow } from '../core/database';
import { enforceRateLimit, type RateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { assertFreeDiskSpace, assertWithinQuota, convertDiskFullError } from './capacity';
import { runConversion } from './conversion/queue';
import { sanitizeFileName } from './fileNames';
import { detectAllowedMime, getFileCategory } from './fileTypes';
import { storeMedia, type StoredMedia } from './records';
import { signMediaUrl } from './signedUrls';
import { getIncomingDirectory } from './storage';

const UPLOAD_LIMIT: RateLimit = {
  name: 'uploads',
  points: 500,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have uploaded a lot of files.',
};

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

async function resolvePosterId(
  { db, viewerId }: RequestContext,
  { posterUrl, threadId }: UploadInput,
): Promise<string | undefined> {
  if (!posterUrl) return undefined;
  const poster = await queryOptionalRow<{ id: string }>(
    db,
    'SELECT id FROM media WHERE id = $1 AND owner_id = $2 AND thread_id = $3 AND has_thumbnail',
    [parseMediaId(posterUrl), viewerId, threadId],
  );
  if (!poster)
    throw createValidationError({ posterUrl: 'A poster must be a picture uploaded for the same chat.' });
  return poster.id;
}

async function storeUpload(context: RequestContext, input: UploadInput): Promise<StoredMedia> {
  const { viewerId } = context;
  const posterId = await resolvePosterId(context, input);
  const file = await receiveFile(context);
  try {
    // Other uploads may have filled the disk while this one arrived.
    await assertFreeDiskSpace(context);
    const mime = await detectAllowedMime(file.path);
    const category = getFileCategory(mime);
    const media = {
      ownerId: viewerId,
      name: sanitizeFileName(file.originalname),
      threadId: input.threadId,
      posterMediaId: category === 'video' ? posterId : undefined,
    };
    return await storeMedia(context, media, (targetPath) =>
      category === 'pdf' || category === 'zip'
        ? rename(file.path, targetPath).then(() => ({ mime }))
        : runConversion({ mode: input.as ?? 'media', source: file.path, mime, targetPath }, viewerId),
    );
  } finally {
    await rm(file.path, { force: true });
  }
}

export async function uploadMedia(context: RequestContext, input: UploadInput): Promise<UploadedMedia> {
  const { db, config, viewerId } = context;
  const { threadId } = input;
  if (input.as === 'document' && !threadId) {
    throw createValidationError({ as: 'Only a chat attachment can be sent as a document.' });
  }
  // Checked before the body is read, so a refused file never reaches the disk.
  if (threadId) await assertCanAttach(db, viewerId, threadId);
  await enforceRateLimit(context, UPLOAD_LIMIT, viewerId);
  await assertWithinQuota(db, config, viewerId, 0);
  await assertFreeDiskSpace(context);

  const { id: _id, ...media } = await storeUpload(context, input).catch((error: unknown) => {
    throw convertDiskFullError(context, error);
  });
  return threadId ? { ...media, url: signMediaUrl(config, viewerId, media.url) } : media;
}
