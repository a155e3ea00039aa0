import type { SearchFilters } from '@crewfolk/contract/search';
import { listCityKeys } from './cities';
import type { Craft } from './crafts';
import { isFrequentWord } from './english';
import { isIndexedKeyword, listKeywordLevels, matchKeyword } from './keywordLevels';
import type { Keyword } from './keywords';
import type { ParsedQuery } from './queries';
import { buildTerm, matchAll, matchAny, matchExcept, type TermQuery } from './terms';
import {
  addUnlistedCraftTiers,
  formatLocations,
  listCraftTiers,
  listLocationTiers,
  type Tier,
} from './tiers';

/** A document ranks by the first step whose conditions it meets. */
export interface Step {
  conditions: TermQuery[];
  /** Set for near misses. */
  heading: string | null;
}

// Each further group doubles a tier's steps, so near misses are ranked more coarsely than matches.
const MATCH_KEYWORD_GROUP_COUNT = 3;
const NEAR_MISS_KEYWORD_GROUP_COUNT = 2;

const MAX_UNKNOWN_CRAFT_QUERY_LENGTH = 6;

/** Orders a tier by keywords. Evidence of the craft orders those who match all of them, or none. */
function splitTier({ conditions, heading, evidence = [] }: Tier, keywordLevels: TermQuery[][]): Step[] {
  const [strictestLevel = []] = keywordLevels;
  // Few people match many keywords at once, so splitting them further would add a step and order nobody.
  const isSplitByEvidence =
    evidence.length > 0 && strictestLevel.length > 0 && strictestLevel.length < MATCH_KEYWORD_GROUP_COUNT;
  const levels = [
    ...(isSplitByEvidence ? [[...strictestLevel, matchAny(evidence)]] : []),
    ...keywordLevels,
    ...evidence.map((condition) => [condition]),
    ...(conditions.length > 0 ? [[]] : []),
  ];
  return levels.map((level) => ({ conditions: [...conditions, ...level], heading }));
}

export function listTierSteps(tiers: Tier[], keywords: Keyword[]): Step[] {
  if (tiers.length === 0) return [];
  const matchLevels = listKeywordLevels(keywords, MATCH_KEYWORD_GROUP_COUNT);
  const nearMissLevels = listKeywordLevels(keywords, NEAR_MISS_KEYWORD_GROUP_COUNT);
  return tiers.flatMap((tier) => splitTier(tier, tier.heading ? nearMissLevels : matchLevels));
}

/** The keywords may name a craft that the table lacks, so matching all of them outranks the location alone. */
function listLocationSteps({ hashtags, locations, keywords, words }: ParsedQuery): Step[] {
  const steps = listTierSteps(listLocationTiers(locations.map(({ value }) => value)), keywords);
  const locationOnlyIndex = steps.findIndex(({ conditions }) => conditions.length === 1);
  const locationOnlyStep = steps[locationOnlyIndex];
  const mayNameCraft =
    hashtags.length === 0 &&
    words.length <= MAX_UNKNOWN_CRAFT_QUERY_LENGTH &&
    keywords.every(isIndexedKeyword) &&
    keywords.some(({ word }) => !isFrequentWord(word));
  if (!locationOnlyStep || !mayNameCraft) return steps;
  return steps.toSpliced(
    locationOnlyIndex,
    1,
    { conditions: keywords.map((keyword) => matchKeyword(keyword)), heading: 'In other cities' },
    { ...locationOnlyStep, heading: 'Others nearby' },
  );
}

/** Builds the ranking for the prose of `query`, from strict to loose, for one of its crafts. */
export function listProseSteps(query: ParsedQuery, craft: Craft | undefined): Step[] {
  const { crafts, locations, keywords } = query;
  const sought = crafts.find(({ value }) => value === craft);
  const soughtLocations = locations.map(({ value }) => value);
  const steps = sought
    ? listTierSteps(addUnlistedCraftTiers(query, listCraftTiers(sought, soughtLocations)), keywords)
    : listLocationSteps(query);
  const keywordTier = { conditions: [], heading: steps.length > 0 ? 'Other matches' : null };
  return [...steps, ...listTierSteps([keywordTier], keywords)];
}

/** The hard limits that every result must meet. */
export function listRequiredConditions(query: ParsedQuery, { discipline, city }: SearchFilters): TermQuery[] {
  return [
    ...query.hashtags.map(({ value }) => buildTerm('hashtag', value)),
    ...(discipline ? [buildTerm('discipline', discipline)] : []),
    ...(city ? [matchAny(listCityKeys(city).map((key) => buildTerm('city', key)))] : []),
  ];
}

export interface CompiledStep {
  query: TermQuery;
  heading: string | null;
}

export function compileStep({ conditions, heading }: Step, required: TermQuery[]): CompiledStep {
  return { query: matchAll([...required, ...conditions]), heading };
}

/** Runs `steps` without the cities that the query rules out, and then again for the people in them. */
export function demoteNegatedCities({ negatedCities }: ParsedQuery, steps: CompiledStep[]): CompiledStep[] {
  if (negatedCities.length === 0) return steps;
  const cities = negatedCities.map(({ value }) => value);
  const isInCities = matchAny(cities.map(({ key }) => buildTerm('city', key)));
  return [
    ...steps.map(({ query, heading }) => ({ query: matchExcept(query, isInCities), heading })),
    ...steps.map(({ query }) => ({ query, heading: `In ${formatLocations(cities)}` })),
  ];
}

/** Adds `required` to every step, and a last step for those who meet nothing else, if they are results. */
export function compileSteps(query: ParsedQuery, steps: Step[], required: TermQuery[]): CompiledStep[] {
  const { hashtags, handles, links, crafts, locations, keywords } = query;
  const hasRankedParts = [handles, links, crafts, locations, keywords].some((parts) => parts.length > 0);
  // Prose only ranks the holders of a hashtag, and filters alone browse.
  const listsEveryMatch = hashtags.length > 0 || (required.length > 0 && !hasRankedParts);
  const finalSteps: Step[] = listsEveryMatch
    ? [{ conditions: [], heading: hasRankedParts ? 'Others with this hashtag' : null }]
    : [];
  const compiledSteps = [...steps, ...finalSteps].map((step) => compileStep(step, required));
  return demoteNegatedCities(query, compiledSteps);
}
