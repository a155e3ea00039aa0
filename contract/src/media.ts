import Joi from 'joi';
import { ApiError } from './errors';
import { definePublicRoute, defineRoute, type IdInput, type NoContent, type NoInput } from './route';
import { idFields, UUID_PATTERN } from './schemas';

export const MAX_UPLOAD_BYTES = 26_214_400;

export interface UploadedMedia {
  /** A path relative to the API's base URL. */
  url: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

const MEDIA_URL_PATTERN = new RegExp(`/media/(${UUID_PATTERN})(?:$|[/?])`);

export const mediaUrlSchema = Joi.string().max(1000).pattern(MEDIA_URL_PATTERN).label('The uploaded file');

export function parseMediaId(url: string): string | null {
  return MEDIA_URL_PATTERN.exec(url)?.[1] ?? null;
}

export function createFileTooLargeError(): ApiError {
  return new ApiError(413, 'file_too_large', 'That file is over 25 MB. Choose a smaller one.');
}

export const mediaRoutes = {
  /** Takes multipart form data with one field, `file`. */
  upload: defineRoute<NoInput, UploadedMedia>('post', '/media', {}),
  download: definePublicRoute<IdInput, NoContent>('get', '/media/:id', idFields),
  downloadThumbnail: definePublicRoute<IdInput, NoContent>('get', '/media/:id/thumbnail', idFields),
};
