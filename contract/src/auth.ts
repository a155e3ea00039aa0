import Joi from 'joi';
import type { User } from './profiles';
import { definePublicRoute, defineRoute, defineSessionRoute, type NoContent, type NoInput } from './route';
import { idSchema } from './schemas';
import { normalizeDigits, normalizeTypedText } from './text';
import { reportInvalid } from './validation';

export const MAX_CODE_LENGTH = 16;
/** A code has the first length unless its address has drawn many wrong guesses. */
export const CODE_LENGTHS = [6, 8, 12, MAX_CODE_LENGTH];
export const CODE_LIFETIME_MINUTES = 10;

export interface AuthMethods {
  email: boolean;
  phone: boolean;
}

/** Exactly one of the two fields is set. */
export interface SignInAddress {
  email?: string;
  phone?: string;
}

interface CodeRequest extends SignInAddress {
  /** Any UUID. It gives the caller limits of their own on a shared network. */
  deviceId?: string;
}

export interface CodeAttempt extends CodeRequest {
  code: string;
}

/**
 * `sent_earlier`: the address has just had many codes, and the latest still works.
 * `existing_users_only`: the day's SMS are running out, or the client is throttled for this alias's mailbox,
 * so only an address with an account gets one.
 */
export type CodeDelivery = 'sent' | 'sent_earlier' | 'existing_users_only';

export interface CodeReceipt {
  delivery: CodeDelivery;
  codeLength: number;
  expiresInMinutes: number;
  /** The number as the server understood it, in international format. */
  formattedPhone?: string;
}

export interface SignInResult {
  token: string;
  /** `null` until onboarding is finished. */
  user: User | null;
}

// joi's list of top-level domains goes stale and is absent from its browser build.
const emailSyntaxSchema = Joi.string().email({ tlds: false });

/** joi converts a domain such as müller.de with `URL`, which cannot do so in Expo, so it is given ASCII. */
function isValidEmail(email: string): boolean {
  const asciiDomainEmail = email.replace(/@.*/, (domain) =>
    domain.replaceAll('。', '.').replace(/(?!\w)[\p{L}\p{M}\p{N}\p{So}]/gu, 'x'),
  );
  return !emailSyntaxSchema.validate(asciiDomainEmail).error;
}

const emailSchema = Joi.string()
  .max(320)
  .prefs({ abortEarly: true })
  .label('E-mail address')
  .custom((text: string, helpers) => {
    const typedText = normalizeTypedText(text).toLowerCase();
    // Mail and contact apps copy an address as "Name <address>" or "mailto:address".
    const email = (/<([^<>]+)>$/.exec(typedText)?.[1] ?? typedText).replace(/^mailto:/, '');
    return isValidEmail(email)
      ? email
      : reportInvalid(helpers, 'Enter an e-mail address, such as name@example.com.');
  });

/** Reads a code as it is typed or pasted. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text.slice(0, 100)).replace(/[\s-]/g, '');
}

const codeSchema = Joi.string()
  .label('The code')
  .custom((text: string, helpers) => {
    const code = normalizeCode(text);
    const isValid = CODE_LENGTHS.includes(code.length) && /^\d+$/.test(code);
    return isValid ? code : reportInvalid(helpers, 'Enter every digit of the code, and nothing else.');
  });

const codeRequestFields = {
  email: emailSchema
    .when('phone', { is: Joi.exist(), then: Joi.forbidden(), otherwise: Joi.required() })
    .messages({ 'any.unknown': 'Use either an e-mail address or a phone number.' }),
  // The server parses the number, because that depends on the countries it serves.
  phone: Joi.string().max(50).label('Phone number'),
  deviceId: idSchema,
};

export const authRoutes = {
  getMethods: definePublicRoute<NoInput, AuthMethods>('get', '/auth/methods', {}),
  requestCode: definePublicRoute<CodeRequest, CodeReceipt>('post', '/auth/code/request', codeRequestFields),
  verifyCode: definePublicRoute<CodeAttempt, SignInResult>('post', '/auth/code/verify', {
    ...codeRequestFields,
    code: codeSchema.required(),
  }),
  signOut: defineSessionRoute<NoInput, NoContent>('post', '/auth/sign-out', {}),
  signOutOthers: defineRoute<NoInput, NoContent>('post', '/auth/sign-out-others', {}),
  getAddress: defineRoute<NoInput, { address: string }>('get', '/auth/address', {}),
};
