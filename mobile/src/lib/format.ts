import type { Timestamp } from '@crewfolk/contract/dates';
import { DISCIPLINE_LABELS } from '@crewfolk/contract/disciplines';
import type { PersonSummary } from '@crewfolk/contract/people';
import { INSTAGRAM_SEARCH_LABEL } from '@crewfolk/contract/search';
import { collapseWhitespace } from '@crewfolk/contract/text';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For example "Dancer, Choreographer · Pune". */
export function describePerson({ disciplines, city }: Pick<PersonSummary, 'disciplines' | 'city'>): string {
  return joinDetails([disciplines.map((discipline) => DISCIPLINE_LABELS[discipline]).join(', '), city]);
}

export function getFirstName({ displayName }: Pick<PersonSummary, 'displayName'>): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Formats a timestamp or a plain date, for example "14 Jan". */
export function formatShortDate(isoText: string): string {
  const date = parseISO(isoText);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDay(timestamp: Timestamp): string {
  if (isToday(timestamp)) return 'Today';
  return isYesterday(timestamp) ? 'Yesterday' : formatShortDate(timestamp);
}

/** For example "now", "5m", "2h", "3d", then a date. */
export function formatElapsedTime(timestamp: Timestamp): string {
  const now = new Date();
  const minutes = differenceInMinutes(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  const days = differenceInDays(now, timestamp);
  if (minutes < 1) return 'now';
  if (hours < 1) return `${minutes}m`;
  if (days < 1) return `${hours}h`;
  return days < 7 ? `${days}d` : formatShortDate(timestamp);
}

/** For example "Just now", "5m ago", then a date. */
export function formatTimeAgo(timestamp: Timestamp): string {
  const elapsedTime = formatElapsedTime(timestamp);
  if (elapsedTime === 'now') return 'Just now';
  return elapsedTime === formatShortDate(timestamp) ? elapsedTime : `${elapsedTime} ago`;
}

/** An address without its scheme, "www." and final slash. */
export function formatLink(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

/** Follows "Found you": for example "under Drummer · Pune" or "through Instagram". */
export function formatSearchLabel(label: string): string {
  return label === INSTAGRAM_SEARCH_LABEL ? `through ${label}` : `under ${label}`;
}

const MAX_LINE_COUNT = 6;

/** Joins the lines of a short text that has too many, which would otherwise stretch its card. */
export function limitLineCount(text: string): string {
  return text.split(/[\n\v\f\u0085\u2028\u2029]/).length > MAX_LINE_COUNT ? collapseWhitespace(text) : text;
}
