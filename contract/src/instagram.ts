import Joi from 'joi';
import type { Timestamp } from './dates';
import { instagramHandleSchema } from './instagram/handles';
import type { PostKind } from './instagram/links';
import { defineRoute, type NoInput } from './route';

// Instagram's embed code is about 7,000 characters per post.
const MAX_PASTE_LENGTH = 50_000;

export const CONFIRMED_HANDLE_LABEL = 'Confirmed as theirs';

/** `gone`: deleted or private. `refused`: Instagram gave no preview. `paused`: it was not asked. */
export type PreviewFailure = 'gone' | 'refused' | 'paused';

export interface InstagramPreview {
  status: 'pending' | 'ready' | 'unavailable';
  kind: PostKind;
  caption: string | null;
  authorHandle: string | null;
  failure: PreviewFailure | null;
}

/** The preview of a link that was pasted into a search or a chat. */
export interface LinkedPost extends InstagramPreview {
  url: string;
  thumbnailUrl: string | null;
  mentionedHandles: string[];
}

export interface HandleChallenge {
  instagramHandle: string;
  /** What the caption of one of the handle's posts, or its bio, must hold. */
  line: string;
  expiresAt: Timestamp;
  isChecking: boolean;
  /** Why the last post did not confirm the handle. */
  failureMessage: string | null;
}

export const pastedTextSchema = Joi.string()
  .allow('')
  .max(MAX_PASTE_LENGTH)
  .required()
  .label('Text')
  .messages({ 'string.max': 'That is too much text. Paste fewer links at a time.' });

export const instagramRoutes = {
  /** Answers at once with what is known. While `status` is `pending`, ask again. */
  getPost: defineRoute<{ url: string }, LinkedPost>('get', '/instagram/post', {
    url: Joi.string().max(2000).required(),
  }),
  /** `instagramHandle` defaults to the one on the profile. Repeating the call returns the same line. */
  startConfirmation: defineRoute<{ instagramHandle?: string | null }, HandleChallenge>(
    'post',
    '/me/instagram/confirmation',
    {
      instagramHandle: instagramHandleSchema,
    },
  ),
  getConfirmation: defineRoute<NoInput, { challenge: HandleChallenge | null }>(
    'get',
    '/me/instagram/confirmation',
    {},
  ),
  /** The post is checked in the background, and `profile:changed` follows. */
  submitProof: defineRoute<{ text: string }, HandleChallenge>('post', '/me/instagram/confirmation/post', {
    text: pastedTextSchema,
  }),
};
