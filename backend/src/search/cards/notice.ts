// What a search says besides its results.
import type { Link } from '@crewfolk/contract/instagram/links';
import type { SearchNotice } from '@crewfolk/contract/search';
import type { ReferenceLookup } from '../referenceLookup';
import { isStopWord } from '../text/tokens';
import type { ParsedQuery } from '../understanding/query';

const MAX_NAMED_HANDLE_COUNT = 20;
const alternativesFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function formatAlternatives(items: string[]): string {
  return alternativesFormat.format(items);
}

/** Joins the messages, and keeps the first action. */
export function mergeNotices(notices: Partial<SearchNotice>[]): SearchNotice {
  return {
    message: notices.flatMap(({ message }) => message ?? []).join(' ') || null,
    action: notices.find(({ action }) => action)?.action,
  };
}

export function describeMissingCity({ nearMe, places }: ParsedQuery): Partial<SearchNotice> {
  if (!nearMe || places.length > 0) return {};
  return {
    message: "Your profile has no city, so we can't tell who is near you.",
    action: { type: 'addCity' },
  };
}

function getUnmatchedLinkMessage(link: Link): string {
  switch (link.type) {
    case 'share':
      return "That share link doesn't say which post it is. Open it in a browser and paste the post's full link.";
    case 'post':
      return "Nobody on Crewfolk shows that post yet. Try its author's @handle.";
    case 'profile':
      return `Nobody on Crewfolk lists @${link.handle} yet. Try their name.`;
    default:
      return "That link doesn't lead to anyone here. Paste a profile, post or reel link.";
  }
}

function describeFilteredPeople({ filteredPeople }: ReferenceLookup): Partial<SearchNotice> {
  if (filteredPeople.length === 0) return {};
  const names = new Set(filteredPeople.map(({ displayName }) => displayName));
  return {
    message: `Your filters hide ${new Intl.ListFormat('en-GB').format(names)}.`,
    action: { type: 'clearFilters' },
  };
}

function describeUnlistedHandles(
  { unlistedHandles }: ReferenceLookup,
  hasResults: boolean,
): Partial<SearchNotice> {
  if (unlistedHandles.length === 0) return {};
  const names = unlistedHandles.slice(0, MAX_NAMED_HANDLE_COUNT).map((handle) => `@${handle}`);
  if (unlistedHandles.length > names.length) names.push(`${unlistedHandles.length - names.length} more`);
  return {
    message: `Nobody on Crewfolk lists ${formatAlternatives(names)} yet.${hasResults ? '' : ' Try their name.'}`,
  };
}

/** Advice for a query without results, where "try fewer words" would be wrong. */
function describeEmptyResult({ links: [link], hashtags, words }: ParsedQuery): Partial<SearchNotice> {
  if (link) return { message: getUnmatchedLinkMessage(link) };
  const hasOnlyStopWords = hashtags.length === 0 && words.length > 0 && words.every(isStopWord);
  return hasOnlyStopWords ? { message: 'Who do you need? Add a craft, a city, a name or a #hashtag.' } : {};
}

export function describePeopleSearch(
  query: ParsedQuery,
  lookup: ReferenceLookup,
  hasResults: boolean,
): SearchNotice {
  const notice = mergeNotices([
    describeFilteredPeople(lookup),
    describeUnlistedHandles(lookup, hasResults),
    describeMissingCity(query),
  ]);
  return hasResults || notice.message ? notice : mergeNotices([describeEmptyResult(query)]);
}
