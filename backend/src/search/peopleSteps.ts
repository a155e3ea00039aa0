import { getPostKey } from '@crewfolk/contract/instagram/posts';
import type { SearchFilters } from '@crewfolk/contract/search';
import type { ParsedQuery, SoughtCraft } from './analyser/queries';
import {
  compileStep,
  compileSteps,
  demoteNegatedCities,
  listProseSteps,
  listRequiredConditions,
  listTierSteps,
  type CompiledStep,
  type Step,
} from './analyser/steps';
import { buildTerm, matchAll, matchAny, removeHandleSeparators, type TermQuery } from './analyser/terms';
import { listBroaderCraftTiers, listCraftTiers } from './analyser/tiers';
import { isStopWord } from './analyser/tokens';

const MAX_NAME_WORD_COUNT = 4;
const MAX_HANDLE_COUNT = 5;
const HANDLE_PATTERN = /^[\w.]{1,30}$/;

/** Each level lists alternatives and becomes one step; an empty level is dropped. */
function buildSteps(levels: TermQuery[][]): Step[] {
  return levels
    .filter((level) => level.length > 0)
    .map((level) => ({ conditions: [matchAny(level)], heading: null }));
}

/** Members who show the post or list the profile, then the handle in a post's path, then the @mentions. */
function listLinkSteps({ links, mentions }: ParsedQuery): Step[] {
  const exactMatches = links.flatMap((link) => {
    if (link.type === 'profile') return buildTerm('instagramHandle', link.handle);
    return link.type === 'post' || link.type === 'share' ? buildTerm('instagramPost', getPostKey(link)) : [];
  });
  const authorMatches = links.flatMap((link) =>
    'pathHandle' in link && link.pathHandle ? buildTerm('instagramHandle', link.pathHandle) : [],
  );
  return buildSteps([exactMatches, authorMatches, matchHandles(mentions)]);
}

function matchHandles(handles: string[]): TermQuery[] {
  return handles
    .slice(0, MAX_HANDLE_COUNT)
    .flatMap((handle) => [buildTerm('handle', handle), buildTerm('instagramHandle', handle)]);
}

function matchHandlePrefixes(prefixes: string[]): TermQuery[] {
  return prefixes.slice(0, MAX_HANDLE_COUNT).map((prefix) => buildTerm('handlePrefix', prefix));
}

/** Matches handles that differ in dots and underscores: "glambyrutuja" finds glam.by.rutuja. */
function matchJoinedHandles(handles: string[]): TermQuery[] {
  return handles
    .slice(0, MAX_HANDLE_COUNT)
    .map((handle) => buildTerm('joinedHandle', removeHandleSeparators(handle)));
}

/** Returns the handles, possibly unfinished, that the query asks for. */
export function listTypedHandles({ text, handles }: ParsedQuery): string[] {
  // A handle typed without "@" is recognizable by its dots, underscores or digits.
  const isBareHandle = HANDLE_PATTERN.test(text) && /[\d_]|\.\w/.test(text);
  return isBareHandle ? [text.toLowerCase()] : handles.map(({ value }) => value);
}

/** Exact handles, then handles that start with the text or are punctuated differently. */
function listHandleSteps(query: ParsedQuery): Step[] {
  const typedHandles = listTypedHandles(query);
  return buildSteps([
    matchHandles(typedHandles),
    [...matchHandlePrefixes(typedHandles), ...matchJoinedHandles(typedHandles)],
  ]);
}

function matchName(words: string[], lastWordType: 'nameWord' | 'namePrefix' = 'nameWord'): TermQuery {
  return matchAll(
    words.map((word, index) => buildTerm(index === words.length - 1 ? lastWordType : 'nameWord', word)),
  );
}

/** Puts steps that read the query as a person's name around `proseSteps`. */
function addNameSteps(query: ParsedQuery, proseSteps: Step[]): Step[] {
  const { text, words, crafts, locations, keywords, isDescription } = query;
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return proseSteps;
  if (crafts.length > 0 && locations.length > 0 && words.some(isStopWord)) return proseSteps;
  // "Austin Barber" may be a name, but a craft or a city alone is taken as one.
  if (isDescription && crafts.length + locations.length === 1) return proseSteps;

  const typedHandles = HANDLE_PATTERN.test(text) ? [text.toLowerCase()] : [];
  const exactMatches = [matchName(words), ...matchHandles(typedHandles)];
  // In "sydney clarke saxophone" the city is a first name.
  const nonCraftWords = words.filter((word) => !crafts[0]?.words.includes(word));
  if (crafts.length > 0 && locations.length > 0 && nonCraftWords.length > 1)
    exactMatches.push(matchName(nonCraftWords));

  const exactSteps = buildSteps([exactMatches]);
  const prefixMatches = [matchName(words, 'namePrefix'), ...matchJoinedHandles(typedHandles)];
  const prefixSteps = isDescription ? [] : buildSteps([prefixMatches]);
  // A complete word is tried as typed first: "rock" finds rock musicians before Rocky.
  const isCompleteWord =
    words.length === 1 && keywords.some(({ word, mayBeMisspelled }) => !mayBeMisspelled && word.length > 3);
  return isCompleteWord
    ? [...exactSteps, ...proseSteps, ...prefixSteps]
    : [...exactSteps, ...prefixSteps, ...proseSteps];
}

function listPeopleConditions(query: ParsedQuery, filters: SearchFilters): TermQuery[] {
  return [
    ...listRequiredConditions(query, filters),
    ...(filters.instagram ? [buildTerm('flag', 'instagram')] : []),
  ];
}

export interface PeoplePlan {
  steps: CompiledStep[];
  /** Steps from this index on list people of a broader craft. They apply only if no earlier step matches. */
  fallbackIndex: number;
}

export function planPeopleSearch(query: ParsedQuery, filters: SearchFilters): PeoplePlan {
  const craft = query.crafts[0]?.value;
  const primarySteps = [
    ...listLinkSteps(query),
    ...listHandleSteps(query),
    ...addNameSteps(query, listProseSteps(query, craft)),
  ];
  // Everyone with the query's hashtags is listed anyway.
  const fallbackTiers = craft && query.hashtags.length === 0 ? listBroaderCraftTiers(craft, []) : [];
  const required = listPeopleConditions(query, filters);
  const steps = compileSteps(query, primarySteps, required);
  const fallbackSteps = listTierSteps(fallbackTiers, query.keywords).map((step) =>
    compileStep(step, required),
  );
  return { steps: [...steps, ...fallbackSteps], fallbackIndex: steps.length };
}

/** Ranks the people whom a crew query names by @handle. */
export function planHandleSearch(query: ParsedQuery, filters: SearchFilters): CompiledStep[] {
  const required = listPeopleConditions(query, filters);
  return listHandleSteps(query).map((step) => compileStep(step, required));
}

/** Ranks the people who practise one craft of a crew, wherever they live. */
export function planCrewSearch(
  query: ParsedQuery,
  craft: SoughtCraft,
  filters: SearchFilters,
): CompiledStep[] {
  const tiers = listCraftTiers(
    craft,
    query.locations.map(({ value }) => value),
  ).filter((tier) => tier.evidence);
  const required = listPeopleConditions(query, filters);
  const steps = listTierSteps(tiers, query.keywords).map((step) => compileStep(step, required));
  return demoteNegatedCities(query, steps);
}
