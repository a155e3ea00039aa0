import type { Link } from '@crewfolk/contract/instagram/links';
import { getPostKey } from '@crewfolk/contract/instagram/posts';
import type { SearchFilters } from '@crewfolk/contract/search';
import type { Craft } from './analyser/crafts';
import type { ParsedQuery } from './analyser/queries';
import {
  compileSteps,
  listProseSteps,
  listRequiredConditions,
  type CompiledStep,
  type Step,
} from './analyser/steps';
import { matchAll, matchAny, matchTerm, matchTermPrefix, type TermQuery } from './analyser/terms';

const MAX_NAME_WORD_COUNT = 4;
const MAX_HANDLE_COUNT = 5;

/** Each level lists alternatives and becomes one step; an empty level is dropped. */
function buildSteps(levels: TermQuery[][]): Step[] {
  return levels
    .filter((level) => level.length > 0)
    .map((level) => ({ conditions: [matchAny(level)], heading: null }));
}

/** Members who show the post or list the profile, then those who list the handle in a post's path. */
function listLinkSteps(links: Link[]): Step[] {
  const exactMatches = links.flatMap((link) => {
    if (link.type === 'profile') return matchTerm('instagramHandle', link.handle);
    return link.type === 'post' || link.type === 'share' ? matchTerm('instagramPost', getPostKey(link)) : [];
  });
  const authorMatches = links.flatMap((link) =>
    'pathHandle' in link && link.pathHandle ? matchTerm('instagramHandle', link.pathHandle) : [],
  );
  return buildSteps([exactMatches, authorMatches]);
}

function matchHandles(handles: string[], match: typeof matchTermPrefix): TermQuery[] {
  return handles
    .slice(0, MAX_HANDLE_COUNT)
    .flatMap((handle) => [match('handle', handle), match('instagramHandle', handle)]);
}

/** Steps for a query that identifies a person, by handle or by name, rather than describing one. */
function listIdentitySteps({ text, handles, words, keywords, isDescription }: ParsedQuery): Step[] {
  // A handle typed without "@" is recognizable by its dots, underscores or digits.
  const bareHandle = /^[\w.]{1,30}$/.test(text) ? text.toLowerCase() : null;
  const isClearlyHandle = bareHandle !== null && /[\d_]|\.\w/.test(bareHandle);
  const typedHandles = isClearlyHandle ? [bareHandle] : handles.map(({ value }) => value);
  const levels = [matchHandles(typedHandles, matchTerm), matchHandles(typedHandles, matchTermPrefix)];

  const lastWord = words.at(-1);
  if (lastWord && !isDescription && words.length <= MAX_NAME_WORD_COUNT) {
    const leadingWords = words.slice(0, -1).map((word) => matchTerm('nameWord', word));
    levels.push([
      matchAll([...leadingWords, matchTerm('nameWord', lastWord)]),
      ...matchHandles(bareHandle ? [bareHandle] : [], matchTerm),
    ]);
    // A complete word is tried as typed first, by the prose steps.
    if (!keywords.some(({ word, isSuspect }) => word === lastWord && !isSuspect && word.length > 3)) {
      levels.push([matchAll([...leadingWords, matchTerm('namePrefix', lastWord)])]);
    }
  }
  return buildSteps(levels);
}

export function planPeopleSearch(
  query: ParsedQuery,
  craft: Craft | undefined,
  filters: SearchFilters,
): CompiledStep[] {
  const required = listRequiredConditions(query, filters);
  if (filters.instagram) required.push(matchTerm('flag', 'instagram'));

  const lastKeyword = query.keywords.filter(({ word }) => word === query.words.at(-1));
  const prefixSteps = buildSteps([lastKeyword.map(({ word }) => matchTerm('namePrefix', word))]);
  const steps = [
    ...listLinkSteps(query.links),
    ...listIdentitySteps(query),
    ...listProseSteps(query, craft),
    ...(query.words.length === 1 ? prefixSteps : []),
  ];
  return compileSteps(query, steps, required);
}
