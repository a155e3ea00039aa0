import { format, parse } from 'date-fns';
import Joi from 'joi';
import { normalizeDigits } from './text';
import { reportInvalid } from './validation';

/** A time of day as `HH:mm`, without a time zone. */
export type PlainTime = string;

const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/i;

/** For example "7:30 pm". */
export function formatPlainTime(time: PlainTime): string {
  return format(parse(time, 'HH:mm', new Date(0)), 'h:mm aaa');
}

/** Reads "7:30 pm", "7pm", "19.30" or "07:30". Rejects "7:30", which could be morning or evening. */
export const plainTimeSchema = Joi.string().custom((text: string, helpers) => {
  const [, hourText, minuteText = '00', meridiem] = TIME_PATTERN.exec(normalizeDigits(text)) ?? [];
  const typedHour = Number(hourText);
  const isHourValid = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!hourText || !isHourValid) return reportInvalid(helpers, 'Enter a time such as 7:30 pm or 19:30.');
  if (!meridiem && typedHour <= 12 && !hourText.startsWith('0'))
    return reportInvalid(helpers, 'Add am or pm.');

  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + meridiemOffset : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
});
