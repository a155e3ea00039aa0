// Filters a user's own lists, such as their connections, by the start of any word of a name or handle.
import type { PersonSummary } from '@crewfolk/contract/people';
import { listWords } from './text/tokens';

export function buildSearchName({
  displayName,
  handle,
}: Pick<PersonSummary, 'displayName' | 'handle'>): string {
  return ` ${listWords(`${displayName} ${handle}`).join(' ')}`;
}

/** Folded words hold only letters and digits, so they need no LIKE escaping. */
export function buildNamePatterns(query: string): string[] {
  return listWords(query).map((word) => `% ${word}%`);
}

/** SQL condition on the `users` row `u`. `parameter` is the placeholder for `buildNamePatterns`' result. */
export function buildNameMatchSql(parameter: string): string {
  return `u.search_name LIKE ALL(${parameter})`;
}
