// Select lists for the contract's person types. Each reads the `users` row `u` for the viewer `$1`.
import type { ImageSize } from '@crewfolk/contract/images';
import { RELATIONSHIP_JSON } from './relationship';
import { USER_IS_VISIBLE } from './visibility';

function buildSummaryColumns(avatarSize: ImageSize): string {
  return `u.id, u.handle, u.display_name AS "displayName",
    build_image_url(u.avatar_media_id, '${avatarSize}') AS "avatarUrl", u.disciplines, u.city`;
}

const PROFILE_DETAIL_COLUMNS = `u.bio, u.hashtags, u.instagram_handle AS "instagramHandle",
  u.instagram_confirmed_at IS NOT NULL AS "isInstagramConfirmed",
  u.follower_count AS "followerCount"`;

export const PERSON_SUMMARY_COLUMNS = buildSummaryColumns('avatar');

export const RELATED_PERSON_COLUMNS = `${PERSON_SUMMARY_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship`;

/** A `PublicProfile` with the large avatar of the profile screen. */
export const PUBLIC_PROFILE_COLUMNS = `${buildSummaryColumns('tile')}, ${PROFILE_DETAIL_COLUMNS}`;

/** A `PublicProfile` with the small avatar of a card. */
export const CARD_PROFILE_COLUMNS = `${PERSON_SUMMARY_COLUMNS}, ${PROFILE_DETAIL_COLUMNS}`;

/** The media id of the image that represents the `work_samples` row `s`. */
export const SAMPLE_IMAGE_ID = `coalesce(s.cover_media_id, CASE WHEN s.kind = 'image' THEN s.media_id END,
  (SELECT image_media_id FROM instagram_previews WHERE post_key = s.post_key))`;

/** SQL expression: `columns` of the user with id `userId` as a JSON object, or NULL if `$1` cannot see them. */
export function buildPersonJsonSql(columns: string, userId: string): string {
  return `(SELECT to_json(person) FROM (
    SELECT ${columns} FROM users u WHERE u.id = ${userId} AND ${USER_IS_VISIBLE}) person)`;
}
