/** SQL expression: the `ImageDetails` of the media with id `mediaId` as JSON, or NULL. */
export function buildImageDetailsSql(mediaId: string): string {
  return `(SELECT to_json(details) FROM (
    SELECT i.width, i.height, i.thumb_hash AS "thumbHash", i.background_color AS "backgroundColor"
    FROM media i WHERE i.id = ${mediaId} AND i.thumb_hash IS NOT NULL) details)`;
}

/** SQL expression: the media with id `mediaId` as an `Attachment` in JSON, with unsigned URLs, or NULL. */
export function buildAttachmentSql(mediaId: string): string {
  return `(SELECT to_json(attachment) FROM (
    SELECT build_media_url(f.id) AS url, f.name, f.mime, f.size_bytes AS "sizeBytes",
      CASE WHEN f.has_thumbnail THEN build_image_url(f.id, 'thumbnail') END AS "thumbnailUrl",
      build_image_url(f.poster_media_id, 'thumbnail') AS "posterUrl",
      ${buildImageDetailsSql('coalesce(f.poster_media_id, f.id)')} AS image
    FROM media f WHERE f.id = ${mediaId}) attachment)`;
}
