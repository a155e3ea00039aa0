import Joi from 'joi';
import { collapseWhitespace, countCharacters, normalizeTypedText } from './text';
import { reportInvalid } from './validation';

interface TextOptions {
  maxLength: number;
  /** 0 allows an empty string. Defaults to 1. */
  minLength?: number;
  isMultiline?: boolean;
}

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/u;

export const idSchema = Joi.string()
  .lowercase()
  .pattern(new RegExp(`^${UUID_PATTERN}$`));
export const idFields = { id: idSchema.required() };
export const pageFields = { cursor: Joi.string().max(1000).empty('') };

/** Trimmed user text whose length is counted in code points. */
export function buildTextSchema(label: string, options: TextOptions): Joi.StringSchema {
  const { maxLength, minLength = 1, isMultiline = false } = options;
  const schema = Joi.string()
    .label(label)
    .custom((value: string, helpers) => {
      const text = isMultiline ? value.replace(/\r\n?/g, '\n').trim() : collapseWhitespace(value);
      const length = normalizeTypedText(text) === '' ? 0 : countCharacters(text);
      if (UNSTORABLE_CHARACTERS.test(text)) {
        return reportInvalid(helpers, `${label} contains a character that can't be saved.`);
      }
      if (length > maxLength) {
        return reportInvalid(helpers, `${label} can be up to ${maxLength.toLocaleString('en')} characters.`);
      }
      if (length === 0) return minLength === 0 ? '' : helpers.error('string.empty');
      if (length < minLength)
        return reportInvalid(helpers, `${label} needs at least ${minLength} characters.`);
      return text;
    });
  return minLength === 0 ? schema.allow('') : schema;
}

/** Optional user text; both `null` and a blank string validate to `null`. */
export function buildNullableTextSchema(label: string, options: Omit<TextOptions, 'minLength'>): Joi.Schema {
  // `min(0)` admits '' while still running the rules, which `allow('')` would skip.
  return buildTextSchema(label, { ...options, minLength: 0 })
    .allow(Joi.override, null)
    .min(0)
    .custom((text: string) => text || null);
}
