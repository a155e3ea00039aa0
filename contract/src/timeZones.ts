// Uses only numeric `Intl.DateTimeFormat` fields: on Hermes, @date-fns/tz needs the Format.JS polyfills.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import Joi from 'joi';
import type { PlainDate, Timestamp } from './dates';
import type { PlainTime } from './times';
import { reportInvalid } from './validation';

/** A date and time as read in one time zone. */
export interface LocalTime {
  date: PlainDate;
  time: PlainTime;
}

// `Intl` also accepts offsets, and abbreviations such as "IST" that name several zones.
const IANA_NAME = /^(?:UTC|GMT|[A-Za-z]+(?:\/[\w+-]+){1,2})$/;

// `Intl` reports these zones under former spellings.
const RENAMED_CITIES = new Map([
  ['Calcutta', 'Kolkata'],
  ['Katmandu', 'Kathmandu'],
  ['Kiev', 'Kyiv'],
  ['Rangoon', 'Yangon'],
  ['Saigon', 'Ho Chi Minh'],
]);

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Throws a `RangeError` for an unknown `timeZone`. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

function isTimeZone(name: string): boolean {
  try {
    return IANA_NAME.test(name) && Boolean(getFormatter(name));
  } catch {
    return false;
  }
}

export const timeZoneSchema = Joi.string()
  .trim()
  .label('Time zone')
  .custom((name: string, helpers) =>
    isTimeZone(name) ? name : reportInvalid(helpers, 'Choose a time zone, such as Asia/Kolkata.'),
  );

export function getTimeZoneCity(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return RENAMED_CITIES.get(city) ?? city;
}

/** For example "Kolkata time". */
export function formatTimeZone(timeZone: string): string {
  // The sign in these IANA names is inverted: Etc/GMT+5 is five hours behind UTC.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/i.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '+' ? '-' : '+'}${hours}`;

  return timeZone.includes('/') ? `${getTimeZoneCity(timeZone)} time` : timeZone;
}

export function convertToLocalTime(instant: Timestamp | number, timeZone: string): LocalTime {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [day, month, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** The offset of `timeZone` from UTC at `epochMs`. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const minuteStartMs = epochMs - (epochMs % millisecondsInMinute);
  return parseAsUtc(convertToLocalTime(minuteStartMs, timeZone)) - minuteStartMs;
}

/** Returns `null` for a time that a clock change skips, and the earlier instant for one that it repeats. */
export function convertToTimestamp(localTime: LocalTime, timeZone: string): Timestamp | null {
  const localMs = parseAsUtc(localTime);
  const offsetMs = [localMs - millisecondsInDay, localMs + millisecondsInDay]
    .map((epochMs) => getOffsetMs(epochMs, timeZone))
    .find((candidate) => getOffsetMs(localMs - candidate, timeZone) === candidate);
  return offsetMs === undefined ? null : new Date(localMs - offsetMs).toISOString();
}
