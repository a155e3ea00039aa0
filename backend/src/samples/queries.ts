import { MAX_SAMPLE_COUNT, type SampleKind, type WorkSample } from '@crewfolk/contract/samples';
import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
  type Transaction,
} from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildImageDetailsSql } from '../media/columns';
import { SAMPLE_IMAGE_ID } from '../people/columns';

interface NewSample {
  kind: SampleKind;
  mediaId?: string;
  coverMediaId?: string | null;
  postKey?: string;
  postUrl?: string;
  caption?: string | null;
}

const SAMPLES_QUERY = `
  SELECT s.id, s.user_id AS "userId", s.kind, coalesce(s.post_url, build_media_url(s.media_id)) AS url,
    s.caption, s.position AS "order", s.created_at AS "createdAt",
    build_media_url(${SAMPLE_IMAGE_ID}) AS "imageUrl",
    build_image_url(${SAMPLE_IMAGE_ID}, 'tile') AS "thumbnailUrl",
    ${buildImageDetailsSql(SAMPLE_IMAGE_ID)} AS image,
    build_media_url(s.cover_media_id) AS "coverUrl",
    (SELECT json_build_object('name', name, 'mime', mime) FROM media WHERE id = s.media_id) AS file,
    (SELECT json_build_object('status', p.status, 'kind', p.kind, 'caption', p.caption, 'authorHandle', p.author_handle,
       'failure', p.failure)
     FROM instagram_previews p WHERE p.post_key = s.post_key) AS preview
  FROM work_samples s WHERE s.user_id = $1`;

export function listSamples(db: Queryable, userId: string): Promise<WorkSample[]> {
  return queryRows(db, `${SAMPLES_QUERY} ORDER BY s.position`, [userId]);
}

export function findPostSample(db: Queryable, userId: string, postKey: string): Promise<WorkSample | null> {
  return queryOptionalRow(db, `${SAMPLES_QUERY} AND s.post_key = $2`, [userId, postKey]);
}

export function findUploadSample(db: Queryable, userId: string, mediaId: string): Promise<WorkSample | null> {
  return queryOptionalRow(db, `${SAMPLES_QUERY} AND s.media_id = $2`, [userId, mediaId]);
}

export async function loadOwnSample(db: Queryable, userId: string, sampleId: string): Promise<WorkSample> {
  const sample = await queryOptionalRow<WorkSample>(db, `${SAMPLES_QUERY} AND s.id = $2`, [userId, sampleId]);
  if (!sample) throw createNotFoundError('sample');
  return sample;
}

/** The caller must hold the user's row lock until it has inserted. */
export async function isPortfolioFull(tx: Transaction, userId: string): Promise<boolean> {
  return (await executeSql(tx, 'SELECT FROM work_samples WHERE user_id = $1', [userId])) >= MAX_SAMPLE_COUNT;
}

/** Appends a sample to the portfolio and returns its id. */
export async function insertSample(tx: Transaction, userId: string, sample: NewSample): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    tx,
    `INSERT INTO work_samples (user_id, kind, media_id, cover_media_id, post_key, post_url, caption, position)
     VALUES ($1, $2, $3, $4, $5, $6, $7, (SELECT coalesce(max(position) + 1, 0) FROM work_samples WHERE user_id = $1))
     RETURNING id`,
    [
      userId,
      sample.kind,
      sample.mediaId,
      sample.coverMediaId,
      sample.postKey,
      sample.postUrl,
      sample.caption,
    ],
  );
  return id;
}
