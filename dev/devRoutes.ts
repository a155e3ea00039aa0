import type { SignInResult } from '@crewfolk/contract/auth';
import { definePublicRoute, type NoContent, type NoInput } from '@crewfolk/contract/route';
import { buildTextSchema } from '@crewfolk/contract/schemas';

export interface SentCode {
  to: string;
  code: string;
}

export interface DevStatus {
  accounts: { email: string; description: string }[];
  latestCode: SentCode | null;
  instagram: 'stand-in' | 'live' | 'off';
}

/** A reel in the demo data whose caption credits members and someone who is not one. */
export const DEMO_REEL_URL = 'https://www.instagram.com/reel/DZz98Yy76Xx/';

export const devRoutes = {
  getCode: definePublicRoute<{ to: string }, { code: string }>('get', '/dev/codes', {
    to: buildTextSchema('to', { maxLength: 320 }).required(),
  }),
  /** Signs in to a demo account without a code. */
  signIn: definePublicRoute<{ email: string }, SignInResult>('post', '/dev/sign-in', {
    email: buildTextSchema('email', { maxLength: 320 })
      .pattern(/@crewfolk\.test$/)
      .required(),
  }),
  /** Sets what the Instagram stand-in answers for a post. */
  setInstagramPost: definePublicRoute<{ code: string; author: string; caption: string }, NoContent>(
    'put',
    '/dev/instagram/posts/:code',
    {
      code: buildTextSchema('code', { maxLength: 48 }).required(),
      author: buildTextSchema('author', { maxLength: 30 }).required(),
      caption: buildTextSchema('caption', { minLength: 0, maxLength: 2200, isMultiline: true }).default(''),
    },
  ),
  getStatus: definePublicRoute<NoInput, DevStatus>('get', '/dev/status', {}),
};
