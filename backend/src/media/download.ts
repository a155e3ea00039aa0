import type { ImageSize } from '@crewfolk/contract/images';
import type { DownloadInput } from '@crewfolk/contract/media';
import { queryOptionalRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import type { RequestContext } from '../core/routes';
import { getFileCategory } from './fileTypes';
import { verifySignedViewer } from './signedUrls';
import { getImageSizePath, getMediaPath } from './storage';

interface DownloadableMedia {
  name: string;
  mime: string;
  hasThumbnail: boolean;
  /** False until `upgradeMediaJob` has reached an older picture. */
  hasAllSizes: boolean;
}

const PUBLIC_CACHE_CONTROL = 'private, max-age=86400';

const MEDIA_COLUMNS =
  'm.name, m.mime, m.has_thumbnail AS "hasThumbnail", m.thumb_hash IS NOT NULL AS "hasAllSizes"';

// Avatars, samples and previews are served to anyone who has their unguessable URL; a report's copies are not.
const PUBLIC_MEDIA_QUERY = `SELECT ${MEDIA_COLUMNS} FROM media m LEFT JOIN users u ON u.id = m.owner_id
  WHERE m.id = $1 AND m.thread_id IS NULL AND u.is_active IS NOT FALSE
    AND NOT EXISTS (SELECT FROM report_files WHERE media_id = m.id)`;

const ATTACHMENT_QUERY = `SELECT ${MEDIA_COLUMNS} FROM media m
  JOIN threads t ON t.id = m.thread_id
  JOIN thread_participants p ON p.thread_id = t.id AND p.user_id = $2
  JOIN users viewer ON viewer.id = $2 AND viewer.is_active
  WHERE m.id = $1 AND can_see_sender(t.type, $2, m.owner_id)`;

export async function sendMedia(
  { db, config, response }: RequestContext<'public'>,
  input: DownloadInput,
  size?: ImageSize,
): Promise<void> {
  const viewerId = verifySignedViewer(config, input);
  const isAttachment = viewerId !== null;
  const media = isAttachment
    ? await queryOptionalRow<DownloadableMedia>(db, ATTACHMENT_QUERY, [input.id, viewerId])
    : await queryOptionalRow<DownloadableMedia>(db, PUBLIC_MEDIA_QUERY, [input.id]);
  if (!media || (size && !media.hasThumbnail)) throw createNotFoundError('file');

  const filePath = getMediaPath(config, input.id);
  const path = size ? getImageSizePath(filePath, media.hasAllSizes ? size : 'thumbnail') : filePath;
  const mime = size ? 'image/webp' : media.mime;
  if (isAttachment || getFileCategory(mime) === 'zip') response.attachment(media.name);
  // A cached attachment would outlive the viewer's access to its thread.
  const cacheControl = isAttachment ? 'private, no-store' : PUBLIC_CACHE_CONTROL;

  await new Promise<void>((resolve, reject) => {
    const headers = { 'Content-Type': mime, 'Cache-Control': cacheControl };
    // The path is built from a UUID; `dotfiles` lets MEDIA_DIR itself be a dot-directory.
    response.sendFile(path, { headers, dotfiles: 'allow' }, (error?: Error) => {
      // A player that seeks closes the connection mid-file, which is not a failure.
      if (error && !response.headersSent && !response.destroyed) reject(error);
      else resolve();
    });
  });
}
