import Joi from 'joi';
import { normalizeTypedText } from '../text';
import { reportInvalid } from '../validation';
import { getHandleSyntaxError, type HandleSyntaxError } from './handleSyntax';
import { findLinks } from './links';

type HandleError = HandleSyntaxError | 'not_a_profile' | 'not_instagram' | 'several_profiles';

export type HandleResult = { handle: string } | { refused: HandleError; message: string };

const ERROR_MESSAGES: Record<HandleError, string> = {
  empty: 'Type your Instagram handle, or paste the link to your profile.',
  bad_characters: 'Instagram handles use only letters a–z, numbers, dots and underscores, with no spaces.',
  too_long: 'That is too long. Instagram handles have up to 30 characters.',
  bad_dots: "An Instagram handle can't start or end with a dot, or have two in a row.",
  reserved: "That is one of Instagram's own pages. Type your handle instead.",
  not_a_profile: "That Instagram link isn't a profile. Paste your profile link, or type your handle.",
  not_instagram: "That link isn't from Instagram. Paste your profile link, or type your handle.",
  several_profiles: 'That has links to more than one profile. Paste only yours.',
};

function rejectHandle(refused: HandleError): HandleResult {
  return { refused, message: ERROR_MESSAGES[refused] };
}

/** Reads a handle from `name`, `@name`, or text that contains a profile link. */
export function parseInstagramHandle(text: string): HandleResult {
  const links = findLinks(text);
  if (links.length === 0) {
    const handle = normalizeTypedText(text).replace(/^@\s*/, '').toLowerCase();
    const error = getHandleSyntaxError(handle);
    return error ? rejectHandle(error) : { handle };
  }

  const [handle, otherHandle] = new Set(
    links.flatMap((link) => (link.type === 'profile' ? link.handle : [])),
  );
  if (otherHandle) return rejectHandle('several_profiles');
  if (handle) return { handle };
  return rejectHandle(
    links.every((link) => link.type === 'not_instagram') ? 'not_instagram' : 'not_a_profile',
  );
}

/** A blank string validates to `null`, which clears the handle. */
export const instagramHandleSchema = Joi.string()
  .min(0)
  .max(2000)
  .allow(null)
  .prefs({ abortEarly: true })
  .label('Instagram handle')
  .custom((text: string, helpers) => {
    if (normalizeTypedText(text) === '') return null;
    const result = parseInstagramHandle(text);
    return 'handle' in result ? result.handle : reportInvalid(helpers, result.message);
  });
