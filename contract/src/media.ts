import Joi from 'joi';
import { ApiError } from './errors';
import { definePublicRoute, defineRoute, type IdInput, type NoContent } from './route';
import { idFields, idSchema, UUID_PATTERN } from './schemas';

export const MAX_UPLOAD_BYTES = 26_214_400;

export interface UploadedMedia {
  /** A path relative to the API's base URL. */
  url: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface UploadInput {
  /** Makes the file a private attachment of this thread. */
  threadId?: string;
  /** `document` stores an attachment byte for byte, location data included. */
  as?: 'document' | 'media';
}

/** The query parameters are present in an attachment's signed URL only. */
export interface DownloadInput extends IdInput {
  viewer?: string;
  expires?: string;
  signature?: string;
}

const MEDIA_URL_PATTERN = new RegExp(`/media/(${UUID_PATTERN})(?:$|[/?])`);

export const mediaUrlSchema = Joi.string().max(1000).pattern(MEDIA_URL_PATTERN).label('The uploaded file');

export function parseMediaId(url: string): string | null {
  return MEDIA_URL_PATTERN.exec(url)?.[1] ?? null;
}

export function createFileTooLargeError(): ApiError {
  return new ApiError(413, 'file_too_large', 'That file is over 25 MB. Choose a smaller one.');
}

const downloadFields = { ...idFields, viewer: Joi.string(), expires: Joi.string(), signature: Joi.string() };

export const mediaRoutes = {
  /** Takes multipart form data with one field, `file`. The input goes in the query string. */
  upload: defineRoute<UploadInput, UploadedMedia>('post', '/media', {
    threadId: idSchema.empty(''),
    as: Joi.string().valid('document', 'media').empty(''),
  }),
  download: definePublicRoute<DownloadInput, NoContent>('get', '/media/:id', downloadFields),
  downloadThumbnail: definePublicRoute<DownloadInput, NoContent>(
    'get',
    '/media/:id/thumbnail',
    downloadFields,
  ),
};
