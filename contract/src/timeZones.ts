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

// Current and former names. Node reports the former, and Hermes accepts only those that the device lists.
const RENAMED_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

const namesByZone = new Map(
  RENAMED_ZONES.flatMap((names) => names.map((name) => [name.toLowerCase(), names] as const)),
);
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Returns every name of `timeZone`, the current one first. */
function listZoneNames(timeZone: string): string[] {
  return namesByZone.get(timeZone.toLowerCase()) ?? [timeZone];
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch {
    return undefined;
  }
}

/** Returns `undefined` if the runtime knows `timeZone` under none of its names. */
function findFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  const key = timeZone.toLowerCase();
  const formatter = formatters.get(key) ?? listZoneNames(timeZone).map(createFormatter).find(Boolean);
  if (formatter) formatters.set(key, formatter);
  return formatter;
}

/** Whether `name` is an IANA time zone that this runtime knows. A phone can know fewer than the server. */
export function isTimeZone(name: string): boolean {
  return IANA_NAME.test(name) && findFormatter(name) !== undefined;
}

export const timeZoneSchema = Joi.string()
  .trim()
  .label('Time zone')
  .custom((name: string, helpers) =>
    isTimeZone(name) ? name : reportInvalid(helpers, 'Choose a time zone, such as Asia/Kolkata.'),
  );

export function getTimeZoneCity(timeZone: string): string {
  const [name = timeZone] = listZoneNames(timeZone);
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** For example "Kolkata time". */
export function formatTimeZone(timeZone: string): string {
  // The sign in these IANA names is inverted: Etc/GMT+5 is five hours behind UTC.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/i.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '+' ? '-' : '+'}${hours}`;

  return timeZone.includes('/') ? `${getTimeZoneCity(timeZone)} time` : timeZone;
}

export function convertToLocalTime(instant: Timestamp | number, timeZone: string): LocalTime {
  const formatter = findFormatter(timeZone);
  if (!formatter) throw new RangeError(`Unknown timeZone: ${timeZone}`);
  const [day, month, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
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
