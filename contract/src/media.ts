import Joi from 'joi';
import { ApiError } from './errors';
import { IMAGE_SIZES, type ImageDetails, type ImageSize } from './images';
import { definePublicRoute, defineUploadRoute, type IdInput, type NoContent } from './route';
import { idFields, idSchema, UUID_PATTERN } from './schemas';

export const MAX_UPLOAD_BYTES = 26_214_400;

export interface UploadedMedia {
  /** A path relative to the API's base URL. */
  url: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** The picture that represents an attachment in a chat. */
export interface AttachmentPreview {
  /** Set for an image that was not sent as a document. */
  thumbnailUrl: string | null;
  /** Set for a video that was uploaded with a poster. */
  posterUrl: string | null;
  /** Describes the image or the poster. */
  image: ImageDetails | null;
}

export interface UploadInput {
  /** Makes the file a private attachment of this thread. */
  threadId?: string;
  /** `document` keeps an attachment's pixels and sound, and every byte if it has no location. */
  as?: 'document' | 'media';
  /** For a video attachment: a picture that the sender has uploaded for the same thread. */
  posterUrl?: string;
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
  upload: defineUploadRoute<UploadInput, UploadedMedia>('/media', {
    threadId: idSchema.empty(''),
    as: Joi.string().valid('document', 'media').empty(''),
    posterUrl: mediaUrlSchema.empty(''),
  }),
  download: definePublicRoute<DownloadInput, NoContent>('get', '/media/:id', downloadFields),
  downloadImage: definePublicRoute<DownloadInput & { size: ImageSize }, NoContent>(
    'get',
    '/media/:id/:size',
    {
      ...downloadFields,
      size: Joi.string()
        .valid(...IMAGE_SIZES)
        .required(),
    },
  ),
};
