// Matches the handles and Instagram links of a query.
import { getPostKey } from '@crewfolk/contract/instagram/posts';
import { CREDITS_HEADING } from '@crewfolk/contract/search';
import { buildTerm, buildTerms, matchAll, matchAny, removeHandleSeparators, type TermQuery } from '../terms';
import type { ParsedQuery } from '../understanding/query';
import { buildSteps, type Step } from './steps';

function matchHandle(handle: string): TermQuery {
  return matchAny([buildTerm('handle', handle), buildTerm('instagramHandle', handle)]);
}

/** Handles that start with it, or differ in dots and underscores: "glambyrutuja" finds glam.by.rutuja. */
export function listInexactHandleTerms(handle: string): string[] {
  return [buildTerm('handlePrefix', handle), buildTerm('joinedHandle', removeHandleSeparators(handle))];
}

/** Returns the distinct handles that the query names, in order. */
export function listNamedHandles({ handles, typedHandle }: ParsedQuery): string[] {
  return [...new Set([...handles.map(({ value }) => value), ...(typedHandle ? [typedHandle] : [])])];
}

/** The Instagram handles that the query's links lead to, each group with the reason that its members are listed. */
function groupLinkedHandles({ links, post }: ParsedQuery): { handles: string[]; heading: string | null }[] {
  return [
    { handles: links.flatMap((link) => (link.type === 'profile' ? link.handle : [])), heading: null },
    { handles: post?.authorHandle ? [post.authorHandle] : [], heading: 'Posted by' },
    ...(post?.mentionedHandles ?? []).map((handle) => ({
      handles: [handle],
      heading: CREDITS_HEADING,
    })),
  ];
}

/** Anyone can put a username in a post's address, so it counts only until the page has named the author. */
function listPathHandles({ links, post }: ParsedQuery): string[] {
  return post?.authorHandle ? [] : links.flatMap((link) => ('pathHandle' in link && link.pathHandle) || []);
}

export function listLinkedHandles(query: ParsedQuery): string[] {
  return [
    ...new Set([...groupLinkedHandles(query).flatMap(({ handles }) => handles), ...listPathHandles(query)]),
  ];
}

function planLinks(query: ParsedQuery): Step[] {
  const postKeys = query.links.flatMap((link) =>
    link.type === 'post' || link.type === 'share' ? getPostKey(link) : [],
  );
  return [
    ...groupLinkedHandles(query).flatMap(({ handles, heading }) =>
      buildSteps(buildTerms('instagramHandle', handles), { heading }),
    ),
    ...buildSteps(buildTerms('instagramPost', postKeys), { heading: 'Also shows this post' }),
    ...buildSteps(buildTerms('instagramHandle', listPathHandles(query)), {
      heading: query.post ? 'Named in the link' : null,
    }),
  ];
}

/** The confirmed owner of an Instagram handle comes before a member whose Crewfolk handle is the same. */
export function planHandle(handle: string, heading: string | null = null): Step[] {
  const isConfirmedOwner = matchAll([buildTerm('instagramHandle', handle), buildTerm('flag', 'confirmed')]);
  return [isConfirmedOwner, matchHandle(handle)].map((query) => ({ query, heading, isExact: true }));
}

export function planExactMatches(query: ParsedQuery): Step[] {
  return [
    ...planLinks(query).map((step) => ({ ...step, isExact: true })),
    ...listNamedHandles(query).flatMap((handle) =>
      planHandle(handle, query.post ? 'Named in your search' : null),
    ),
  ];
}
