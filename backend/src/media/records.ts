import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { createValidationError } from '@crewfolk/contract/errors';
import { parseMediaId, type UploadedMedia } from '@crewfolk/contract/media';
import type { AppContext } from '../core/context';
import { queryOptionalRow, queryRow, type Queryable } from '../core/database';
import { getFileCategory, type FileCategory } from './fileTypes';
import { deleteMediaFiles, prepareMediaPaths, type MediaPaths } from './storage';

export interface StoredMedia extends UploadedMedia {
  id: string;
}

interface NewMedia {
  ownerId: string | null;
  name: string;
  /** Set for an attachment, which is private to that thread. */
  threadId?: string;
  /** A document is stored unchanged, so it has no thumbnail. */
  isDocument?: boolean;
  /** Writes the content and returns its MIME type. */
  writeFiles: (paths: MediaPaths) => Promise<string>;
}

export async function createMedia(
  { db, config }: AppContext,
  { ownerId, name, threadId, isDocument = false, writeFiles }: NewMedia,
): Promise<StoredMedia> {
  const mediaId = randomUUID();
  const paths = await prepareMediaPaths(config, mediaId);
  try {
    const mime = await writeFiles(paths);
    const { size } = await stat(paths.filePath);
    return await queryRow<StoredMedia>(
      db,
      `INSERT INTO media (id, owner_id, name, mime, size_bytes, has_thumbnail, thread_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING id, build_media_url(id) AS url, name, mime, size_bytes AS "sizeBytes"`,
      [mediaId, ownerId, name, mime, size, !isDocument && getFileCategory(mime) === 'image', threadId],
    );
  } catch (error) {
    await deleteMediaFiles(config, mediaId);
    throw error;
  }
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
