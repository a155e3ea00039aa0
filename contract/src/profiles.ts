import { remove as replaceConfusables } from 'confusables';
import Joi from 'joi';
import { buildContactDetailsRule } from './contactDetails';
import { calculateAge, plainDateSchema, type PlainDate, type Timestamp } from './dates';
import { disciplineListSchema, type Discipline } from './disciplines';
import { hashtagListSchema } from './hashtags';
import { instagramHandleSchema } from './instagram/handles';
import { mediaUrlSchema } from './media';
import { buildPublicNameSchema } from './names';
import type { PublicProfile, RelatedPerson } from './people';
import { defineRoute, defineSessionRoute, type IdInput, type NoContent, type NoInput } from './route';
import type { WorkSample } from './samples';
import { buildNullableTextSchema, buildTextSchema, idFields } from './schemas';
import { normalizeTypedText } from './text';
import { reportInvalid } from './validation';

export const MAX_BIO_LENGTH = 300;
export const HANDLE_TAKEN_MESSAGE = 'That handle is taken. Try another.';
export const MIN_AGE = 13;

/** Whose connection requests a user sees. `network`: people they follow or share a connection with. */
export type RequestAudience = 'everyone' | 'network';

/** The signed-in user's own record. */
export interface User extends PublicProfile {
  authId: string;
  dob: PlainDate;
  createdAt: Timestamp;
  deletionRequestedAt: Timestamp | null;
  /** Whether the profile's link shows it in a browser. */
  isPublic: boolean;
  /** Only an adult's can. */
  canBePublic: boolean;
  /** Another member lists the same Instagram handle, and neither has confirmed it. */
  isInstagramDisputed: boolean;
  requestAudience: RequestAudience;
}

export interface Profile extends PublicProfile, RelatedPerson {
  samples: WorkSample[];
}

export interface NewUser {
  displayName: string;
  handle: string;
  dob: PlainDate;
  disciplines: Discipline[];
  city?: string | null;
  instagramHandle?: string | null;
  hashtags?: string[];
}

export interface ProfileChanges extends Partial<Omit<NewUser, 'dob'>> {
  bio?: string;
  avatarUrl?: string | null;
  isPublic?: boolean;
  requestAudience?: RequestAudience;
  dob?: never;
}

const RESERVED_HANDLE =
  /^(?:crewfolk.*|support|supportteam|help|helpdesk|admin|administrator|moderator|staff|official|security|safety|system|root|deleted|deleteduser)$/;

const RESERVED_NAME = /crew[fꜰ][o0][li1]k|^(?:supp[o0]rt|de[li1]eteduser)$/i;

/** Ignores separators, accents and digits, and reads homoglyphs, such as Cyrillic "С", as Latin letters. */
function isReservedName(name: string): boolean {
  return [/\P{L}/gu, /[^\p{L}01]/gu].some((ignoredCharacters) =>
    RESERVED_NAME.test(replaceConfusables(normalizeTypedText(name).replace(ignoredCharacters, ''))),
  );
}

const handleSchema = Joi.string()
  .label('Handle')
  .custom((text: string, helpers) => {
    const handle = normalizeTypedText(text).replace(/^@/, '').toLowerCase();
    if (!/^[a-z\d_.]*$/.test(handle)) {
      return reportInvalid(helpers, 'Use only letters a–z, numbers, dots and underscores in a handle.');
    }
    if (handle.length < 3 || handle.length > 30)
      return reportInvalid(helpers, 'A handle has 3 to 30 characters.');
    // Separators are ignored, so "support_" cannot pass for the support team.
    const isReserved = RESERVED_HANDLE.test(handle.replace(/[_.]/g, ''));
    return isReserved ? reportInvalid(helpers, 'That handle is reserved. Try another.') : handle;
  });

// The server alone checks the minimum age, because it must learn of each refusal.
const dobSchema = plainDateSchema.label('Date of birth').custom((dob: PlainDate, helpers) => {
  const age = calculateAge(dob, new Date().toISOString().slice(0, 10));
  return age < 0 ? reportInvalid(helpers, "Your date of birth can't be in the future.") : dob;
});

export const displayNameSchema = buildPublicNameSchema('Name', { maxLength: 60 }).custom(
  (name: string, helpers) =>
    isReservedName(name) ? reportInvalid(helpers, 'That name is reserved. Use your own.') : name,
);
/** A handle as it stands in a link, where anything invalid leads to nobody. */
export const linkedHandleFields = {
  handle: Joi.string().custom((text: string) => /^[\w.]{3,30}$/.exec(text.toLowerCase())?.[0] ?? '-'),
};

export const citySchema = buildNullableTextSchema('City', { maxLength: 80 });
/** A profile's city reaches strangers beside the name, for example on a request. */
const profileCitySchema = citySchema.prefs({ abortEarly: true }).custom(buildContactDetailsRule('City'));

export const profileRoutes = {
  checkHandle: defineSessionRoute<{ handle: string }, { available: boolean }>(
    'get',
    '/handles/availability',
    {
      handle: handleSchema.required(),
    },
  ),
  suggestHandle: defineSessionRoute<{ name: string }, { handle: string }>('get', '/handles/suggestion', {
    name: buildTextSchema('Name', { maxLength: 200 }).required(),
  }),
  checkAge: defineSessionRoute<{ dob: PlainDate }, NoContent>('post', '/me/age-check', {
    dob: dobSchema.required(),
  }),
  createMe: defineSessionRoute<NewUser, User>('post', '/me', {
    displayName: displayNameSchema.required(),
    handle: handleSchema.required(),
    dob: dobSchema.required(),
    disciplines: disciplineListSchema.required(),
    city: profileCitySchema,
    instagramHandle: instagramHandleSchema,
    hashtags: hashtagListSchema,
  }),
  getMe: defineSessionRoute<NoInput, User>('get', '/me', {}),
  updateMe: defineRoute<ProfileChanges, User>('patch', '/me', {
    displayName: displayNameSchema,
    handle: handleSchema,
    disciplines: disciplineListSchema,
    city: profileCitySchema,
    instagramHandle: instagramHandleSchema,
    bio: buildTextSchema('Bio', { minLength: 0, maxLength: MAX_BIO_LENGTH, isMultiline: true }),
    hashtags: hashtagListSchema,
    avatarUrl: mediaUrlSchema.allow(null),
    isPublic: Joi.boolean(),
    requestAudience: Joi.string().valid('everyone', 'network'),
    dob: Joi.forbidden().messages({ 'any.unknown': 'Only support can change your date of birth.' }),
  }),
  getProfile: defineRoute<IdInput, Profile>('get', '/users/:id', idFields),
  resolveHandle: defineRoute<{ handle: string }, IdInput>('get', '/handles/:handle/user', linkedHandleFields),
};

export interface ProfileEvents {
  /** The user's own profile or samples changed, on another device or because a preview arrived. */
  'profile:changed': () => void;
}
