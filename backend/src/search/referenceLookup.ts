// Finds out whom each handle and link of a query leads to, as far as the viewer may know.
import type { PublicProfile } from '@crewfolk/contract/people';
import type { SearchFilters } from '@crewfolk/contract/search';
import type { Queryable } from '../core/database';
import type { PeopleLoader } from './cards/rankedPeople';
import { matchPeopleFilters } from './plan/people';
import {
  listInexactHandleTerms,
  listLinkedHandles,
  listNamedHandles,
  planExactMatches,
  planHandle,
} from './plan/references';
import { buildSteps } from './plan/steps';
import { filterIndexedTerms } from './postings/queries';
import { buildTerm, buildTerms, MATCH_EVERYTHING, matchExcept } from './terms';
import { listSingleEdits } from './text/spelling';
import type { ParsedQuery } from './understanding/query';

export interface ReferenceLookup {
  /** The members whom "like @x" names. */
  examples: PublicProfile[];
  /** The @handles that lead to nobody. */
  unlistedHandles: string[];
  /** The terms of handles that are one slip away from a typed handle that leads to nobody. */
  similarHandleTerms: string[];
  /** Exact matches whom the filters hide. */
  filteredPeople: PublicProfile[];
}

const HANDLE_ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789._';
const CORRECTABLE_HANDLE = /^.{5,31}$/;
const MAX_FILTERED_PEOPLE_COUNT = 10;

async function findSimilarHandleTerms(db: Queryable, handle: string): Promise<string[]> {
  if (!CORRECTABLE_HANDLE.test(handle)) return [];
  const edits = listSingleEdits(handle, HANDLE_ALPHABET);
  return filterIndexedTerms(db, [...buildTerms('handle', edits), ...buildTerms('instagramHandle', edits)]);
}

async function loadFilteredPeople(
  loader: PeopleLoader,
  query: ParsedQuery,
  filters: SearchFilters,
): Promise<PublicProfile[]> {
  const filter = matchPeopleFilters(filters);
  const steps = planExactMatches(query).map((step) => ({ ...step, query: matchExcept(step.query, filter) }));
  if (filter === MATCH_EVERYTHING || steps.length === 0) return [];
  const [people = []] = await loader.loadPeople([{ steps, limit: MAX_FILTERED_PEOPLE_COUNT }]);
  return people.map(({ card }) => card);
}

export async function lookUpReferences(
  db: Queryable,
  loader: PeopleLoader,
  query: ParsedQuery,
  filters: SearchFilters,
): Promise<ReferenceLookup> {
  const { typedHandle } = query;
  const exampleHandles = query.exampleHandles.map(({ value }) => value);
  const typedHandles = [...exampleHandles, ...listNamedHandles(query)];
  const linkedHandles = listLinkedHandles(query).filter((handle) => !typedHandles.includes(handle));
  const handles = [...typedHandles, ...linkedHandles];
  const stepsByHandle = [
    ...typedHandles.map((handle) => [
      ...planHandle(handle),
      ...buildSteps(handle === typedHandle ? listInexactHandleTerms(handle) : []),
    ]),
    ...linkedHandles.map((handle) => buildSteps([buildTerm('instagramHandle', handle)], { isExact: true })),
  ];
  const peopleByHandle = await loader.loadPeople(stepsByHandle.map((steps) => ({ steps, limit: 1 })));
  const unmatchedHandles = handles.filter((_handle, index) => peopleByHandle[index]?.length === 0);

  const isTypedHandleUnmatched = typedHandle !== null && unmatchedHandles.includes(typedHandle);
  // Without its "@", a word such as "35mm" or "d.o.p" only might be a handle.
  const hasMentions = query.handles.length + exampleHandles.length + linkedHandles.length > 0;
  const isMisspelt = isTypedHandleUnmatched && (hasMentions || query.crafts.length === 0);
  return {
    examples: peopleByHandle
      .slice(0, exampleHandles.length)
      .flatMap((people) => people.map(({ card }) => card)),
    unlistedHandles: hasMentions ? unmatchedHandles : [],
    similarHandleTerms: isMisspelt ? await findSimilarHandleTerms(db, typedHandle) : [],
    filteredPeople: await loadFilteredPeople(loader, query, filters),
  };
}
