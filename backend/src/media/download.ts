import { queryOptionalRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import type { RequestContext } from '../core/routes';
import { getFileCategory } from './fileTypes';
import { THUMBNAIL_MIME } from './images';
import { getMediaPaths } from './storage';

const CACHE_CONTROL = 'private, max-age=86400';

/** Avatars, samples and previews are served to anyone who has their unguessable URL. */
export async function sendMedia(
  { db, config, response }: RequestContext<'public'>,
  mediaId: string,
  variant: 'original' | 'thumbnail',
): Promise<void> {
  const media = await queryOptionalRow<{ name: string; mime: string; hasThumbnail: boolean }>(
    db,
    `SELECT m.name, m.mime, m.has_thumbnail AS "hasThumbnail"
     FROM media m LEFT JOIN users u ON u.id = m.owner_id
     WHERE m.id = $1 AND u.is_active IS NOT FALSE`,
    [mediaId],
  );
  if (!media || (variant === 'thumbnail' && !media.hasThumbnail)) throw createNotFoundError('file');

  const { filePath, thumbnailPath } = getMediaPaths(config, mediaId);
  const [path, mime] = variant === 'thumbnail' ? [thumbnailPath, THUMBNAIL_MIME] : [filePath, media.mime];
  if (getFileCategory(mime) === 'zip') response.attachment(media.name);

  await new Promise<void>((resolve, reject) => {
    const headers = { 'Content-Type': mime, 'Cache-Control': CACHE_CONTROL };
    // The path is built from a UUID; `dotfiles` lets MEDIA_DIR itself be a dot-directory.
    response.sendFile(path, { headers, dotfiles: 'allow' }, (error?: Error) => {
      // A player that seeks closes the connection mid-file, which is not a failure.
      if (error && !response.headersSent && !response.destroyed) reject(error);
      else resolve();
    });
  });
}
