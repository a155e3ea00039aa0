import { find as findLinks } from 'linkifyjs';
import { normalizeDigits } from './text';

const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const DATES_AND_TIMES = new RegExp(
  `\\b(?:${[
    `${DAY_OR_MONTH}[-./]${DAY_OR_MONTH}[-./]${YEAR}`,
    `${YEAR}[-./]${DAY_OR_MONTH}[-./]${DAY_OR_MONTH}`,
    `${YEAR} ?[-–/] ?${YEAR}`,
    '(?:[01]?\\d|2[0-3]):[0-5]\\d',
  ].join('|')})\\b`,
  'g',
);
const DIGIT_WORDS = /\b(?:zero|one|two|three|four|five|six|seven|eight|nine)\b/gi;
/** Eight digits with no letter between them, or ten anywhere. */
const PHONE_NUMBER = /(?:\p{N}[^\p{L}\p{N}]*){8}|(?:\p{N}\P{N}*){10}/u;

const DISGUISED_DOTS = /。| ?[([](?:dot|\.)[)\]] ?| (?:dot |\. ?)(?=(?:com|net|org)\b)/gi;
/** "Dr.Li" and "B.Com" end in a top-level domain, but lead to nobody. */
const ABBREVIATED_NAME = /^(?:(?:\p{L}|dj|dr|mc|md|mr|mrs|ms|prof|st)\.)+\p{L}+$/iu;

function hasPhoneNumber(text: string): boolean {
  return PHONE_NUMBER.test(text.replace(DATES_AND_TIMES, 'date').replace(DIGIT_WORDS, '0'));
}

function hasLink(text: string): boolean {
  // linkifyjs reads an adjacent emoji or underscore as part of the host name, and then finds no domain.
  const plainText = text.replace(DISGUISED_DOTS, '.').replace(/[\p{So}_]+(?![.@\p{So}_])/gu, ' ');
  return findLinks(plainText).some(({ value }) => !ABBREVIATED_NAME.test(value));
}

/** Whether a short text, such as a name, holds a phone number, an e-mail address or a link. */
export function hasContactDetails(text: string): boolean {
  const normalizedText = normalizeDigits(text);
  return hasPhoneNumber(normalizedText) || hasLink(normalizedText);
}
