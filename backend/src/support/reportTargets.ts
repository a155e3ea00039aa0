import { createValidationError } from '@crewfolk/contract/errors';
import type { NewReport, ReportTargetType } from '@crewfolk/contract/support';
import type { UserContext } from '../core/context';
import { queryOptionalRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { SAMPLE_IMAGE_ID } from '../people/columns';
import { USER_IS_NAMEABLE } from '../people/visibility';

export interface ReportFile {
  mediaId: string;
  /** Tells the agent which part of the target the file is. */
  label: string;
}

export interface ReportTarget {
  authorId: string;
  /** Holds nothing of a third user, because only the purge of the reporter or the author erases it. */
  snapshot: object;
  files: (ReportFile & { name: string; mime: string })[];
}

// Each query reads the target `$2` and its author `u` for the reporter `$1`.

/** SQL condition: the two could still see each other at `createdAt`, an SQL expression. */
function buildPredatesBlockSql(createdAt: string): string {
  return `NOT EXISTS (
    SELECT FROM blocks b WHERE (b.blocker_id, b.blocked_id) IN (($1, u.id), (u.id, $1)) AND b.created_at < ${createdAt})`;
}

function buildSnapshotSql(columns: string): string {
  return `(SELECT jsonb_strip_nulls(to_jsonb(fields)) FROM (SELECT ${columns}) fields)`;
}

/** `sourceQuery` selects a media id, which may be NULL, and a label. */
function buildFilesSql(sourceQuery: string): string {
  return `ARRAY(
    SELECT json_build_object('mediaId', media.id, 'label', source.label, 'name', media.name, 'mime', media.mime)
    FROM (${sourceQuery}) source(media_id, label) JOIN media ON media.id = source.media_id)`;
}

const PROFILE_FIELDS = `u.handle, u.display_name, u.bio, u.city, u.disciplines, u.hashtags, u.instagram_handle,
  ARRAY(
    SELECT jsonb_build_object('id', id, 'kind', kind, 'caption', caption, 'post_url', post_url)
    FROM work_samples WHERE user_id = u.id ORDER BY position) AS samples,
  (SELECT note FROM connections WHERE addressee_id = $1 AND requester_id = u.id AND status = 'pending') AS request_note,
  ARRAY(
    SELECT note FROM enquiries WHERE enquirer_id = u.id AND poster_id = $1 AND note IS NOT NULL
    ORDER BY created_at) AS enquiry_notes`;

const PROFILE_FILES_QUERY = `SELECT u.avatar_media_id, 'avatar'
  UNION SELECT unnest(ARRAY[s.media_id, ${SAMPLE_IMAGE_ID}]), 'sample ' || s.id FROM work_samples s WHERE s.user_id = u.id`;

const MESSAGE_FIELDS = 'm.body, m.listing_id, m.created_at, m.thread_id, t.type AS thread_type';
const LISTING_FIELDS =
  'l.kind, l.title, l.description, l.hashtags, l.city, l.rate_min, l.rate_max, l.currency';
const EVENT_FIELDS = 'e.title, e.description, e.venue, e.city, e.starts_at, e.ends_at';

const TARGET_QUERIES: Record<ReportTargetType, string> = {
  user: `SELECT u.id AS "authorId", ${buildSnapshotSql(PROFILE_FIELDS)} AS snapshot,
      ${buildFilesSql(PROFILE_FILES_QUERY)} AS files
    FROM users u WHERE u.id = $2 AND ${USER_IS_NAMEABLE}`,
  // A message stays in its thread when the sender blocks or leaves, so neither prevents a report.
  message: `SELECT u.id AS "authorId", ${buildSnapshotSql(MESSAGE_FIELDS)} AS snapshot,
      ${buildFilesSql(`SELECT m.media_id, 'attachment'`)} AS files
    FROM messages m JOIN users u ON u.id = m.sender_id JOIN threads t ON t.id = m.thread_id
    JOIN thread_participants p ON p.thread_id = t.id AND p.user_id = $1
    WHERE m.id = $2 AND m.deleted_at IS NULL AND (t.type <> 'group' OR ${buildPredatesBlockSql('m.created_at')})`,
  listing: `SELECT u.id AS "authorId", ${buildSnapshotSql(LISTING_FIELDS)} AS snapshot, '[]'::json AS files
    FROM listings l JOIN users u ON u.id = l.poster_id
    WHERE l.id = $2 AND ${USER_IS_NAMEABLE} AND ${buildPredatesBlockSql('l.created_at')}`,
  event: `SELECT u.id AS "authorId", ${buildSnapshotSql(EVENT_FIELDS)} AS snapshot, '[]'::json AS files
    FROM events e JOIN users u ON u.id = e.host_id
    WHERE e.id = $2 AND e.removed_at IS NULL AND ${USER_IS_NAMEABLE} AND ${buildPredatesBlockSql('e.created_at')}`,
};

/** Throws a 404 unless the viewer can see the target, or could before they blocked its author. */
export async function loadReportTarget(
  { db, viewerId }: UserContext,
  { targetType, targetId }: NewReport,
): Promise<ReportTarget> {
  const target = await queryOptionalRow<ReportTarget>(db, TARGET_QUERIES[targetType], [viewerId, targetId]);
  const resourceName = targetType === 'user' ? 'profile' : targetType;
  if (!target) throw createNotFoundError(resourceName);
  if (target.authorId === viewerId) {
    throw createValidationError({ targetId: `You can't report your own ${resourceName}.` });
  }
  return target;
}
