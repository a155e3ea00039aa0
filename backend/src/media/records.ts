import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { createValidationError } from '@crewfolk/contract/errors';
import { parseMediaId, type UploadedMedia } from '@crewfolk/contract/media';
import type { AppContext } from '../core/context';
import { queryOptionalRow, queryRow, runTransaction, type Queryable } from '../core/database';
import { lockUsers } from '../people/visibility';
import { assertFreeDiskSpace, assertWithinQuota } from './capacity';
import { runConversion } from './conversion/queue';
import type { WrittenFile } from './conversion/types';
import { getFileCategory, type FileCategory } from './fileTypes';
import { getMediaPath, moveFiles, runWithTemporaryPath } from './storage';

export interface StoredMedia extends UploadedMedia {
  id: string;
}

interface NewMedia {
  ownerId: string | null;
  name: string;
  /** Set for an attachment, which is private to that thread. */
  threadId?: string;
  posterMediaId?: string;
}

function insertMedia(
  { db, config }: AppContext,
  { ownerId, name, threadId, posterMediaId }: NewMedia,
  { mime, image }: WrittenFile,
  sizeBytes: number,
): Promise<StoredMedia> {
  const fileValues = [randomUUID(), ownerId, name, mime, sizeBytes, threadId, posterMediaId];
  const imageValues = [Boolean(image), image?.width, image?.height, image?.thumbHash, image?.backgroundColor];
  return runTransaction(db, async (tx) => {
    if (ownerId) {
      await lockUsers(tx, [ownerId]);
      await assertWithinQuota(tx, config, ownerId, sizeBytes);
    }
    return queryRow<StoredMedia>(
      tx,
      `INSERT INTO media (id, owner_id, name, mime, size_bytes, thread_id, poster_media_id,
         has_thumbnail, width, height, thumb_hash, background_color)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       RETURNING id, build_media_url(id) AS url, name, mime, size_bytes AS "sizeBytes"`,
      [...fileValues, ...imageValues],
    );
  });
}

/** The files leave the incoming directory only once their row exists, so a killed server leaves no orphan. */
export function storeMedia(
  context: AppContext,
  media: NewMedia,
  writeFiles: (targetPath: string) => Promise<WrittenFile>,
): Promise<StoredMedia> {
  return runWithTemporaryPath(context.config, async (temporaryPath) => {
    const file = await writeFiles(temporaryPath);
    const { size } = await stat(temporaryPath);
    const storedMedia = await insertMedia(context, media, file, size);
    await moveFiles(temporaryPath, getMediaPath(context.config, storedMedia.id));
    return storedMedia;
  });
}

/** Stores a picture that is already in memory. `maxSide` limits its longer side, in pixels. */
export async function storeImage(
  context: AppContext,
  media: NewMedia,
  source: Buffer,
  maxSide?: number,
): Promise<StoredMedia> {
  await assertFreeDiskSpace(context);
  return storeMedia(context, media, (targetPath) =>
    runConversion({ mode: 'media', source, mime: 'image/*', targetPath, maxSide }, media.ownerId),
  );
}

/** Loads the public upload at `url` if `ownerId` uploaded it. Otherwise throws a 422 for `field`. */
export async function loadOwnUpload(
  db: Queryable,
  ownerId: string,
  url: string,
  field: string,
): Promise<{ id: string; category: FileCategory | null }> {
  const media = await queryOptionalRow<{ id: string; mime: string }>(
    db,
    'SELECT id, mime FROM media WHERE id = $1 AND owner_id = $2 AND thread_id IS NULL FOR KEY SHARE',
    [parseMediaId(url), ownerId],
  );
  if (!media) throw createValidationError({ [field]: "That upload isn't available. Upload the file again." });
  return { id: media.id, category: getFileCategory(media.mime) };
}

/** Resolves an avatar or cover URL to its media id; `null` stays `null`. */
export async function resolveOwnImageId(
  db: Queryable,
  ownerId: string,
  url: string | null,
  field: string,
): Promise<string | null> {
  if (!url) return null;
  const { id, category } = await loadOwnUpload(db, ownerId, url, field);
  if (category !== 'image') throw createValidationError({ [field]: 'Choose a picture.' });
  return id;
}
