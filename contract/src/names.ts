// Rules for names that reach strangers without their consent, teenagers among them.
import Joi from 'joi';
import { buildContactDetailsRule } from './contactDetails';
import { buildTextSchema } from './schemas';
import { normalizeTypedText } from './text';
import { reportInvalid } from './validation';

/** Control characters but NUL, which is rejected, and the letters and symbols that are drawn as a space. */
const BLANK_CHARACTERS = /(?!\0)[\p{Cc}\u2800\u3164\uFFA0\uFFFC\u{1D159}]|\u115F|\u1160/gu;

/** A visible letter or mark outside Latin, Greek and Cyrillic, which need no joiners. */
const JOINING_CHARACTER = '(?![A-\\u052F\\p{Default_Ignorable_Code_Point}])[\\p{L}\\p{M}]';
/** The sequences in which an invisible character changes how its neighbours are drawn. */
const SHAPING_SEQUENCES = [
  // The flag of a region, such as Scotland.
  '\\u{1F3F4}[\\u{E0061}-\\u{E007A}]{5}\\u{E007F}',
  // An emoji with its variation selector, and its joiner to the next one.
  '[\\p{Extended_Pictographic}\\p{Emoji_Modifier}][\\uFE0E\\uFE0F]?(?:\\u200D(?=\\p{Extended_Pictographic}))?',
  // A keycap.
  '[\\d#*]\\uFE0F(?=\\u20E3)',
  // A variant of an ideograph, which many Japanese family names need.
  '\\p{Ideographic}\\p{Variation_Selector}',
  // A joiner after a virama, which can end a Malayalam word.
  '\\u0D4D\\u200D',
  // A joiner inside a word of a script such as Devanagari or Arabic.
  `${JOINING_CHARACTER}[\\u200C\\u200D](?=${JOINING_CHARACTER})`,
];
const SHAPING_SEQUENCE_OR_INVISIBLE_CHARACTER = new RegExp(
  `(${SHAPING_SEQUENCES.join('|')})|[\\p{Cf}\\p{Default_Ignorable_Code_Point}]`,
  'gu',
);

const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** Burmese and Tibetan put up to six marks on a letter, but no script stacks three accents or repeats a mark. */
const STACKED_MARKS = /\p{M}{7}|[\p{Mn}\p{Me}]{5}|[\u0300-\u036F]{3}|(\p{M})\1\1/u;

function removeInvisibleCharacters(text: string): string {
  return text.replace(BLANK_CHARACTERS, ' ').replace(SHAPING_SEQUENCE_OR_INVISIBLE_CHARACTER, '$1');
}

export function buildPublicNameSchema(
  label: string,
  lengths: { minLength?: number; maxLength: number },
): Joi.StringSchema {
  return Joi.string()
    .custom(removeInvisibleCharacters)
    .concat(buildTextSchema(label, lengths))
    .prefs({ abortEarly: true })
    .custom((name: string, helpers) => {
      if (!VISIBLE_CHARACTER.test(name)) return helpers.error('string.empty');
      if (STACKED_MARKS.test(normalizeTypedText(name))) {
        return reportInvalid(helpers, `${label} has too many marks on one letter.`);
      }
      return name;
    })
    .custom(buildContactDetailsRule(label));
}
