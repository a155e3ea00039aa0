// What a search says besides its results.
import { rejectLink } from '@crewfolk/contract/instagram/posts';
import type { PersonResult, SearchNotice } from '@crewfolk/contract/search';
import { listLinkedHandles, listNamedHandles } from '../plan/references';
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

function describeUnavailablePost({ post, handles }: ParsedQuery): Partial<SearchNotice> {
  if (post?.status !== 'unavailable') return {};
  const cause =
    post.failure === 'gone'
      ? 'That post is private or deleted.'
      : "We can't see who made that post right now.";
  return {
    message:
      handles.length > 0 ? cause : `${cause} Paste its caption or an @handle to find the people in it.`,
  };
}

function describeDisputedHandles(query: ParsedQuery, people: PersonResult[]): Partial<SearchNotice>[] {
  return [...new Set([...listLinkedHandles(query), ...listNamedHandles(query), query.text.toLowerCase()])]
    .filter((handle) =>
      people.some((person) => person.instagramHandle === handle && person.isInstagramDisputed),
    )
    .map((handle) => ({ message: `Several members list @${handle}, and none has confirmed it.` }));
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
function describeEmptyResult({ links, post, hashtags, words }: ParsedQuery): Partial<SearchNotice> {
  if (post) return {};
  const [link] = links;
  if (link && link.type !== 'post' && link.type !== 'share' && link.type !== 'profile')
    return { message: rejectLink(link.type, '').message };
  const hasOnlyStopWords = hashtags.length === 0 && words.length > 0 && words.every(isStopWord);
  return hasOnlyStopWords ? { message: 'Who do you need? Add a craft, a city, a name or a #hashtag.' } : {};
}

export function describePeopleSearch(
  query: ParsedQuery,
  lookup: ReferenceLookup,
  people: PersonResult[],
): SearchNotice {
  const hasResults = people.length > 0;
  const notice = mergeNotices([
    describeUnavailablePost(query),
    describeFilteredPeople(lookup),
    ...describeDisputedHandles(query, people),
    // A post's unlisted handles follow its results as a list.
    query.post && hasResults ? {} : describeUnlistedHandles(lookup, hasResults),
    describeMissingCity(query),
  ]);
  return hasResults || notice.message ? notice : mergeNotices([describeEmptyResult(query)]);
}
