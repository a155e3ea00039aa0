// Matches the handles and Instagram links of a query.
import type { Link } from '@crewfolk/contract/instagram/links';
import { getPostKey } from '@crewfolk/contract/instagram/posts';
import { buildTerm, matchAny, removeHandleSeparators, type TermQuery } from '../terms';
import type { ParsedQuery } from '../understanding/query';
import { buildSteps, type Step } from './steps';

export function matchHandle(handle: string): TermQuery {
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

/** Members who show the post or list the profile, and then those who list the handle in a post's path. */
export function planLinks(links: Link[]): Step[] {
  const linkTerms = links.flatMap((link) => {
    if (link.type === 'profile') return buildTerm('instagramHandle', link.handle);
    return link.type === 'post' || link.type === 'share' ? buildTerm('instagramPost', getPostKey(link)) : [];
  });
  const authorTerms = links.flatMap((link) =>
    'pathHandle' in link && link.pathHandle ? buildTerm('instagramHandle', link.pathHandle) : [],
  );
  return [linkTerms, authorTerms].flatMap((terms) => buildSteps(terms, { isExact: true }));
}

export function planExactMatches(query: ParsedQuery): Step[] {
  return [
    ...planLinks(query.links),
    ...listNamedHandles(query).flatMap((handle) => buildSteps([matchHandle(handle)], { isExact: true })),
  ];
}
