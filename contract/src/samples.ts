import Joi from 'joi';
import type { Timestamp } from './dates';
import type { ImageDetails } from './images';
import { pastedTextSchema, type InstagramPreview } from './instagram';
import type { RejectedLink } from './instagram/posts';
import { mediaUrlSchema } from './media';
import { defineRoute, type IdInput, type NoContent } from './route';
import { buildNullableTextSchema, idFields, idSchema } from './schemas';

export const MAX_SAMPLE_COUNT = 30;
export const MAX_CAPTION_LENGTH = 140;

export type SampleKind = 'image' | 'video' | 'instagram_link' | 'file';

/** What a sample is to a viewer, which is finer than how it is stored. */
export type SampleType = 'image' | 'video' | 'audio' | 'file' | 'post' | 'reel';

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

/** A sample as a card shows it. Without a picture it is drawn as a plain tile. */
export interface CardSample {
  id: string;
  type: SampleType;
  /** Set for a plain tile that has one. */
  title: string | null;
  /** The `card` size of the sample's picture. */
  imageUrl: string | null;
  thumbHash: string | null;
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
    { text: pastedTextSchema },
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
