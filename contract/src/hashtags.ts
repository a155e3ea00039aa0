import Joi from 'joi';
import { countCharacters, normalizeTypedText, truncateText } from './text';
import { reportInvalid } from './validation';

export const MAX_HASHTAG_COUNT = 15;
const MAX_HASHTAG_LENGTH = 50;

/** A regular expression character class; it needs the `u` flag. */
export const HASHTAG_CHARACTER = '[\\p{L}\\p{N}\\p{M}_]';

const VALID_HASHTAG = new RegExp(`^${HASHTAG_CHARACTER}+$`, 'u');

/** NFKC, then Unicode case folding where it differs from lower-casing. Drops a leading `#`. */
export function normalizeHashtag(text: string): string {
  return normalizeTypedText(text)
    .replace(/^#+/, '')
    .toLowerCase()
    .replaceAll('i\u0307', 'i')
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ');
}

/** Splits typed or pasted text such as "#Dance, hiphop#kathak" into distinct normalized hashtags. */
export function splitHashtags(text: string): string[] {
  const hashtags = normalizeTypedText(text)
    .split(/[\s,;#、،]+/)
    .map(normalizeHashtag);
  return [...new Set(hashtags.filter(Boolean))];
}

function getHashtagListError(hashtags: string[]): string | null {
  const invalidHashtag = hashtags.find((hashtag) => !VALID_HASHTAG.test(hashtag));
  if (invalidHashtag) {
    return `#${truncateText(invalidHashtag, 20)} can't be a hashtag. Use letters, numbers and _ only.`;
  }
  if (hashtags.some((hashtag) => countCharacters(hashtag) > MAX_HASHTAG_LENGTH)) {
    return `A hashtag can be up to ${MAX_HASHTAG_LENGTH} characters.`;
  }
  return hashtags.length > MAX_HASHTAG_COUNT ? `You can have up to ${MAX_HASHTAG_COUNT} hashtags.` : null;
}

export const hashtagListSchema = Joi.array()
  .items(Joi.string().allow('').label('A hashtag'))
  .single()
  .prefs({ abortEarly: true })
  .label('Hashtags')
  .custom((entries: string[], helpers) => {
    const hashtags = splitHashtags(entries.join(' '));
    const error = getHashtagListError(hashtags);
    return error ? reportInvalid(helpers, error) : hashtags;
  });
