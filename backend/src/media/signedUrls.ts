// Players and external viewers send no bearer token, so an attachment's URL identifies its viewer.
import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  parseMediaId,
  type AttachmentPreview,
  type DownloadInput,
  type UploadedMedia,
} from '@crewfolk/contract/media';
import { millisecondsInDay } from 'date-fns/constants';
import type { Config } from '../core/config';

const URL_LIFETIME_DAYS = 7;

function computeSignature(config: Config, mediaId: string, viewerId: string, expires: string): string {
  return createHmac('sha256', config.secretKey)
    .update(`attachment:${mediaId}:${viewerId}:${expires}`)
    .digest('base64url');
}

export function signMediaUrl(config: Config, viewerId: string, url: string): string {
  const mediaId = parseMediaId(url);
  if (!mediaId) throw new Error(`Expected a media URL, got: ${url}`);
  // Rounded up to a whole day, so a refetch returns the same URL and a player does not reload.
  const expires = String((Math.ceil(Date.now() / millisecondsInDay) + URL_LIFETIME_DAYS) * millisecondsInDay);
  const signature = computeSignature(config, mediaId, viewerId, expires);
  return `${url}?viewer=${viewerId}&expires=${expires}&signature=${signature}`;
}

export function signAttachmentUrls(
  config: Config,
  viewerId: string,
  attachment: UploadedMedia & AttachmentPreview,
): UploadedMedia & AttachmentPreview {
  const { url, thumbnailUrl, posterUrl } = attachment;
  return {
    ...attachment,
    url: signMediaUrl(config, viewerId, url),
    thumbnailUrl: thumbnailUrl && signMediaUrl(config, viewerId, thumbnailUrl),
    posterUrl: posterUrl && signMediaUrl(config, viewerId, posterUrl),
  };
}

/** Returns the viewer's id, or `null` if the signature is missing, invalid or expired. */
export function verifySignedViewer(
  config: Config,
  { id, viewer, expires, signature }: DownloadInput,
): string | null {
  if (!viewer || !expires || !signature) return null;
  const expected = Buffer.from(computeSignature(config, id, viewer, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && Number(expires) > Date.now() ? viewer : null;
}
