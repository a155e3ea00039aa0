import Joi from 'joi';
import { normalizeTypedText } from '../text';
import { reportInvalid } from '../validation';
import { getHandleSyntaxError, type HandleSyntaxError } from './handleSyntax';
import { findLinks, findMentions, type Link } from './links';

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

function parseBareHandle(text: string): HandleResult {
  // A handle copied from the address bar can keep its slash or query string.
  const handle = normalizeTypedText(text)
    .replace(/^@\s*|\/?(?:\?\w+=\S*)?$/g, '')
    .toLowerCase();
  const error = getHandleSyntaxError(handle);
  return error ? rejectHandle(error) : { handle };
}

function parseProfileLinks(links: Link[]): HandleResult {
  const [handle, otherHandle] = new Set(
    links.flatMap((link) => (link.type === 'profile' ? link.handle : [])),
  );
  if (otherHandle) return rejectHandle('several_profiles');
  if (handle) return { handle };
  return rejectHandle(
    links.every((link) => link.type === 'not_instagram') ? 'not_instagram' : 'not_a_profile',
  );
}

/** Reads a handle from `name`, or from text that holds one profile link or one `@name`. */
export function parseInstagramHandle(text: string): HandleResult {
  const links = findLinks(text);
  const result = links.length > 0 ? parseProfileLinks(links) : parseBareHandle(text);
  if ('handle' in result || result.refused === 'bad_dots') return result;

  // Beside a post or another site's link, a mention may be someone else's account.
  const [mention, otherMention] = links.every((link) => link.type === 'not_a_post') ? findMentions(text) : [];
  return mention && !otherMention ? { handle: mention } : result;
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
