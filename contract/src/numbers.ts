import Joi from 'joi';
import { collapseWhitespace, normalizeDigits } from './text';
import { reportInvalid } from './validation';

interface Bounds {
  min: number;
  max: number;
}

// A number uses one separator throughout, so "5,000 800" is not read as a single amount.
const WHOLE_NUMBER_PATTERNS = [
  /^\d+$/,
  // Thousands: 1,500,000
  /^[1-9]\d{0,2}([, '’])\d{3}(?:\1\d{3})*$/,
  // Lakhs and crores: 1,50,000
  /^[1-9]\d?([, ])(?:\d{2}\1)+\d{3}$/,
  // A single dot could be a decimal point, but several cannot: 1.500.000
  /^[1-9]\d{0,2}(?:\.\d{3}){2,}$/,
];

// "5000.00" and "5000/-" are both 5000.
const ZERO_FRACTION = /(?:\.00?|\s?\/-)$/;

/** Explains why `text`, which matches none of `WHOLE_NUMBER_PATTERNS`, is rejected. */
function getFormatError(text: string): string {
  if (/^[-−]\s?\d/.test(text)) return "This can't be negative.";
  if (/^\d[\d,]*\.\d{1,2}$/.test(text)) return 'Enter a whole number, without decimals.';
  if (/^\d[\d,.'’ ]*$/.test(text)) return 'This could be read in more than one way. Use digits only.';
  return 'Enter one number in digits, without words or symbols.';
}

/** A number, or text such as "5,000" or "1,50,000". Blank text and `null` count as missing. */
export function buildWholeNumberSchema(label: string, { min, max }: Bounds): Joi.Schema {
  return Joi.any()
    .label(label)
    .empty(Joi.string().trim().valid('', null))
    .custom((value: unknown, helpers) => {
      if (typeof value !== 'string' && typeof value !== 'number') {
        return reportInvalid(helpers, `${label} must be a number.`);
      }
      const text = collapseWhitespace(normalizeDigits(String(value))).replace(ZERO_FRACTION, '');
      if (!WHOLE_NUMBER_PATTERNS.some((pattern) => pattern.test(text))) {
        return reportInvalid(helpers, getFormatError(text));
      }
      const number = Number(text.replace(/\D/g, ''));
      if (number < min) return reportInvalid(helpers, `${label} must be at least ${min}.`);
      if (number > max) return reportInvalid(helpers, `${label} can be up to ${max.toLocaleString('en')}.`);
      return number;
    });
}
