// Jobs that a migration enqueues once, for the files that were stored before it.
import { readdir, rm, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { ApiError } from '@crewfolk/contract/errors';
import { UUID_PATTERN } from '@crewfolk/contract/schemas';
import { subDays } from 'date-fns';
import type { AppContext } from '../core/context';
import { executeSql, queryRows } from '../core/database';
import { enqueueJob, type Job } from '../core/jobs';
import { runConversion } from './conversion/queue';
import type { WrittenFile } from './conversion/types';
import { ignoreMissingFile } from './missingFiles';
import { deleteFiles, getMediaPath, moveFiles, runWithTemporaryPath } from './storage';

interface OutdatedMedia {
  id: string;
  mime: string;
  hasThumbnail: boolean;
}

const BATCH_SIZE = 20;
const DIRECTORY_COUNT = 256;
const MEDIA_ID_PATTERN = new RegExp(`^${UUID_PATTERN}$`);

/** Returns `null`, and leaves the file as it is, if it is missing or cannot be converted. */
function rewriteFiles({ config, logger }: AppContext, media: OutdatedMedia): Promise<WrittenFile | null> {
  const source = getMediaPath(config, media.id);
  const mode = media.hasThumbnail ? 'sizes' : 'document';
  return runWithTemporaryPath(config, async (targetPath) => {
    const file = await runConversion({ mode, source, mime: media.mime, targetPath }, null);
    await moveFiles(targetPath, source);
    return file;
  }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.status === 415)) return ignoreMissingFile(error);
    logger.warn({ mediaId: media.id, reason: error.message }, 'stored file could not be upgraded');
    return null;
  });
}

async function upgradeMedia(context: AppContext, media: OutdatedMedia): Promise<void> {
  const filePath = getMediaPath(context.config, media.id);
  const image = (await rewriteFiles(context, media))?.image;
  const stats = await stat(filePath).catch(ignoreMissingFile);
  const updatedCount = await executeSql(
    context.db,
    `UPDATE media SET needs_upgrade = false, size_bytes = coalesce($2, size_bytes),
       width = $3, height = $4, thumb_hash = $5, background_color = $6
     WHERE id = $1`,
    [media.id, stats?.size, image?.width, image?.height, image?.thumbHash, image?.backgroundColor],
  );
  // The row was deleted during the conversion.
  if (updatedCount === 0) await deleteFiles(filePath);
}

/** Gives pictures their reduced sizes, and erases the location from sound files and documents. */
export const upgradeMediaJob: Job<unknown> = {
  name: 'upgrade_media',
  async run(context, _payload, signal) {
    const batch = await queryRows<OutdatedMedia>(
      context.db,
      `SELECT id, mime, has_thumbnail AS "hasThumbnail" FROM media
       WHERE needs_upgrade ORDER BY has_thumbnail LIMIT ${BATCH_SIZE}`,
    );
    for (const media of batch) {
      if (!signal.aborted) await upgradeMedia(context, media);
    }
    if (batch.length > 0) await enqueueJob(context.db, upgradeMediaJob.name, {});
  },
};

async function deleteOrphanedFiles({ db }: AppContext, directory: string): Promise<void> {
  const fileNames = (await readdir(directory).catch(ignoreMissingFile)) ?? [];
  const orphans = await queryRows<{ fileName: string }>(
    db,
    `SELECT file_name AS "fileName" FROM unnest($1::text[]) AS file_name
     WHERE NOT EXISTS (SELECT FROM media WHERE id = split_part(file_name, '.', 1)::uuid)`,
    [fileNames.filter((fileName) => MEDIA_ID_PATTERN.test(parse(fileName).name))],
  );
  // A server that has not been upgraded yet writes a file before its row.
  const cutoffTime = subDays(new Date(), 1);
  for (const { fileName } of orphans) {
    const stats = await stat(join(directory, fileName)).catch(ignoreMissingFile);
    if (stats && stats.mtime < cutoffTime) await rm(join(directory, fileName), { force: true });
  }
}

/** Deletes the files that have no `media` row, one directory per run. */
export const deleteOrphanedFilesJob: Job<{ directoryIndex?: number }> = {
  name: 'delete_orphaned_files',
  async run(context, { directoryIndex = 0 }) {
    const directoryName = directoryIndex.toString(16).padStart(2, '0');
    await deleteOrphanedFiles(context, join(context.config.mediaDirectory, directoryName));
    if (directoryIndex + 1 < DIRECTORY_COUNT) {
      await enqueueJob(context.db, deleteOrphanedFilesJob.name, { directoryIndex: directoryIndex + 1 });
    }
  },
};
