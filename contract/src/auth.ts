import Joi from 'joi';
import type { User } from './profiles';
import { definePublicRoute, defineSessionRoute, type NoContent, type NoInput } from './route';
import { normalizeDigits, normalizeTypedText } from './text';
import { reportInvalid } from './validation';

export const CODE_LENGTH = 6;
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

export interface SignInResult {
  token: string;
  /** `null` until onboarding is finished. */
  user: User | null;
}

// joi's list of top-level domains goes stale and is absent from its browser build.
const emailSyntaxSchema = Joi.string().email({ tlds: false });

const emailSchema = Joi.string()
  .max(320)
  .prefs({ abortEarly: true })
  .label('E-mail address')
  .custom((text: string, helpers) => {
    const typedText = normalizeTypedText(text).toLowerCase();
    // Mail and contact apps copy an address as "Name <address>" or "mailto:address".
    const email = (/<([^<>]+)>$/.exec(typedText)?.[1] ?? typedText).replace(/^mailto:/, '');
    const isValid = !emailSyntaxSchema.validate(email).error;
    return isValid ? email : reportInvalid(helpers, 'Enter an e-mail address, such as name@example.com.');
  });

const codeSchema = Joi.string()
  .label('The code')
  .custom((text: string, helpers) => {
    const code = normalizeDigits(text.slice(0, 100)).replace(/[\s-]/g, '');
    const isValid = code.length === CODE_LENGTH && /^\d+$/.test(code);
    return isValid ? code : reportInvalid(helpers, `Enter the ${CODE_LENGTH}-digit code.`);
  });

const addressFields = {
  email: emailSchema
    .when('phone', { is: Joi.exist(), then: Joi.forbidden(), otherwise: Joi.required() })
    .messages({ 'any.unknown': 'Use either an e-mail address or a phone number.' }),
  // The server parses the number, because that depends on the countries it serves.
  phone: Joi.string().max(50).label('Phone number'),
};

export const authRoutes = {
  getMethods: definePublicRoute<NoInput, AuthMethods>('get', '/auth/methods', {}),
  requestCode: definePublicRoute<SignInAddress, { expiresInMinutes: number }>(
    'post',
    '/auth/code/request',
    addressFields,
  ),
  verifyCode: definePublicRoute<SignInAddress & { code: string }, SignInResult>('post', '/auth/code/verify', {
    ...addressFields,
    code: codeSchema.required(),
  }),
  signOut: defineSessionRoute<NoInput, NoContent>('post', '/auth/sign-out', {}),
};
