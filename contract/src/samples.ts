import Joi from 'joi';
import type { Timestamp } from './dates';
import type { ImageDetails } from './images';
import type { PostKind } from './instagram/links';
import type { RejectedLink } from './instagram/posts';
import { mediaUrlSchema } from './media';
import { defineRoute, type IdInput, type NoContent } from './route';
import { buildNullableTextSchema, idFields, idSchema } from './schemas';

export const MAX_SAMPLE_COUNT = 30;
export const MAX_CAPTION_LENGTH = 140;
// Instagram's embed code is about 7,000 characters per post.
const MAX_PASTE_LENGTH = 50_000;

export type SampleKind = 'image' | 'video' | 'instagram_link' | 'file';

export interface InstagramPreview {
  status: 'pending' | 'ready' | 'unavailable';
  kind: PostKind;
  caption: string | null;
  authorHandle: string | null;
}

export interface WorkSample {
  id: string;
  userId: string;
  kind: SampleKind;
  url: string;
  caption: string | null;
  order: number;
  createdAt: Timestamp;
  /** The image itself, else the owner's cover, else the Instagram preview's image. */
  imageUrl: string | null;
  /** The `tile` size of `imageUrl`. */
  thumbnailUrl: string | null;
  /** Describes `imageUrl`. */
  image: ImageDetails | null;
  coverUrl: string | null;
  /** Set for uploads. */
  file: { name: string; mime: string } | null;
  /** Set for Instagram links. */
  preview: InstagramPreview | null;
}

export interface SampleThumbnail {
  kind: SampleKind;
  /** The `card` size of the sample's picture. */
  url: string;
  thumbHash?: string | null;
}

export type PasteResult = { sample: WorkSample; isDuplicate: boolean } | RejectedLink;

export interface SampleChanges {
  caption?: string | null;
  coverUrl?: string | null;
}

const changeFields = {
  caption: buildNullableTextSchema('Caption', { maxLength: MAX_CAPTION_LENGTH }),
  coverUrl: mediaUrlSchema.allow(null),
};

export const sampleRoutes = {
  addInstagramPosts: defineRoute<{ text: string }, { results: PasteResult[] }>(
    'post',
    '/me/samples/instagram',
    {
      text: Joi.string()
        .allow('')
        .max(MAX_PASTE_LENGTH)
        .required()
        .label('Text')
        .messages({ 'string.max': 'That is too much text. Paste fewer links at a time.' }),
    },
  ),
  addUpload: defineRoute<SampleChanges & { url: string }, WorkSample>('post', '/me/samples', {
    ...changeFields,
    url: mediaUrlSchema.required(),
  }),
  reorder: defineRoute<{ ids: string[] }, NoContent>('put', '/me/samples/order', {
    ids: Joi.array().max(MAX_SAMPLE_COUNT).items(idSchema).prefs({ abortEarly: true }).required(),
  }),
  update: defineRoute<IdInput & SampleChanges, WorkSample>('patch', '/me/samples/:id', {
    ...idFields,
    ...changeFields,
  }),
  retryPreview: defineRoute<IdInput, WorkSample>('post', '/me/samples/:id/preview', idFields),
  remove: defineRoute<IdInput, NoContent>('delete', '/me/samples/:id', idFields),
};
