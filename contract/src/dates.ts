import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { normalizeDigits } from './text';
import { reportInvalid } from './validation';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and is never converted. */
export type PlainDate = string;

/** An ISO 8601 instant. */
export type Timestamp = string;

const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMMM yyyy', 'MMMM d yyyy'];
const MIN_YEAR = 1900;

export function formatPlainDate(date: Date): PlainDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns every date that `text` can mean: none if it is invalid, two for an order such as 03/04/2005. */
function parseDateCandidates(text: string): PlainDate[] {
  const spacedText = normalizeDigits(text)
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .trim();
  const dates = DATE_FORMATS.map((dateFormat) => parse(spacedText, dateFormat, new Date(0))).filter(
    (date) => isValid(date) && date.getFullYear() >= MIN_YEAR,
  );
  return [...new Set(dates.map(formatPlainDate))];
}

export const plainDateSchema = Joi.string()
  .max(40)
  .prefs({ abortEarly: true })
  .custom((text: string, helpers) => {
    const [date, otherDate] = parseDateCandidates(text);
    if (!date) return reportInvalid(helpers, 'Enter a real date, with a day, a month and a four-digit year.');
    if (otherDate) {
      return reportInvalid(helpers, 'The day and month could be read either way. Write the month by name.');
    }
    return date;
  });

/** Requires an offset, because a time without one would depend on the server's time zone. */
export const timestampSchema = Joi.string().custom((text: string, helpers) => {
  const date = /^[12]\d{3}-[\d-]{5}T[\d:.]{5,18}(?:Z|[+-][\d:]{2,5})$/.test(text) ? parseISO(text) : null;
  if (date && isValid(date)) return date.toISOString();
  return reportInvalid(helpers, 'Give a date and time with its offset, such as 2027-03-14T19:30:00+05:30.');
});

/** Compares month and day as text, so a 29 February birthday falls on 1 March in other years. */
export function calculateAge(dob: PlainDate, today: PlainDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? yearDifference - 1 : yearDifference;
}
