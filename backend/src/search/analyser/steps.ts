import type { SearchFilters } from '@crewfolk/contract/search';
import { listCityKeys } from './cities';
import { listCraftLineage, type Craft } from './crafts';
import type { Keyword, Location, ParsedQuery } from './queries';
import { matchAll, matchAny, matchTerm, type TermQuery } from './terms';
import { listWords } from './tokens';

/** A document ranks by the first step whose conditions it meets. */
export interface Step {
  conditions: TermQuery[];
  /** Set for near misses. */
  heading: string | null;
}

// Every subset of these becomes a step, so the count is kept small.
const MAX_RANKED_KEYWORDS = 3;

export function listAllSpellings({ forms, completions, corrections }: Keyword): string[] {
  return [...new Set([...forms, ...completions, ...corrections])];
}

/** The word as typed where documents use it; otherwise its completions; otherwise its corrections. */
function listBestSpellings({ forms, completions, corrections }: Keyword): string[] {
  return [forms, completions, corrections].find((spellings) => spellings.length > 0) ?? [];
}

function matchKeywords(keywords: Keyword[], listSpellings: (keyword: Keyword) => string[]): TermQuery[] {
  return keywords
    .map((keyword) => [
      ...listSpellings(keyword).map((word) => matchTerm('word', word)),
      ...(keyword.craft ? [matchTerm('craft', keyword.craft.id)] : []),
    ])
    .filter((alternatives) => alternatives.length > 0)
    .map(matchAny);
}

/** Lists the non-empty subsets of `items`, larger first, and among equals those with earlier items first. */
function listSubsets<Item>(items: Item[]): Item[][] {
  const subsets = items.reduceRight<Item[][]>(
    (rest, item) => [...rest.map((subset) => [item, ...subset]), ...rest],
    [[]],
  );
  return subsets.filter((subset) => subset.length > 0).sort((first, second) => second.length - first.length);
}

/** Returns keyword conditions from strict to loose. Words found as typed, then rare ones, weigh most. */
function listKeywordLevels(keywords: Keyword[]): TermQuery[][] {
  const sorted = keywords.toSorted(
    (first, second) =>
      Number(second.forms.length > 0) - Number(first.forms.length > 0) ||
      first.documentCount - second.documentCount,
  );
  const best = matchKeywords(sorted, listBestSpellings);
  const loose = matchKeywords(sorted, listAllSpellings);
  if (best.length === 0) return [];
  return [
    best,
    loose.slice(0, MAX_RANKED_KEYWORDS),
    ...listSubsets(best.slice(0, MAX_RANKED_KEYWORDS)).slice(1),
    [matchAny(loose)],
  ];
}

function matchLocation({ key, isKnownCity }: Location): TermQuery {
  return matchTerm(isKnownCity ? 'city' : 'townWord', key);
}

function matchCraftInLocations(craft: Craft, locations: Location[]): TermQuery {
  return matchAny(
    locations.map((location) =>
      location.isKnownCity
        ? matchTerm('craftInCity', craft.id, location.key)
        : matchAll([matchTerm('craft', craft.id), matchLocation(location)]),
    ),
  );
}

/** Craft outranks city, and practising a craft outranks mentioning it. */
function listTiers(craft: Craft | undefined, locations: Location[]): Step[] {
  const locationNames = locations.map((location) => location.name).join(' or ');
  const inLocation = locations.length > 0 ? matchAny(locations.map(matchLocation)) : null;
  if (!craft) {
    if (!inLocation) return [];
    // A city can also be a person's name, or where they grew up.
    const mentions = locations.map(({ name }) =>
      matchAll(listWords(name).map((word) => matchTerm('word', word))),
    );
    return [
      { conditions: [inLocation], heading: null },
      { conditions: [matchAny(mentions)], heading: `Also mention ${locationNames}` },
    ];
  }

  const isCraft = matchTerm('craft', craft.id);
  const mentionTier = {
    conditions: [matchTerm('craftMention', craft.id)],
    heading: `Also mention ${craft.plural}`,
  };
  if (!inLocation) return [{ conditions: [isCraft], heading: null }, mentionTier];

  const broadestCraft = listCraftLineage(craft).at(-1) ?? craft;
  return [
    { conditions: [matchCraftInLocations(craft, locations)], heading: null },
    { conditions: [isCraft], heading: `${craft.plural} in other cities` },
    mentionTier,
    {
      conditions: [matchCraftInLocations(broadestCraft, locations)],
      heading: `Other ${broadestCraft.plural} in ${locationNames}`,
    },
    { conditions: [inLocation], heading: `Others in ${locationNames}` },
  ];
}

/** Builds the ranking for the prose of `query`, from strict to loose, for one of its crafts. */
export function listProseSteps(query: ParsedQuery, craft: Craft | undefined): Step[] {
  const tiers = listTiers(
    craft,
    query.locations.map(({ value }) => value),
  );
  const keywordLevels = listKeywordLevels(query.keywords);
  const tierSteps = tiers.flatMap((tier, tierIndex) => {
    // Beyond the first two tiers, one keyword level is enough.
    const levels = tierIndex < 2 ? keywordLevels : keywordLevels.slice(-1);
    return [...levels, []].map((level) => ({ ...tier, conditions: [...tier.conditions, ...level] }));
  });
  const heading = tiers.length > 0 ? 'Other matches' : null;
  return [...tierSteps, ...keywordLevels.map((conditions) => ({ conditions, heading }))];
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
}

/** Adds `required` to every step, and drops steps that repeat an earlier one. */
export function compileSteps(query: ParsedQuery, steps: Step[], required: TermQuery[]): CompiledStep[] {
  const { hashtags, handles, links, crafts, locations, keywords } = query;
  const hasRankedParts = [handles, links, crafts, locations, keywords].some((parts) => parts.length > 0);
  // Prose only ranks the holders of a hashtag, and filters alone browse.
  const listsEveryMatch = hashtags.length > 0 || (required.length > 0 && !hasRankedParts);
  const finalSteps = listsEveryMatch
    ? [{ conditions: [], heading: hasRankedParts ? 'Others with this hashtag' : null }]
    : [];

  const compiled = new Map<TermQuery, CompiledStep>();
  for (const { conditions, heading } of [...steps, ...finalSteps]) {
    const stepQuery = matchAll([...required, ...conditions]);
    if (!compiled.has(stepQuery)) compiled.set(stepQuery, { query: stepQuery, heading });
  }
  return [...compiled.values()];
}
