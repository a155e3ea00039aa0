import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import Joi from 'joi';

/** A time of day as `HH:mm`, without a time zone. */
export type PlainTime = string;

export const plainTimeSchema = Joi.string().pattern(/^(?:[01]\d|2[0-3]):[0-5]\d$/);

/** For example "7:30 pm". */
export function formatPlainTime(time: PlainTime): string {
  return format(parse(time, 'HH:mm', new Date(0)), 'h:mm aaa');
}
