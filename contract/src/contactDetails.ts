import type Joi from 'joi';
import { find as findLinks } from 'linkifyjs';
import { normalizeDigits } from './text';
import { reportInvalid } from './validation';

const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';
const ORDINAL_DAY = `${DAY_OR_MONTH}(?:st|nd|rd|th)?`;
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const YEAR = '(?:19|20)\\d\\d';
const HOUR = '(?:[01]?\\d|2[0-3])';
const DOTTED_TIME = `${HOUR}\\.[0-5][05]`;
// A fixed list, because any two numbers around an "x" could be a phone number.
const FRAME_SIDE =
  '(?:480|512|540|566|640|720|768|1024|1080|1200|1280|1350|1440|1920|2048|2160|2560|3840|4096)';

/** A date with a two-digit year. Not part of a phone number, such as 06.12.34.56.78 or 9-8-76 543210. */
const buildShortDatePattern = (separator: string): string =>
  `(?<!\\d${separator})(?!\\d[-.]\\d[-.])${DAY_OR_MONTH}${separator}${DAY_OR_MONTH}${separator}\\d\\d(?!${separator}\\d)`;

const DATES_TIMES_AND_SIZES = new RegExp(
  `\\b(?:${[
    `${DAY_OR_MONTH}[-./]${DAY_OR_MONTH}[-./]${YEAR}`,
    `${YEAR}[-./]${DAY_OR_MONTH}[-./]${DAY_OR_MONTH}`,
    ...['-', '\\.', '/'].map(buildShortDatePattern),
    `${ORDINAL_DAY}[ -]?${MONTH_NAME}(?:,?[ -]?${YEAR})?`,
    `${MONTH_NAME} (?:${ORDINAL_DAY},? )?${YEAR}`,
    `${YEAR} ?[-–/] ?(?:${YEAR}|[0-4]\\d)`,
    `${HOUR}:[0-5]\\d`,
    `${DOTTED_TIME} ?(?:[-–]|to) ?${DOTTED_TIME}`,
    `(?:${DOTTED_TIME}|${HOUR}) ?[ap]m`,
    `${FRAME_SIDE} ?[x×*] ?${FRAME_SIDE}(?:px?)?`,
  ].join('|')})\\b`,
  'gi',
);
const DIGIT = '(?:\\p{N}|\\b(?:zero|one|two|three|four|five|six|seven|eight|nine)\\b)';
/** Eight digits with no letter between them, or ten anywhere. */
const PHONE_NUMBER = new RegExp(
  `${DIGIT}(?:(?:[^\\p{L}\\p{N}]*${DIGIT}){7,}|(?:\\P{N}*?${DIGIT}){9,})`,
  'iu',
);

const DISGUISED_DOTS = /。| ?[([](?:dot|\.)[)\]] ?| (?:dot |\. ?)(?=(?:com|net|org)\b)/gi;
/** "Dr.Li" and "B.Com" end in a top-level domain, but lead to nobody. */
const ABBREVIATED_NAME = /^(?:(?:\p{L}|dj|dr|mc|md|mr|mrs|ms|prof|st)\.)+\p{L}+$/iu;
/** Most pairs of initials and many words are top-level domains: "Arjun.KM", "Lights.Camera". */
const CAPITALIZED_SUFFIX = /^[\p{L}\p{M}\d.-]+\.\p{Lu}\p{L}+$/u;
/** These read as a link in any letter case. */
const COMMON_DOMAIN = /^www\.|\.(?:com|net|org|info|biz|in|co|io|me|app|xyz|site|online|link)(?:\.|$)/i;

function findPhoneNumber(text: string): string | undefined {
  // The mask keeps each length, so an index in it is an index in `text`.
  const match = PHONE_NUMBER.exec(text.replace(DATES_TIMES_AND_SIZES, ({ length }) => 'x'.repeat(length)));
  return match ? text.slice(match.index, match.index + match[0].length) : undefined;
}

function isDottedName(link: string): boolean {
  return ABBREVIATED_NAME.test(link) || (CAPITALIZED_SUFFIX.test(link) && !COMMON_DOMAIN.test(link));
}

function findLink(text: string): string | undefined {
  // linkifyjs reads an adjacent emoji or underscore as part of the host name, and then finds no domain.
  const plainText = text.replace(DISGUISED_DOTS, '.').replace(/[\p{So}_]+(?![.@\p{So}_])/gu, ' ');
  return findLinks(plainText).find(({ value }) => !isDottedName(value))?.value;
}

/** Returns a phone number, e-mail address or link that a short text, such as a name, holds. */
export function findContactDetails(text: string): string | undefined {
  const normalizedText = normalizeDigits(text);
  return findPhoneNumber(normalizedText) ?? findLink(normalizedText);
}

export function buildContactDetailsRule(label: string): Joi.CustomValidator<string | null> {
  return (text, helpers) => {
    const details = findContactDetails(text ?? '');
    if (!details) return text;
    return reportInvalid(
      helpers,
      `${label} can't include a phone number, an e-mail address or a link, and “${details}” looks like one.`,
    );
  };
}
