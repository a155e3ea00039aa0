// Select lists for the contract's person types. Each reads the `users` row `u` for the viewer `$1`.
import { RELATIONSHIP_JSON } from './relationship';
import { USER_IS_VISIBLE } from './visibility';

export const PERSON_SUMMARY_COLUMNS = `u.id, u.handle, u.display_name AS "displayName",
  build_thumbnail_url(u.avatar_media_id) AS "avatarUrl", u.disciplines, u.city`;

export const RELATED_PERSON_COLUMNS = `${PERSON_SUMMARY_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship`;

export const PUBLIC_PROFILE_COLUMNS = `${PERSON_SUMMARY_COLUMNS}, u.bio, u.hashtags,
  u.instagram_handle AS "instagramHandle", u.follower_count AS "followerCount"`;

/** The media id of the image that represents the `work_samples` row `s`. */
export const SAMPLE_IMAGE_ID = `coalesce(s.cover_media_id, CASE WHEN s.kind = 'image' THEN s.media_id END,
  (SELECT image_media_id FROM instagram_previews WHERE post_key = s.post_key))`;

/** A subquery for the `SampleThumbnail`s of `u`, as JSON, in portfolio order. Callers add a LIMIT. */
export const THUMBNAILS_QUERY = `
  SELECT json_build_object('kind', s.kind, 'url', build_thumbnail_url(image.id))
  FROM work_samples s CROSS JOIN LATERAL (SELECT ${SAMPLE_IMAGE_ID} AS id OFFSET 0) image
  WHERE s.user_id = u.id AND image.id IS NOT NULL ORDER BY s.position`;

/** SQL expression: `columns` of the user with id `userId` as a JSON object, or NULL if `$1` cannot see them. */
export function buildPersonJsonSql(columns: string, userId: string): string {
  return `(SELECT to_json(person) FROM (
    SELECT ${columns} FROM users u WHERE u.id = ${userId} AND ${USER_IS_VISIBLE}) person)`;
}
