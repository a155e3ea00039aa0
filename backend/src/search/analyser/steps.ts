import type { SearchFilters } from '@crewfolk/contract/search';
import { listCityKeys } from './cities';
import type { Craft } from './crafts';
import { isFrequentWord } from './english';
import { isIndexedKeyword, listKeywordLevels, matchKeyword } from './keywordLevels';
import type { Keyword } from './keywords';
import type { ParsedQuery } from './queries';
import { matchAll, matchAny, matchTerm, type TermQuery } from './terms';
import { listCraftTiers, listLocationTiers, type Tier } from './tiers';

/** A document ranks by the first step whose conditions it meets. */
export interface Step {
  conditions: TermQuery[];
  /** Set for near misses. */
  heading: string | null;
  /** The tier that the step is part of. */
  tier?: Tier;
}

// Every step is an index scan, so near misses are ranked more coarsely than matches.
const MATCH_KEYWORD_GROUP_COUNT = 3;
const NEAR_MISS_KEYWORD_GROUP_COUNT = 2;

const MAX_UNKNOWN_CRAFT_QUERY_LENGTH = 6;

/** Orders a tier by keywords. Evidence of the craft orders those who match all of them, or none. */
export function listTierSteps(tier: Tier, keywords: Keyword[]): Step[] {
  const { conditions, heading, evidence = [] } = tier;
  const keywordLevels = listKeywordLevels(
    keywords,
    heading ? NEAR_MISS_KEYWORD_GROUP_COUNT : MATCH_KEYWORD_GROUP_COUNT,
  );
  const [strictestLevel = []] = keywordLevels;
  // Few people match many keywords at once, so splitting them further would cost a scan and order nobody.
  const isSplitByEvidence =
    evidence.length > 0 && strictestLevel.length > 0 && strictestLevel.length < MATCH_KEYWORD_GROUP_COUNT;
  const levels = [
    ...(isSplitByEvidence ? [[...strictestLevel, matchAny(evidence)]] : []),
    ...keywordLevels,
    ...evidence.map((condition) => [condition]),
    ...(conditions.length > 0 ? [[]] : []),
  ];
  return levels.map((level) => ({ conditions: [...conditions, ...level], heading, tier }));
}

/** The keywords may name a craft that the table lacks, so matching all of them outranks the location alone. */
function listLocationSteps({ hashtags, locations, keywords, words }: ParsedQuery): Step[] {
  const steps = listLocationTiers(locations.map(({ value }) => value)).flatMap((tier) =>
    listTierSteps(tier, keywords),
  );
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
  const steps = sought
    ? listCraftTiers(
        sought,
        locations.map(({ value }) => value),
      ).flatMap((tier) => listTierSteps(tier, keywords))
    : listLocationSteps(query);
  const keywordTier = { conditions: [], heading: steps.length > 0 ? 'Other matches' : null };
  return [...steps, ...listTierSteps(keywordTier, keywords)];
}

/** The hard limits that every result must meet. */
export function listRequiredConditions(query: ParsedQuery, { discipline, city }: SearchFilters): TermQuery[] {
  return [
    ...query.hashtags.map(({ value }) => matchTerm('hashtag', value)),
    ...(discipline ? [matchTerm('discipline', discipline)] : []),
    ...(city ? [matchAny(listCityKeys(city).map((key) => matchTerm('city', key)))] : []),
  ];
}

export interface CompiledStep {
  query: TermQuery;
  heading: string | null;
  /** Set if the size of the step's tier can be estimated. `query` matches the whole tier. */
  tier?: { query: TermQuery; sizeTerms: string[] };
}

export function compileStep({ conditions, heading, tier }: Step, required: TermQuery[]): CompiledStep {
  return {
    query: matchAll([...required, ...conditions]),
    heading,
    tier: tier?.sizeTerms && {
      query: matchAll([...required, ...tier.conditions]),
      sizeTerms: tier.sizeTerms,
    },
  };
}

/** Adds `required` to every step, and drops steps that repeat an earlier one. */
export function compileSteps(query: ParsedQuery, steps: Step[], required: TermQuery[]): CompiledStep[] {
  const { hashtags, handles, links, crafts, locations, keywords } = query;
  const hasRankedParts = [handles, links, crafts, locations, keywords].some((parts) => parts.length > 0);
  // Prose only ranks the holders of a hashtag, and filters alone browse.
  const listsEveryMatch = hashtags.length > 0 || (required.length > 0 && !hasRankedParts);
  const finalSteps: Step[] = listsEveryMatch
    ? [{ conditions: [], heading: hasRankedParts ? 'Others with this hashtag' : null }]
    : [];

  const compiled = new Map<TermQuery, CompiledStep>();
  for (const step of [...steps, ...finalSteps]) {
    const compiledStep = compileStep(step, required);
    if (!compiled.has(compiledStep.query)) compiled.set(compiledStep.query, compiledStep);
  }
  return [...compiled.values()];
}
