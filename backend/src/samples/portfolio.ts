import { ApiError } from '@crewfolk/contract/errors';
import {
  MAX_SAMPLE_COUNT,
  type SampleChanges,
  type SampleKind,
  type WorkSample,
} from '@crewfolk/contract/samples';
import type { UserContext } from '../core/context';
import { executeSql } from '../core/database';
import { createUnsupportedFileError, type FileCategory } from '../media/fileTypes';
import { loadOwnUpload, resolveOwnImageId } from '../media/records';
import { changeOwnProfile } from '../people/ownProfile';
import { findUploadSample, insertSample, isPortfolioFull, loadOwnSample } from './queries';

function getSampleKind(category: FileCategory | null): SampleKind {
  if (category === 'image' || category === 'video') return category;
  if (category === 'audio' || category === 'pdf') return 'file';
  throw createUnsupportedFileError('A sample can be a picture, a video, audio or a PDF.');
}

export function addUploadedSample(
  context: UserContext,
  input: SampleChanges & { url: string },
): Promise<WorkSample> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    const media = await loadOwnUpload(tx, viewerId, input.url, 'url');
    const existingSample = await findUploadSample(tx, viewerId, media.id);
    if (existingSample) return existingSample;
    if (await isPortfolioFull(tx, viewerId)) {
      throw new ApiError(
        409,
        'sample_limit',
        `You can show up to ${MAX_SAMPLE_COUNT} samples. Remove one first.`,
      );
    }

    const sampleId = await insertSample(tx, viewerId, {
      kind: getSampleKind(media.category),
      mediaId: media.id,
      coverMediaId: await resolveOwnImageId(tx, viewerId, input.coverUrl ?? null, 'coverUrl'),
      caption: input.caption,
    });
    return loadOwnSample(tx, viewerId, sampleId);
  });
}

export function updateSample(
  context: UserContext,
  sampleId: string,
  changes: SampleChanges,
): Promise<WorkSample> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    const { caption, coverUrl } = { ...(await loadOwnSample(tx, viewerId, sampleId)), ...changes };
    const coverMediaId = await resolveOwnImageId(tx, viewerId, coverUrl, 'coverUrl');
    await executeSql(tx, 'UPDATE work_samples SET caption = $2, cover_media_id = $3 WHERE id = $1', [
      sampleId,
      caption,
      coverMediaId,
    ]);
    return loadOwnSample(tx, viewerId, sampleId);
  });
}

/** Samples missing from `sampleIds`, such as one just added on another device, keep their order at the end. */
export function reorderSamples(context: UserContext, sampleIds: string[]): Promise<void> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    await executeSql(
      tx,
      `UPDATE work_samples s SET position = ordered.position
       FROM (SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id), position) - 1 AS position
             FROM work_samples WHERE user_id = $1) ordered
       WHERE s.id = ordered.id`,
      [viewerId, sampleIds],
    );
  });
}

export function removeSample(context: UserContext, sampleId: string): Promise<void> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    await loadOwnSample(tx, viewerId, sampleId);
    await executeSql(tx, 'DELETE FROM work_samples WHERE id = $1', [sampleId]);
  });
}
