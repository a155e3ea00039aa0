import type { CardSample } from '@crewfolk/contract/samples';
import { PREVIEW_IS_STALE } from '../instagram/previewQueue';

export interface CardSampleRow extends CardSample {
  /** The post's key, if its preview is due for a refresh. */
  stalePostKey: string | null;
}

/** A subquery for the `CardSampleRow`s, as JSON, of the `work_samples` rows that `samplesQuery` selects. */
export function buildCardSamplesQuery(samplesQuery: string): string {
  return `
    SELECT json_build_object(
      'id', s.id,
      'type', CASE WHEN s.kind = 'file' AND (SELECT mime LIKE 'audio/%' FROM media WHERE id = s.media_id) THEN 'audio'
        ELSE coalesce(p.kind, s.kind) END,
      'title', CASE WHEN image.id IS NULL THEN coalesce(
        s.caption, p.caption, (SELECT name FROM media WHERE id = s.media_id AND s.kind = 'file')) END,
      'imageUrl', build_image_url(image.id, 'card'),
      'thumbHash', (SELECT thumb_hash FROM media WHERE id = image.id AND thumb_hash IS NOT NULL),
      'stalePostKey', CASE WHEN ${PREVIEW_IS_STALE} THEN s.post_key END)
    FROM (${samplesQuery}) s
    LEFT JOIN LATERAL (SELECT * FROM instagram_previews WHERE post_key = s.post_key OFFSET 0) p ON true
    CROSS JOIN LATERAL (
      SELECT coalesce(s.cover_media_id, CASE WHEN s.kind = 'image' THEN s.media_id END, p.image_media_id) AS id) image`;
}

export function convertToCardSample({ id, type, title, imageUrl, thumbHash }: CardSampleRow): CardSample {
  return { id, type, title, imageUrl, thumbHash };
}
