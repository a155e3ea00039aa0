import type { SignInResult } from '@crewfolk/contract/auth';
import { definePublicRoute, type NoInput } from '@crewfolk/contract/route';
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
  getStatus: definePublicRoute<NoInput, DevStatus>('get', '/dev/status', {}),
};
