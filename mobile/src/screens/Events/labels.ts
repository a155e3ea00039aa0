import { formatShortDate } from '@/lib/format';
import { formatPlainDate, type PlainDate, type Timestamp } from '@crewfolk/contract/dates';
import type { HostedEvent } from '@crewfolk/contract/events';
import { formatPlainTime, type PlainTime } from '@crewfolk/contract/times';
import { convertToLocalTime, getOffsetMs, isTimeZone, type LocalTime } from '@crewfolk/contract/timeZones';
import { format } from 'date-fns/format';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { parseISO } from 'date-fns/parseISO';

function formatEventDate(date: PlainDate): string {
  return `${format(parseISO(date), 'EEE')} ${formatShortDate(date)}`;
}

function formatUnbrokenTime(time: PlainTime): string {
  return formatPlainTime(time).replace(' ', '\u00a0');
}

/** Compares offsets, because one zone can have several names. */
function matchesDeviceTime(timestamp: Timestamp, timeZone: string): boolean {
  const date = new Date(timestamp);
  return getOffsetMs(date.getTime(), timeZone) === -minutesToMilliseconds(date.getTimezoneOffset());
}

/** The venue's time, or the device's when the device's time zone data lacks `timeZone`. */
export function convertToEventTime(timestamp: Timestamp, timeZone: string): LocalTime {
  if (isTimeZone(timeZone)) return convertToLocalTime(timestamp, timeZone);
  const date = new Date(timestamp);
  return { date: formatPlainDate(date), time: format(date, 'HH:mm') };
}

/** The venue's time, for example "Sat 14 Mar, 7:30 pm – 9:30 pm". It names the zone if the device's differs. */
export function formatEventTime({ startsAt, endsAt, timeZone, timeZoneLabel }: HostedEvent): string {
  const start = convertToEventTime(startsAt, timeZone);
  const end = convertToEventTime(endsAt, timeZone);
  const endDateText = end.date === start.date ? '' : `${formatEventDate(end.date)}, `;
  const text = `${formatEventDate(start.date)}, ${formatUnbrokenTime(start.time)} – ${endDateText}${formatUnbrokenTime(end.time)}`;
  if (!isTimeZone(timeZone)) return `${text} (your time)`;

  const isDeviceTime = [startsAt, endsAt].every((timestamp) => matchesDeviceTime(timestamp, timeZone));
  return isDeviceTime ? text : `${text} (${timeZoneLabel})`;
}
